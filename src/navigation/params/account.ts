export type AccountParams = {
  ProfileEdit: undefined;
  Inbox: undefined;
  Settings: undefined;
  Warning: { reason: string };
  RestrictedAccount: undefined;
};
