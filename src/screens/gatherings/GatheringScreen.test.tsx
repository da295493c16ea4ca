import { screen } from "@testing-library/react-native";

import type { GatheringDetail } from "@/services/generated/api";
import { createGathering, createVenue } from "@/testing/factories";
import { fakeServer } from "@/testing/fakeServer";
import { fillField, pressButton, pressControl, renderScreen } from "@/testing/renderScreen";

import { GatheringScreen } from "./GatheringScreen";

function renderGathering(overrides?: Partial<GatheringDetail>) {
  fakeServer.reply("GET /gatherings/soup", createGathering(overrides));
  renderScreen(GatheringScreen, { gatheringId: "soup" });
}

test("an approved guest sees the address", async () => {
  renderGathering({
    inviteState: "approved",
    venue: createVenue(),
  });

  expect(await screen.findByText("Graefestraße 71")).toBeOnTheScreen();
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
