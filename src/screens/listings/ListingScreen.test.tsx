import { act, screen, waitFor } from "@testing-library/react-native";

import { refetchQueries } from "@/services/queryClient";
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

test("a shown listing disappears when the server hides it", async () => {
  const listing = createListing();
  fakeServer.reply("GET /listings/baker", listing);
  renderScreen(ListingScreen, { listingId: "baker" });
  await screen.findByText(listing.headline);

  fakeServer.refuse("GET /listings/baker", { code: "not_found" });
  act(refetchQueries);

  await waitFor(() => expect(screen.queryByText(listing.headline)).not.toBeOnTheScreen());
});
