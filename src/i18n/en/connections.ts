export const connections = {
  title: "people",
  pages: { connections: "connections", responses: "replies", voicemail: "answering machine" },
  shortPages: { connections: "connections", responses: "replies", voicemail: "messages" },
  scheduleCall: "Schedule call",
  detailTitle: "connection",
  since: "Connected since {{date}}",
  sources: {
    wave: "You waved to each other",
    listing: "You met through a listing",
    gathering: "You met at a gathering",
  },
  callsUnavailable: "Calls need a live connection. We’re trying to reconnect.",
  privacy: "Calls stay inside Porchlight. Neither of you sees the other’s number.",
  empty: {
    title: "No connections yet",
    message:
      "When someone waves back, or a reply to a listing is accepted, you’ll find them here and can call each other.",
    action: "See who’s nearby",
  },
  remove: {
    action: "Remove connection",
    title: "Remove {{alias}}?",
    message:
      "We won’t tell them. You’ll no longer be able to call each other, and anything you’ve arranged is cancelled.",
    confirm: "Remove",
    done: "Connection removed",
  },
} as const;
