import { act, screen, waitFor, within } from "@testing-library/react-native";
import { addHours } from "date-fns/addHours";
import { addMinutes } from "date-fns/addMinutes";
import { Modal } from "react-native";

import { getAdapters } from "@/adapters/adapters";
import type { GatheringDetail } from "@/services/generated/api";
import { refetchQueries } from "@/services/queryClient";
import { createGathering, createVenue } from "@/testing/factories";
import { fakeServer } from "@/testing/fakeServer";
import { fillField, pressButton, pressControl, renderScreen } from "@/testing/renderScreen";

import { GatheringScreen } from "./GatheringScreen";

function renderGathering(overrides?: Partial<GatheringDetail>) {
  fakeServer.reply("GET /gatherings/soup", createGathering(overrides));
  return renderScreen(GatheringScreen, { gatheringId: "soup" });
}

function renderSeatedGathering(overrides?: Partial<GatheringDetail>) {
  return renderGathering({ inviteState: "approved", venue: createVenue(), ...overrides });
}

function createSchedule(minutesUntilStart: number) {
  const start = addMinutes(new Date(), minutesUntilStart);
  return { startAt: start.toISOString(), endAt: addHours(start, 3).toISOString() };
}

function renderAttendedGathering({ elapsedDayCount }: { elapsedDayCount: number }) {
  const schedule = createSchedule(-elapsedDayCount * 24 * 60);
  renderSeatedGathering({ state: "ended", inviteState: "checkedIn", ...schedule });
}

test("an approved guest sees the address", async () => {
  renderSeatedGathering();

  expect(await screen.findByText("Graefestraße 71")).toBeOnTheScreen();
});

test("a request needs the house rules to be accepted", async () => {
  renderGathering();

  await pressButton("Request invite");

  const sheet = within(screen.UNSAFE_getByType(Modal));
  expect(sheet.getByRole("button", { name: "Request invite" })).toBeDisabled();
});

test("rules that change under the open sheet must be accepted again", async () => {
  renderGathering();
  await pressButton("Request invite");
  await pressControl("checkbox", "I accept the house rules");

  fakeServer.reply("GET /gatherings/soup", createGathering({ rulesVersion: 2 }));
  act(refetchQueries);

  await waitFor(() => expect(screen.getByRole("checkbox")).not.toBeChecked());
});

test("a typed note survives a dismissal that is taken back", async () => {
  renderGathering();
  await pressButton("Request invite");
  await fillField("A note for the host (optional)", "I’ll bring bread");
  await pressButton("Close");

  await pressButton("Keep writing");

  expect(screen.getByDisplayValue("I’ll bring bread")).toBeOnTheScreen();
});

test("a refused request shows the reason and keeps the note", async () => {
  fakeServer.refuse("PUT /gatherings/soup/invite", { code: "gathering_full" });
  renderGathering();
  await pressButton("Request invite");
  await fillField("A note for the host (optional)", "I’ll bring bread");
  await pressControl("checkbox", "I accept the house rules");

  await pressButton("Request invite");

  expect(await screen.findByText("Every seat is taken.")).toBeOnTheScreen();
  expect(screen.getByDisplayValue("I’ll bring bread")).toBeOnTheScreen();
});

test("a hidden gathering is no longer available", async () => {
  fakeServer.refuse("GET /gatherings/soup", { code: "not_found" });
  renderScreen(GatheringScreen, { gatheringId: "soup" });

  expect(await screen.findByText("No longer available")).toBeOnTheScreen();
});

test("a shown address disappears when the server hides the gathering", async () => {
  renderSeatedGathering();
  await screen.findByText("Graefestraße 71");

  fakeServer.refuse("GET /gatherings/soup", { code: "not_found" });
  act(refetchQueries);

  await waitFor(() => expect(screen.queryByText("Graefestraße 71")).not.toBeOnTheScreen());
});

test("checking in offers phone-away mode", async () => {
  fakeServer.reply("POST /gatherings/soup/check-in");
  const { onNavigate } = renderSeatedGathering(createSchedule(59));

  await pressButton("Check in");

  await waitFor(() =>
    expect(onNavigate).toHaveBeenCalledWith(
      expect.objectContaining({ name: "PhoneAwayOffer", params: { gatheringId: "soup" } }),
    ),
  );
});

test("check-in is not offered more than an hour before the start", async () => {
  renderSeatedGathering(createSchedule(62));

  expect(await screen.findByText("You have a seat.")).toBeOnTheScreen();
  expect(screen.queryByRole("button", { name: "Check in" })).toBeNull();
});

test("changed rules are accepted by version", async () => {
  const route = "PUT /gatherings/soup/rules-acceptance";
  fakeServer.reply(route);
  renderSeatedGathering({ needsRulesAcceptance: true, rulesVersion: 2 });
  await pressButton("Read the new rules");
  await pressControl("checkbox", "I accept the house rules");

  await pressButton("Done");

  expect(fakeServer.listRequests(route)).toMatchObject([{ body: { rulesVersion: 2 } }]);
});

test("Stay in touch is offered six days afterwards", async () => {
  renderAttendedGathering({ elapsedDayCount: 6 });

  expect(await screen.findByRole("button", { name: "Stay in touch" })).toBeOnTheScreen();
});

test("Stay in touch is not offered eight days afterwards", async () => {
  renderAttendedGathering({ elapsedDayCount: 8 });

  await screen.findByRole("button", { name: "Album" });

  expect(screen.queryByRole("button", { name: "Stay in touch" })).toBeNull();
});

test("a full gathering takes a seat subscription", async () => {
  const route = "PUT /gatherings/soup/seat-subscription";
  fakeServer.reply(route);
  renderGathering({ state: "full", availableSeatCount: 0 });

  await pressButton("Tell me if a seat opens");

  expect(fakeServer.listRequests(route)).toHaveLength(1);
});

test.each([
  { label: "Withdraw request", overrides: { inviteState: "requested" } },
  { label: "Give up my seat", overrides: { inviteState: "approved" } },
  { label: "Not this time", overrides: { isInvited: true } },
  { label: "Not this time", overrides: { isInvited: true, state: "full" } },
] as const)("$overrides is withdrawn with $label", async ({ label, overrides }) => {
  const route = "DELETE /gatherings/soup/invite";
  fakeServer.reply(route);
  renderGathering(overrides);
  await pressButton(label);

  await pressButton(label);

  expect(fakeServer.listRequests(route)).toHaveLength(1);
});

test("directions use the address and its locality", async () => {
  renderSeatedGathering();

  await pressButton("Directions");

  expect(getAdapters().system.openDirections).toHaveBeenCalledWith(
    "Graefestraße 71, Kreuzberg",
    null,
  );
});

test("Add to calendar shares the downloaded file", async () => {
  renderSeatedGathering();

  await pressButton("Add to calendar");

  await waitFor(() =>
    expect(getAdapters().files.share).toHaveBeenCalledWith("gathering.ics", "text/calendar"),
  );
});

test("a seated guest sees the latest announcement", async () => {
  fakeServer.replyWithPage("GET /gatherings/soup/announcements", [
    { id: "bowl", body: "Bring a bowl.", createdAt: "2099-07-09T10:00:00Z" },
  ]);
  renderSeatedGathering();

  expect(await screen.findByText("Bring a bowl.")).toBeOnTheScreen();
});

test("a guest cannot share an invite-only gathering", async () => {
  renderSeatedGathering({ visibility: "invite" });

  await screen.findByText("Soup night");

  expect(screen.queryByRole("button", { name: "Share gathering" })).toBeNull();
});

test("markup in a title is shown literally", async () => {
  renderGathering({ title: '<b>Soup</b>, "bread"' });

  expect(await screen.findByText('<b>Soup</b>, "bread"')).toBeOnTheScreen();
});
