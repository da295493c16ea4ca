export const voicemail = { errors: {} } as const;
