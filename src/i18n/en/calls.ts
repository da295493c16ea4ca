export const calls = {
  call: "Call",
  callAlias: "Call {{alias}}",
  callBack: "Call back",
  privacy: "Your numbers stay private",
  minimize: "Hide call",
  blockOrReport: "Block or report",
  controls: {
    mute: "Mute",
    unmute: "Unmute",
    speaker: "Speaker",
    hangUp: "Hang up",
    accept: "Answer",
    decline: "Decline",
    leaveMessage: "Leave message",
  },
  status: {
    outgoing: "Calling…",
    incoming: "is calling you",
    preparing: "Connecting…",
    connecting: "Connecting…",
    reconnecting: "Reconnecting…",
    missed: "No answer",
    ended: "Call ended",
    failed: "The call didn’t go through",
    microphoneRefused: "The microphone is off",
  },
  hints: {
    outgoing: "It rings only while they have Porchlight open. If not, you can leave a message.",
    ended: "It lasted {{duration}}.",
    muted: "You’re muted.",
    reconnecting: "The line dropped. We’ll keep trying for 15 seconds.",
    interrupted: "On hold: your phone is using the microphone for something else.",
    missed: "They can’t pick up right now. Your message will wait on their answering machine.",
    microphoneRefused:
      "Porchlight needs the microphone so that they can hear you. Calls are never recorded.",
    audioFailed: "We couldn’t use the microphone. Another app may be using it.",
  },
  microphonePrompt: {
    title: "Let {{alias}} hear you",
    message:
      "Porchlight uses the microphone only for calls and voice messages. Calls are never recorded.",
    confirm: "Continue",
  },
  activity: {
    outgoing: "Calling {{alias}}",
    incoming: "{{alias}} is calling",
    active: "On a call with {{alias}}",
  },
  incomingNotification: "Open Porchlight to answer.",
  ongoingNotification: {
    title: "On a call",
    body: "Tap to return to Porchlight.",
  },
  errors: {
    already_in_call: "You’re already on a call.",
    call_attempt_limit: "That’s six calls to them within an hour. Try again a little later.",
  },
} as const;
