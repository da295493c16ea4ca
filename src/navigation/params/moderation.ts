export type ModerationParams = { BlockedMembers: undefined };
