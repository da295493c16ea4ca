import { fireEvent, screen, waitFor } from "@testing-library/react-native";
import { FlatList } from "react-native";

import type { Photo } from "@/services/generated/api";
import { createPhoto } from "@/testing/albumFactories";
import { fakeServer } from "@/testing/fakeServer";
import { pressButton, renderScreen } from "@/testing/renderScreen";

import { PhotoScreen } from "./PhotoScreen";

const PAGE_SIZE = { width: 390, height: 600 };

function renderViewer(photos: Photo[]) {
  fakeServer.reply("GET /albums/soup", { photoCount: photos.length, remainingUploadCount: 200 });
  fakeServer.replyWithPage("GET /albums/soup/photos", photos);
  return renderScreen(PhotoScreen, { gatheringId: "soup", photoId: "first" });
}

test("a swipe moves to the next photo", async () => {
  renderViewer([createPhoto("first"), createPhoto("second")]);
  fireEvent(await screen.findByTestId("photo-pager"), "layout", {
    nativeEvent: { layout: PAGE_SIZE },
  });

  fireEvent(screen.UNSAFE_getByType(FlatList), "momentumScrollEnd", {
    nativeEvent: { contentOffset: { x: PAGE_SIZE.width, y: 0 } },
  });

  expect(screen.getByText("2 of 2")).toBeOnTheScreen();
});

test("another guest's photo can be reported but not deleted", async () => {
  renderViewer([createPhoto("first")]);

  expect(await screen.findByRole("button", { name: "More options, otto" })).toBeOnTheScreen();
  expect(screen.queryByRole("button", { name: "Delete photo" })).toBeNull();
});

test("the shown photo is deleted after a confirmation", async () => {
  const route = "DELETE /albums/soup/photos/second";
  fakeServer.reply(route);
  renderViewer([createPhoto("first"), createPhoto("second", { canDelete: true })]);
  await pressButton("Next photo");
  await pressButton("Delete photo");
  expect(fakeServer.listRequests(route)).toHaveLength(0);

  await pressButton("Delete photo");

  await waitFor(() => expect(fakeServer.listRequests(route)).toHaveLength(1));
  await screen.findByText("Photo deleted");
});

test("a removed photo is reported as gone", async () => {
  renderViewer([createPhoto("second")]);

  expect(await screen.findByText("This photo is no longer here.")).toBeOnTheScreen();
});
