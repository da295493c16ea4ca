export const albums = { errors: {} } as const;
