export type AlbumParams = {
  Album: { gatheringId: string };
  Photo: { gatheringId: string; photoId: string };
  AttendeeSelection: { gatheringId: string };
};
