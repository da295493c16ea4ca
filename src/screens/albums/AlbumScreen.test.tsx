import { act, fireEvent, screen, waitFor } from "@testing-library/react-native";
import { Image } from "expo-image";

import { getAdapters } from "@/adapters/adapters";
import type { Photo } from "@/services/generated/api";
import { encodePhoto, pickPhotos } from "@/services/photoFiles";
import { queryClient } from "@/services/queryClient";
import { endSession } from "@/services/session";
import { useConnectivityStore } from "@/stores/connectivity.store";
import { usePhotoUploadStore } from "@/stores/photoUploads.store";
import { createPhoto } from "@/testing/albumFactories";
import { createGathering } from "@/testing/factories";
import { fakeServer } from "@/testing/fakeServer";
import { pressButton, renderScreen } from "@/testing/renderScreen";

import { AlbumScreen } from "./AlbumScreen";

jest.mock("@/services/photoFiles", () => ({ pickPhotos: jest.fn(), encodePhoto: jest.fn() }));

const UPLOAD_ROUTE = "POST /albums/soup/photos";

function renderAlbum(photos: Photo[] = [], remainingUploadCount = 200) {
  fakeServer.reply("GET /gatherings/soup", createGathering());
  fakeServer.reply("GET /albums/soup", { photoCount: photos.length, remainingUploadCount });
  fakeServer.replyWithPage("GET /albums/soup/photos", photos);
  return renderScreen(AlbumScreen, { gatheringId: "soup" });
}

/** Holds each encoding until the returned function is called. */
function deferEncoding() {
  let resolveEncoding = (_uri: string) => {};
  jest.mocked(encodePhoto).mockReturnValue(new Promise((resolve) => (resolveEncoding = resolve)));
  return () => act(async () => resolveEncoding("file:///a.jpg"));
}

/** The upload changes the store after the press has resolved, so it needs `act` of its own. */
async function pressAndFlush(name: string) {
  const button = await screen.findByRole("button", { name });
  await act(async () => fireEvent.press(button));
}

beforeEach(() => {
  usePhotoUploadStore.setState({ uploads: [] });
  queryClient.setMutationDefaults(["photo-upload"], { retryDelay: 0 });
  jest.mocked(pickPhotos).mockResolvedValue(["file:///a.heic"]);
  jest.mocked(encodePhoto).mockResolvedValue("file:///a.jpg");
});

test("a non-attendee is told that the album is private", async () => {
  fakeServer.refuse("GET /albums/soup/photos", { code: "forbidden" });
  renderScreen(AlbumScreen, { gatheringId: "soup" });

  expect(await screen.findByText("For those who were there")).toBeOnTheScreen();
  expect(screen.queryByRole("button", { name: "Add photos" })).toBeNull();
});

test("thumbnails are requested with the token and kept off the disk", async () => {
  renderAlbum([createPhoto("first")]);
  await screen.findByRole("button", { name: "Photo 1, by otto" });

  expect(screen.UNSAFE_getByType(Image).props).toMatchObject({
    cachePolicy: "memory",
    source: { headers: { Authorization: "Bearer test-token" } },
  });
});

test("an album of 2,000 photos mounts only the cells near the viewport", async () => {
  renderAlbum(Array.from({ length: 2000 }, (_, index) => createPhoto(String(index))));

  expect((await screen.findAllByLabelText(/^Photo \d+/)).length).toBeLessThan(60);
});

test("adding is disabled offline", async () => {
  renderAlbum();
  await screen.findByText("No photos yet");

  act(() => useConnectivityStore.setState({ hasNetwork: false }));

  expect(screen.getByRole("button", { name: "Add photos" })).toBeDisabled();
  expect(screen.getByText("You’ll need a connection for this.")).toBeOnTheScreen();
});

test("adding is disabled at the member's limit", async () => {
  renderAlbum([], 0);

  await screen.findByText(/You’ve added 200 photos/);

  expect(screen.getByRole("button", { name: "Add photos" })).toBeDisabled();
});

test("each picked photo is uploaded", async () => {
  jest.mocked(pickPhotos).mockResolvedValue(["file:///a.heic", "file:///b.heic"]);
  fakeServer.reply(UPLOAD_ROUTE, createPhoto("new"));
  renderAlbum();

  await pressAndFlush("Add photos");

  await waitFor(() => {
    expect(fakeServer.listRequests(UPLOAD_ROUTE)).toHaveLength(2);
    expect(screen.queryByText(/^Uploading/)).not.toBeOnTheScreen();
  });
});

test("the temporary files of a finished upload are deleted", async () => {
  fakeServer.reply(UPLOAD_ROUTE, createPhoto("new"));
  renderAlbum();

  await pressAndFlush("Add photos");

  const { removeTemporaryFile } = getAdapters().files;
  await waitFor(() => expect(removeTemporaryFile).toHaveBeenCalledWith("file:///a.heic"));
  expect(removeTemporaryFile).toHaveBeenCalledWith("file:///a.jpg");
});

test("an upload fails after three retries", async () => {
  renderAlbum();

  await pressAndFlush("Add photos");

  expect(await screen.findByText("Couldn't upload")).toBeOnTheScreen();
  expect(fakeServer.listRequests(UPLOAD_ROUTE)).toHaveLength(4);
});

test("a failed upload can be sent again", async () => {
  renderAlbum();
  await pressAndFlush("Add photos");
  await screen.findByText("Couldn't upload");
  fakeServer.reply(UPLOAD_ROUTE, createPhoto("new"));

  await pressAndFlush("Try again");

  await screen.findByRole("button", { name: "Add photos" });
  expect(screen.queryByText("Couldn't upload")).toBeNull();
});

test("a refused photo shows the reason and is not retried", async () => {
  fakeServer.refuse(UPLOAD_ROUTE, { code: "photo_pixel_limit" });
  renderAlbum();

  await pressAndFlush("Add photos");

  expect(await screen.findByText(/larger than 50 megapixels/)).toBeOnTheScreen();
  expect(fakeServer.listRequests(UPLOAD_ROUTE)).toHaveLength(1);
});

test("a stopped upload is not sent", async () => {
  const finishEncoding = deferEncoding();
  renderAlbum();
  await pressAndFlush("Add photos");

  await pressButton("Stop uploading");
  await finishEncoding();

  expect(fakeServer.listRequests(UPLOAD_ROUTE)).toHaveLength(0);
});

test("signing out discards waiting uploads", async () => {
  const finishEncoding = deferEncoding();
  renderAlbum();
  await pressAndFlush("Add photos");
  await screen.findByText("Uploading 1 photo");

  await act(() => endSession(null));
  await finishEncoding();

  expect(fakeServer.listRequests(UPLOAD_ROUTE)).toHaveLength(0);
});
