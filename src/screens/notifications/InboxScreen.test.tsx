import { screen, waitFor } from "@testing-library/react-native";

import type { InboxNotification } from "@/services/generated/api";
import { fakeServer } from "@/testing/fakeServer";
import { pressButton, renderScreen } from "@/testing/renderScreen";

import { InboxScreen } from "./InboxScreen";

const APPROVAL: InboxNotification = {
  id: "approval",
  title: "You’re in",
  body: "You have a seat.",
  target: "gathering",
  targetId: "soup",
  readAt: null,
  createdAt: "2020-01-10T12:00:00Z",
};

function renderInbox(notifications = [APPROVAL]) {
  fakeServer.replyWithPage("GET /notifications", notifications);
  fakeServer.reply("GET /notifications/unread-count", { count: notifications.length });
  fakeServer.reply("POST /notifications/read");
  fakeServer.reply("POST /notifications/read-all");
  return renderScreen(InboxScreen);
}

test("a row opens its screen", async () => {
  const { onNavigate } = renderInbox();

  await pressButton(/^You’re in/);

  expect(onNavigate).toHaveBeenCalledWith({ name: "Gathering", params: { gatheringId: "soup" } });
});

test("a pressed row is marked as read", async () => {
  renderInbox();

  await pressButton(/^You’re in/);

  expect(fakeServer.listRequests("POST /notifications/read")).toMatchObject([
    { body: { target: "gathering", targetId: "soup" } },
  ]);
});

test("every row can be marked as read at once", async () => {
  renderInbox();

  await pressButton("Mark all as read");

  await waitFor(() =>
    expect(fakeServer.listRequests("POST /notifications/read-all")).toHaveLength(1),
  );
});

test("an empty inbox says what arrives in it", async () => {
  renderInbox([]);

  expect(await screen.findByText("All quiet")).toBeOnTheScreen();
});
