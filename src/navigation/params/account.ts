export type AccountParams = { Settings: undefined; RestrictedAccount: undefined };
