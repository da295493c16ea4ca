import { screen, waitFor } from "@testing-library/react-native";

import { getAdapters } from "@/adapters/adapters";
import { createGathering, createProfile } from "@/testing/factories";
import { fakeServer } from "@/testing/fakeServer";
import { pressButton, renderScreen } from "@/testing/renderScreen";

import { InvitationsScreen } from "./InvitationsScreen";

const LINK_ROUTE = "GET /gatherings/soup/invite-link";
const INVITEES_ROUTE = "GET /gatherings/soup/invitees";

const createLink = (code: string) => ({ code, url: `https://example.com/invite/${code}` });

beforeEach(() => {
  fakeServer.reply("GET /gatherings/soup", createGathering({ isHost: true }));
  fakeServer.reply(LINK_ROUTE, createLink("AB01C-DE234"));
  fakeServer.replyWithPage(INVITEES_ROUTE, [{ profile: createProfile(), isInvited: false }]);
  renderScreen(InvitationsScreen, { gatheringId: "soup" });
});

test("sharing passes the title and the link to the system", async () => {
  await pressButton("Share link");

  await waitFor(() =>
    expect(getAdapters().system.shareText).toHaveBeenCalledWith(
      "Come to “Soup night” on Porchlight: https://example.com/invite/AB01C-DE234",
    ),
  );
});

test("a reset shows the new code", async () => {
  await pressButton("Reset link");
  fakeServer.reply("POST /gatherings/soup/invite-link/reset");
  fakeServer.reply(LINK_ROUTE, createLink("FG567-HJ890"));

  await pressButton("Reset link");

  expect(await screen.findByText("FG567-HJ890")).toBeOnTheScreen();
});

test("an invited connection is marked", async () => {
  await screen.findByText("wren");
  fakeServer.reply("PUT /gatherings/soup/invitees/wren-id");
  fakeServer.replyWithPage(INVITEES_ROUTE, [{ profile: createProfile(), isInvited: true }]);

  await pressButton("Invite wren");

  expect(await screen.findByText("invited")).toBeOnTheScreen();
});

test("the connection can be reported and blocked", async () => {
  await pressButton("More options, wren");

  expect(screen.getByRole("button", { name: "Block wren" })).toBeOnTheScreen();
});
