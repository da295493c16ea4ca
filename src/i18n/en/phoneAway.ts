export const phoneAway = { errors: {} } as const;
