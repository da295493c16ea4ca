export const notifications = {
  title: "notices",
  markAllRead: "Mark all as read",
  unread: "new",
  retention: "Notices are kept for 30 days.",
  empty: {
    title: "All quiet",
    message: "Replies, seats and changes of plan will land here.",
    action: "Read the paper",
  },
  permission: {
    undetermined: {
      title: "Hear about it in time",
      message: "For replies, changes of plan and your safety reminders. Never to lure you back.",
      action: "Turn on notifications",
    },
    denied: {
      title: "Notifications are off",
      message: "Reminders and the rescue call can’t reach you until you allow them in settings.",
      action: "Open settings",
    },
    inexactAlarms: {
      title: "Reminders may be late",
      message: "Android may ring and remind you late unless you allow alarms and reminders.",
      action: "Allow alarms",
    },
  },
} as const;
