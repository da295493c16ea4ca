import { screen } from "@testing-library/react-native";

import { useConnectivityStore } from "@/stores/connectivity.store";
import { fakeServer } from "@/testing/fakeServer";
import { createListing } from "@/testing/listingFactories";
import { fillField, pressButton, renderScreen } from "@/testing/renderScreen";

import { ListingResponseScreen } from "./ListingResponseScreen";

function renderForm() {
  fakeServer.reply("GET /listings/baker", createListing());
  renderScreen(ListingResponseScreen, { listingId: "baker" });
}

test("a response over the length limit is refused", async () => {
  renderForm();
  await fillField("Your reply", "x".repeat(501));

  await pressButton("Send reply");

  expect(await screen.findByText("Keep it to 500 characters.")).toBeOnTheScreen();
});

test("the daily limit is named and the draft is kept", async () => {
  fakeServer.refuse("PUT /listings/baker/response", {
    code: "listing_response_limit",
    retryAfterSeconds: 7200,
  });
  renderForm();
  await fillField("Your reply", "I bring the coffee.");

  await pressButton("Send reply");

  expect(await screen.findByText(/30 replies in a day.*2 hours/)).toBeOnTheScreen();
  expect(screen.getByDisplayValue("I bring the coffee.")).toBeOnTheScreen();
});

test("offline, sending is disabled and says why", async () => {
  useConnectivityStore.setState({ hasNetwork: false });
  renderForm();

  expect(await screen.findByRole("button", { name: "Send reply" })).toBeDisabled();
  expect(screen.getByText("You’ll need a connection for this.")).toBeOnTheScreen();
});
