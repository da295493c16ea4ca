export const connections = { errors: {} } as const;
