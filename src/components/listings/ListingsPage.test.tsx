import { screen } from "@testing-library/react-native";

import { useAreaStore } from "@/stores/area.store";
import { createAccount, KREUZBERG } from "@/testing/factories";
import { fakeServer } from "@/testing/fakeServer";
import { createListing } from "@/testing/listingFactories";
import { pressButton, pressControl, renderScreen } from "@/testing/renderScreen";

import { ListingsPage } from "./ListingsPage";

function renderPage(listings = [createListing()]) {
  useAreaStore.setState({ area: { geohash: "u33d9j", locality: KREUZBERG, source: "typed" } });
  fakeServer.reply("GET /me", createAccount());
  fakeServer.replyWithPage("GET /listings", listings);
  return renderScreen(() => <ListingsPage kind="date" />);
}

const getLastQuery = () => fakeServer.listRequests("GET /listings").at(-1)?.query;

test("Respond opens the response form", async () => {
  const { onNavigate } = renderPage();

  await pressButton("Respond to juniper");

  expect(onNavigate).toHaveBeenCalledWith({
    name: "ListingResponse",
    params: { listingId: "baker" },
  });
});

test("a listing with a sent response has no Respond button", async () => {
  renderPage([createListing({ sentResponse: { text: "Hello", isAccepted: false } })]);

  expect(await screen.findByText("sent")).toBeOnTheScreen();
  expect(screen.queryByText("Respond")).toBeNull();
});

test("interest chips filter the request", async () => {
  renderPage();

  await pressControl("checkbox", "film");
  await pressControl("checkbox", "books");

  expect(getLastQuery()).toMatchObject({ interests: ["film", "books"] });
});

test("the filter sheet changes the distance", async () => {
  renderPage();
  await pressButton("Filters");

  await pressControl("radio", "25 km");

  expect(getLastQuery()).toMatchObject({ radiusKm: 25 });
});

test("an empty page offers to write a listing of its kind", async () => {
  const { onNavigate } = renderPage([]);
  await screen.findByText("No personals nearby yet");

  await pressButton("Write a listing");

  expect(onNavigate).toHaveBeenCalledWith({ name: "ListingComposer", params: { kind: "date" } });
});
