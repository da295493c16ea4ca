export const account = {
  settings: {
    title: "settings",
    signedInAs: "Signed in as {{identifier}}",
    calls: "How calls reach you",
    callModes: {
      anytime: "Anytime",
      scheduled: "Scheduled only",
      machine: "Straight to the answering machine",
    },
    blocked: "Blocked people",
    appearance: "Appearance",
    themes: { system: "like my phone", light: "light", dark: "dark" },
    data: "Your account and data",
    otherDevices: "Sign out of other devices",
    otherDevicesMessage: "This phone stays signed in.",
    otherDevicesDone: "Other devices are signed out",
    help: "Help and legal",
    support: "Help and support",
    terms: "Terms and community rules",
    privacy: "Privacy",
    childSafety: "Child safety standards",
    version: "Porchlight {{version}}",
  },
  export: { action: "Export my data", hint: "A ZIP of your words, photos and voice messages" },
  deletion: {
    action: "Delete my account",
    title: "Delete your account?",
    message:
      "You disappear from Porchlight at once, and gatherings you’re hosting are cancelled. After 14 days your data is erased for good. Until then you can sign in and keep it.",
  },
  signOut: {
    action: "Sign out",
    title: "Sign out?",
    message: "Saved addresses, downloaded messages and reminders are removed from this phone.",
  },
  openPlan: {
    title: "Close your safety plan first",
    message: "Check in or cancel it, so that your contact isn’t left worrying.",
    action: "Open the safety kit",
  },
  warned: {
    title: "A word from the moderators",
    message:
      "Something you did went against the community rules. If it happens again, your account may be suspended.",
    action: "I understand",
  },
  suspended: {
    title: "Your account is suspended",
    message: "Other members can’t see you, and your gatherings and seats have been cancelled.",
  },
  deletionPending: {
    title: "Your account is being deleted",
    message: "It’s hidden now, and will be erased on {{date}}.",
    action: "Keep my account",
  },
  reason: "The reason",
  appeal: "Think we got it wrong?",
  errors: {
    deletion_blocked_by_safety_plan:
      "Check in or cancel your safety plan before deleting your account.",
  },
} as const;
