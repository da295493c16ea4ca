import { screen } from "@testing-library/react-native";

import type { GatheringDetail, Guest } from "@/services/generated/api";
import { createGathering, createProfile } from "@/testing/factories";
import { fakeServer } from "@/testing/fakeServer";
import { pressButton, renderScreen } from "@/testing/renderScreen";

import { GuestListScreen } from "./GuestListScreen";

const GUESTS_ROUTE = "GET /gatherings/soup/guests";
const RUNNING = { startAt: new Date().toISOString() };

function renderGuestList(overrides: Partial<Guest>, gathering?: Partial<GatheringDetail>) {
  const guest: Guest = {
    inviteId: "invite",
    profile: createProfile(),
    state: "requested",
    note: "",
    needsRulesAcceptance: false,
    hasBlockWithGuest: false,
    ...overrides,
  };
  fakeServer.replyWithPage(GUESTS_ROUTE, []);
  fakeServer.replyWithPage(`${GUESTS_ROUTE}?isSeated=${guest.state !== "requested"}`, [guest]);
  fakeServer.reply("GET /gatherings/soup", createGathering({ isHost: true, ...gathering }));
  renderScreen(GuestListScreen, { gatheringId: "soup" });
}

test("the host approves a request", async () => {
  const route = "POST /gatherings/soup/guests/invite/approve";
  fakeServer.reply(route);
  renderGuestList({ state: "requested" });

  await pressButton("Approve wren");

  expect(fakeServer.listRequests(route)).toHaveLength(1);
});

test("a full gathering disables approval", async () => {
  renderGuestList({ state: "requested" }, { state: "full", availableSeatCount: 0 });

  expect(await screen.findByRole("button", { name: "Approve wren" })).toBeDisabled();
});

test("the host checks a guest in", async () => {
  const route = "POST /gatherings/soup/guests/invite/check-in";
  fakeServer.reply(route);
  renderGuestList({ state: "approved" }, RUNNING);

  await pressButton("Check in wren");

  expect(fakeServer.listRequests(route)).toHaveLength(1);
});

test("a guest with outdated rules cannot be checked in", async () => {
  renderGuestList({ state: "approved", needsRulesAcceptance: true }, RUNNING);

  expect(await screen.findByText("yet to accept the new rules")).toBeOnTheScreen();
  expect(screen.queryByRole("button", { name: "Check in wren" })).toBeNull();
});

test("the host removes a guest after confirming", async () => {
  const route = "POST /gatherings/soup/guests/invite/decline";
  fakeServer.reply(route);
  renderGuestList({ state: "approved" });
  await pressButton("More options, wren");
  await pressButton("Remove guest");
  await screen.findByText("Remove wren?");

  await pressButton("Remove guest");

  expect(fakeServer.listRequests(route)).toHaveLength(1);
});

test("an ended gathering cannot be edited", async () => {
  renderGuestList({ state: "checkedIn" }, { state: "ended" });

  await screen.findByText("wren");

  expect(screen.queryByRole("button", { name: "Edit gathering" })).toBeNull();
});
