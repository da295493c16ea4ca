export type AlbumParams = {
  Album: { gatheringId: string };
  AttendeeSelection: { gatheringId: string };
  AgendaMap: undefined;
};
