export const moderation = {
  menu: { report: "Report", block: "Block {{alias}}" },
  block: {
    title: "Block {{alias}}?",
    message:
      "You won’t see each other anywhere on Porchlight. Any connection or call ends, and seats at each other’s gatherings are given up. They won’t be told.",
    confirm: "Block",
    done: "{{alias}} is blocked",
  },
  unblock: {
    action: "Unblock",
    actionFor: "Unblock {{alias}}",
    title: "Unblock {{alias}}?",
    message: "You may come across each other again. A past connection or seat doesn’t come back.",
    done: "Unblocked",
  },
  blocked: {
    title: "blocked people",
    intro: "You and these people can’t see or reach each other. They haven’t been told.",
    since: "Blocked {{date}}",
    unavailableAlias: "Unavailable member",
    reportFor: "Report {{alias}}",
    emptyTitle: "Nobody is blocked",
    emptyMessage: "If you ever need to, choose ⋯ beside someone’s name. They won’t be told.",
  },
  report: {
    title: "report",
    heading: {
      user: "Report {{alias}}",
      signal: "Report {{alias}}",
      listing: "Report {{alias}}’s listing",
      listingResponse: "Report {{alias}}’s reply",
      gathering: "Report {{alias}}’s gathering",
      photo: "Report {{alias}}’s photo",
      voicemail: "Report {{alias}}’s message",
    },
    intro:
      "A moderator will see a copy of what you’re reporting. We won’t tell {{alias}} who sent it.",
    reason: "What’s wrong?",
    reasons: {
      threat: { label: "Threats or danger", hint: "Violence, stalking or self-harm" },
      childSafety: { label: "A child is at risk", hint: "Abuse, or a member under 18" },
      harassment: { label: "Harassment", hint: "Bullying, or not taking no for an answer" },
      hate: { label: "Hate", hint: "An attack on who someone is" },
      sexualContent: { label: "Sexual content", hint: "Explicit, unwanted or for sale" },
      scam: { label: "Scam or spam", hint: "Selling, asking for money, or a fake identity" },
      other: { label: "Something else", hint: "Tell us more below" },
    },
    emergency: "If anyone is in danger right now, call the emergency services first.",
    details: "Anything we should know? (optional)",
    alsoBlock: "Also block {{alias}}",
    send: "Send report",
    chooseReason: "Choose what’s wrong first.",
    sentTitle: "Thank you for telling us",
    sentMessage: "A moderator will look at your report. The most serious ones are read first.",
    sentAndBlockedMessage:
      "A moderator will look at your report. You and {{alias}} can no longer see each other.",
  },
  errors: {
    report_limit: "You’ve sent a lot of reports today. You can send another in {{delay}}.",
    own_target: "That’s your own, so there’s nothing to report or block.",
  },
} as const;
