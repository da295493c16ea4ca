export const calls = { errors: {} } as const;
