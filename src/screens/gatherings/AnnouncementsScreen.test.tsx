import { screen, waitFor } from "@testing-library/react-native";

import { createGathering } from "@/testing/factories";
import { fakeServer } from "@/testing/fakeServer";
import { fillField, pressButton, renderScreen } from "@/testing/renderScreen";

import { AnnouncementsScreen } from "./AnnouncementsScreen";

const CREATE_ROUTE = "POST /gatherings/soup/announcements";
const FIELD_LABEL = "A note to your guests";

function renderAnnouncements({ isHost }: { isHost: boolean }) {
  fakeServer.reply("GET /gatherings/soup", createGathering({ isHost }));
  fakeServer.replyWithPage("GET /gatherings/soup/announcements", []);
  renderScreen(AnnouncementsScreen, { gatheringId: "soup" });
}

test("a sent announcement clears the field", async () => {
  fakeServer.reply(CREATE_ROUTE);
  renderAnnouncements({ isHost: true });
  await fillField(FIELD_LABEL, "Bring a bowl.");

  await pressButton("Send to guests");

  await waitFor(() => expect(screen.getByLabelText(FIELD_LABEL)).toHaveDisplayValue(""));
  expect(fakeServer.listRequests(CREATE_ROUTE)).toMatchObject([
    { body: { body: "Bring a bowl." } },
  ]);
});

test("the rate limit is explained and the draft is kept", async () => {
  fakeServer.refuse(CREATE_ROUTE, { code: "announcement_limit", retryAfterSeconds: 7200 });
  renderAnnouncements({ isHost: true });
  await fillField(FIELD_LABEL, "Bring a bowl.");

  await pressButton("Send to guests");

  expect(await screen.findByText(/five announcements.*2 hours/)).toBeOnTheScreen();
  expect(screen.getByDisplayValue("Bring a bowl.")).toBeOnTheScreen();
});

test("a guest has no form", async () => {
  renderAnnouncements({ isHost: false });

  expect(await screen.findByText("Nothing announced yet")).toBeOnTheScreen();
  expect(screen.queryByLabelText(FIELD_LABEL)).toBeNull();
});

test("the host can be reported and blocked", async () => {
  renderAnnouncements({ isHost: false });

  await pressButton("More options, marigold");

  expect(screen.getByRole("button", { name: "Block marigold" })).toBeOnTheScreen();
});
