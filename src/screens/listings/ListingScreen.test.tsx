import { screen } from "@testing-library/react-native";

import { fakeServer } from "@/testing/fakeServer";
import { createListing } from "@/testing/listingFactories";
import { renderScreen } from "@/testing/renderScreen";

import { ListingScreen } from "./ListingScreen";

test("the sender sees their own response", async () => {
  const sentResponse = { text: "I bring the coffee.", isAccepted: false };
  fakeServer.reply("GET /listings/baker", createListing({ sentResponse }));
  renderScreen(ListingScreen, { listingId: "baker" });

  expect(await screen.findByText("I bring the coffee.")).toBeOnTheScreen();
});

test("the owner can edit and cannot respond", async () => {
  fakeServer.reply("GET /listings/baker", createListing({ isOwner: true }));
  renderScreen(ListingScreen, { listingId: "baker" });

  expect(await screen.findByRole("button", { name: "Edit" })).toBeOnTheScreen();
  expect(screen.queryByText("Respond")).toBeNull();
});

test("a hidden listing is no longer available", async () => {
  fakeServer.refuse("GET /listings/baker", { code: "not_found" });
  renderScreen(ListingScreen, { listingId: "baker" });

  expect(await screen.findByText("No longer available")).toBeOnTheScreen();
});
