export type GatheringParams = {
  Gathering: { gatheringId: string };
  GatheringEditor: { gatheringId: string } | undefined;
  GuestList: { gatheringId: string };
  InviteCode: { code?: string } | undefined;
};
