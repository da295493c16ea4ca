import { screen } from "@testing-library/react-native";

import { useAreaStore } from "@/stores/area.store";
import { KREUZBERG } from "@/testing/factories";
import { fakeServer } from "@/testing/fakeServer";
import { createListing } from "@/testing/listingFactories";
import { fillField, pressButton, pressControl, renderScreen } from "@/testing/renderScreen";

import { ListingComposerScreen } from "./ListingComposerScreen";

async function renderFilledForm() {
  useAreaStore.setState({ area: { geohash: "u33d9j", locality: KREUZBERG, source: "typed" } });
  renderScreen(ListingComposerScreen, { kind: "friend" });
  await fillField("Headline", "Tuesday table");
  await fillField("Your words", "Beginners welcome.");
}

async function publishListing() {
  fakeServer.reply("POST /listings", createListing());
  await pressButton("Publish listing");
  await screen.findByText("Your listing is in the paper");
  return fakeServer.listRequests("POST /listings")[0]?.body;
}

test("only five characters of the geohash are sent", async () => {
  await renderFilledForm();

  expect(await publishListing()).toMatchObject({ geohash5: "u33d9" });
});

test("a friend listing can seek a group", async () => {
  await renderFilledForm();

  await pressControl("switch", "For a group");

  expect(await publishListing()).toMatchObject({ kind: "friend", isGroup: true });
});

test("changing the kind to date drops the group mark", async () => {
  await renderFilledForm();
  await pressControl("switch", "For a group");

  await pressControl("radio", "a date");

  expect(await publishListing()).toMatchObject({ kind: "date", isGroup: false });
});

test("the active limit is named and the draft is kept", async () => {
  fakeServer.refuse("POST /listings", { code: "active_listing_limit" });
  await renderFilledForm();

  await pressButton("Publish listing");

  expect(await screen.findByText(/five listings running/)).toBeOnTheScreen();
  expect(screen.getByDisplayValue("Beginners welcome.")).toBeOnTheScreen();
});

test("without an area the member is asked to choose one", async () => {
  renderScreen(ListingComposerScreen, { kind: "date" });

  expect(await screen.findByRole("button", { name: "Choose your area" })).toBeOnTheScreen();
});
