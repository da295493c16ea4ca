export const appointments = { errors: {} } as const;
