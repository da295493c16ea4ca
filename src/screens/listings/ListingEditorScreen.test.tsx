import { screen } from "@testing-library/react-native";

import { fakeServer } from "@/testing/fakeServer";
import { createListing } from "@/testing/listingFactories";
import { fillField, pressButton, renderScreen } from "@/testing/renderScreen";

import { ListingEditorScreen } from "./ListingEditorScreen";

const listing = createListing({ isOwner: true });

beforeEach(() => fakeServer.reply("GET /listings/baker", listing));

test("saving sends the edited field with the unchanged ones", async () => {
  fakeServer.reply("PUT /listings/baker", listing);
  renderScreen(ListingEditorScreen, { listingId: "baker" });
  await fillField("Headline", "Second draft");

  await pressButton("Save changes");

  await screen.findByText("Listing saved");
  expect(fakeServer.listRequests("PUT /listings/baker")[0]?.body).toEqual({
    headline: "Second draft",
    body: listing.body,
    interests: listing.interests,
    isGroup: false,
  });
});

test("the kind cannot be changed", async () => {
  renderScreen(ListingEditorScreen, { listingId: "baker" });

  await screen.findByLabelText("Headline");

  expect(screen.queryByRole("radio", { name: "friendship" })).toBeNull();
});
