export const appointments = {
  sectionTitle: "Calls and meetings",
  propose: { call: "Schedule call", meeting: "Suggest a meeting" },
  title: { call: "Call with {{alias}}", meeting: "Meeting {{alias}}" },
  status: { accepted: "agreed", sent: "waiting for a reply" },
  accept: "Accept",
  decline: "Decline",
  planSafely: "Make a safety plan",
  cancel: { call: "Cancel call", meeting: "Cancel meeting" },
  loadFailed: "Your calls and meetings didn’t load.",
  acceptDialog: {
    title: "Say yes to {{alias}}?",
    confirm: "Yes, I’ll be there",
    reminder: "{{when}}. You’ll both get a reminder.",
  },
  modeNotes: {
    scheduled:
      "You take calls at set times. Once this is agreed, {{alias}} can also ring you for 30 minutes from its start.",
    machine:
      "Your calls go to the answering machine, and this one will too. You can still ring {{alias}} yourself.",
  },
  declineDialog: {
    title: "Decline this time?",
    message: "We’ll tell {{alias}} you can’t make it. You can suggest another time.",
  },
  cancelDialog: { title: "Call it off?", message: "We’ll let {{alias}} know.", keep: "Keep it" },
  editor: {
    title: { call: "schedule call", meeting: "suggest a meeting" },
    intro: {
      call: "Pick a time to talk. {{alias}} can accept or decline.",
      meeting: "Pick a time and a place. {{alias}} can accept or decline.",
    },
    date: "Date",
    time: "Time",
    location: "Where",
    locationHint: "Somewhere public and busy is best for a first meeting.",
    note: "A note (optional)",
    send: "Send suggestion",
    sent: "Sent to {{alias}}",
    skippedTime: "The clocks change then, so that time doesn’t exist.",
  },
  reminder: {
    title: { call: "Your call is coming up", meeting: "Your meeting is coming up" },
    body: {
      call: "With {{alias}} at {{time}}. Open Porchlight so that it can ring.",
      meeting: "With {{alias}} at {{time}}.",
    },
  },
  errors: {
    appointment_in_past: "That time has already passed.",
    appointment_too_distant: "Choose a day within the next year.",
    appointment_closed: "That suggestion is no longer open.",
    appointment_limit: "You’ve suggested 20 times in a day. Try again in {{delay}}.",
  },
} as const;
