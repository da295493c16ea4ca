import { act, screen, waitFor } from "@testing-library/react-native";

import { getAdapters } from "@/adapters/adapters";
import { queryClient, refetchQueries } from "@/services/queryClient";
import { useAreaStore } from "@/stores/area.store";
import { useConnectivityStore } from "@/stores/connectivity.store";
import { createGathering, KREUZBERG } from "@/testing/factories";
import { fakeServer } from "@/testing/fakeServer";
import { fillField, pressButton, renderScreen } from "@/testing/renderScreen";

import { AreaScreen } from "./AreaScreen";
import { FeedScreen } from "./FeedScreen";

function renderFeed(gatherings: unknown[]) {
  fakeServer.reply("GET /localities/nearest", KREUZBERG);
  fakeServer.replyWithPage("GET /feed", gatherings);
  renderScreen(FeedScreen);
}

test("the feed is requested by cell, never by coordinates", async () => {
  renderFeed([createGathering()]);

  await screen.findByText("Soup night");

  expect(fakeServer.listRequests("GET /feed")[0]?.query).toEqual({
    geohash: "u33d9j",
    radiusKm: 5,
  });
});

test("a gathering in another time zone is shown in its own, with a label", async () => {
  renderFeed([createGathering({ timeZone: "Asia/Kathmandu" })]);

  expect(await screen.findByText("22:45 Kathmandu time · dinner")).toBeOnTheScreen();
});

test("an empty feed offers a wider search", async () => {
  renderFeed([]);

  await pressButton("Look within 25 km");

  await waitFor(() =>
    expect(fakeServer.listRequests("GET /feed").at(-1)?.query).toMatchObject({ radiusKm: 25 }),
  );
});

test("a failed refetch keeps the feed under the Offline banner", async () => {
  renderFeed([createGathering()]);
  await screen.findByText("Soup night");
  fakeServer.reset();

  act(() => {
    useConnectivityStore.setState({ isSocketConnected: false });
    refetchQueries();
  });
  await waitFor(() => expect(queryClient.isFetching()).toBe(0));

  expect(await screen.findByText("Offline")).toBeOnTheScreen();
  expect(screen.getByText("Soup night")).toBeOnTheScreen();
});

test("location is explained before it is requested", async () => {
  const { location } = getAdapters();
  jest.mocked(location.getPermission).mockResolvedValue("undetermined");

  renderFeed([]);

  expect(await screen.findByText("Where shall we look?")).toBeOnTheScreen();
  expect(location.requestPermission).not.toHaveBeenCalled();
});

test("a typed locality becomes the area", async () => {
  fakeServer.reply("GET /localities", [KREUZBERG]);
  renderScreen(AreaScreen);
  await fillField("City or neighbourhood", "kreuz");

  await pressButton(/^Kreuzberg/);

  expect(useAreaStore.getState().area).toMatchObject({ geohash: "u33d9j", source: "typed" });
});

test("a typed area does not follow the device", async () => {
  useAreaStore.setState({ area: { geohash: "gcpvj0", locality: KREUZBERG, source: "typed" } });
  renderFeed([createGathering()]);

  await screen.findByText("Soup night");

  expect(useAreaStore.getState().area?.geohash).toBe("gcpvj0");
});

test("a feed that cannot load has no floating button over Try again", async () => {
  fakeServer.reply("GET /localities/nearest", KREUZBERG);
  renderScreen(FeedScreen);

  await screen.findByRole("button", { name: "Try again" });

  expect(screen.queryByRole("button", { name: "Host a gathering" })).toBeNull();
});
