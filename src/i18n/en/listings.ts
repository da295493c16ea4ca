export const listings = { errors: {} } as const;
