import { screen } from "@testing-library/react-native";

import { fakeServer } from "@/testing/fakeServer";
import { createOwnListing } from "@/testing/listingFactories";
import { pressButton, renderScreen } from "@/testing/renderScreen";

import { MyListingsScreen } from "./MyListingsScreen";

test.each([
  { state: "active", label: /^Pause/, action: "pause", message: "Paused. Nobody else can see it." },
  { state: "paused", label: /^Resume/, action: "resume", message: "Back in the paper" },
  { state: "expired", label: /^Renew/, action: "renew", message: "Renewed for 30 days" },
] as const)("state $state offers $action", async ({ state, label, action, message }) => {
  fakeServer.replyWithPage("GET /me/listings", [createOwnListing({ state })]);
  fakeServer.reply(`POST /listings/baker/${action}`);
  renderScreen(MyListingsScreen);

  await pressButton(label);

  expect(await screen.findByText(message)).toBeOnTheScreen();
});

test("deleting waits for a confirmation", async () => {
  fakeServer.replyWithPage("GET /me/listings", [createOwnListing()]);
  fakeServer.reply("DELETE /listings/baker");
  renderScreen(MyListingsScreen);

  await pressButton(/^Delete, /);
  expect(fakeServer.listRequests("DELETE /listings/baker")).toHaveLength(0);
  await pressButton("Delete");

  expect(await screen.findByText("Listing deleted")).toBeOnTheScreen();
});
