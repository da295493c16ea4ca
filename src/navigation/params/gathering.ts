export type GatheringParams = {
  Gathering: { gatheringId: string };
  GatheringEditor: { gatheringId: string } | { sourceId: string } | undefined;
  Announcements: { gatheringId: string };
  Invitations: { gatheringId: string };
  GuestList: { gatheringId: string };
  AgendaMap: undefined;
  InviteCode: { code?: string } | undefined;
};
