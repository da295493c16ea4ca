export const safety = { errors: {} } as const;
