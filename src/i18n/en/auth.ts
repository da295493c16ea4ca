export const auth = {
  welcome: {
    tagline: "Words first, then a call,\nthen a seat at the table.",
    identifier: "E-mail or phone",
    submit: "Send me a code",
    footnote: "For adults, 18 and over. Nobody sees your number.",
    ended: {
      revoked: "You’ve been signed out. Sign in again to carry on.",
      deleted: "Your account is hidden and will be deleted. Sign in within 14 days to keep it.",
    },
  },
  code: {
    title: "sign in",
    heading: "Check your messages",
    sentTo: "We sent a six-digit code to {{identifier}}. It works for 10 minutes.",
    label: "Code",
    incomplete: "The code has six digits.",
    submit: "Sign in",
    resend: "Send a new code",
    resent: "A new code is on its way.",
  },
  underage: {
    title: "Porchlight is for adults",
    message:
      "You need to be 18 or older to join. We haven’t kept your date of birth or made a profile.",
    dismiss: "Back to the start",
  },
  errors: {
    invalid_email: "That e-mail address doesn’t look right.",
    invalid_phone: "Enter an e-mail address, or a phone number with its country code.",
    wrong_code: "That code isn’t right. Have another look.",
    code_expired: "That code has expired. Ask for a new one.",
    sign_in_locked: "Too many wrong codes. Try again in {{delay}}.",
    code_limit: "That’s five codes in an hour. Try again in {{delay}}.",
    client_code_limit: "Too many codes were sent from this network. Try again in {{delay}}.",
    code_not_sent: "We couldn’t send your code. Please try again.",
    underage: "Porchlight is for adults, 18 and over.",
    identifier_banned: "This account was suspended and can’t be opened again.",
  },
} as const;
