export type AccountParams = {
  Settings: undefined;
  Warning: { reason: string };
  RestrictedAccount: undefined;
};
