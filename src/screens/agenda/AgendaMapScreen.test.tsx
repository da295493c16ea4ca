import { screen } from "@testing-library/react-native";

import { getAdapters, installAdapters } from "@/adapters/adapters";
import type { GatheringDetail } from "@/services/generated/api";
import { createGathering, createVenue } from "@/testing/factories";
import { fakeServer } from "@/testing/fakeServer";
import { pressButton, renderScreen } from "@/testing/renderScreen";

import { AgendaMapScreen } from "./AgendaMapScreen";

function createApprovedGathering(title: string, lat: number, lng: number): GatheringDetail {
  const venue = createVenue({ address: `${title} Street 1`, pin: { lat, lng } });
  return createGathering({ id: title, title, inviteState: "approved", venue });
}

const SOUP = createApprovedGathering("Soup", 52.5, 13.4);

function renderMap(going: GatheringDetail[]) {
  fakeServer.replyWithPage("GET /agenda?section=going", going);
  fakeServer.replyWithPage("GET /agenda?section=hosting", []);
  renderScreen(AgendaMapScreen);
}

test("a pressed pin shows its address", async () => {
  renderMap([SOUP]);

  await pressButton("Soup");

  expect(screen.getByText("Soup Street 1")).toBeOnTheScreen();
});

test("a pressed cluster separates into its pins", async () => {
  renderMap([
    SOUP,
    createApprovedGathering("Chess", 52.501, 13.401),
    createApprovedGathering("Sailing", 53.55, 10),
  ]);

  await pressButton("2 gatherings");

  expect(screen.getByRole("button", { name: "Soup" })).toBeOnTheScreen();
  expect(screen.getByRole("button", { name: "Chess" })).toBeOnTheScreen();
});

test("gatherings at one address are listed together", async () => {
  renderMap([SOUP, createApprovedGathering("Chess", 52.5, 13.4)]);

  await pressButton("2 gatherings");

  expect(screen.getAllByText(/Street 1/)).toHaveLength(2);
});

test("requested and cancelled gatherings have no pin", async () => {
  renderMap([createGathering({ inviteState: "requested" }), { ...SOUP, state: "cancelled" }]);

  expect(await screen.findByText("Nowhere to be, yet")).toBeOnTheScreen();
});

test("a build without maps offers directions", async () => {
  installAdapters({ ...getAdapters(), Map: null });
  renderMap([SOUP]);

  await pressButton("Directions to Soup");

  expect(getAdapters().system.openDirections).toHaveBeenCalledWith("Soup Street 1, Kreuzberg", {
    lat: 52.5,
    lng: 13.4,
  });
});
