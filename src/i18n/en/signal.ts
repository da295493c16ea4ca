export const signal = { errors: {} } as const;
