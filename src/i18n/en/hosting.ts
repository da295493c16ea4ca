export const hosting = { errors: {} } as const;
