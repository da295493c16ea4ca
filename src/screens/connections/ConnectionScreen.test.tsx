import { screen } from "@testing-library/react-native";

import { createConnection } from "@/testing/connections";
import { fakeServer } from "@/testing/fakeServer";
import { pressButton, renderScreen } from "@/testing/renderScreen";

import { ConnectionScreen } from "./ConnectionScreen";

function renderConnection() {
  fakeServer.reply("GET /connections/pair", createConnection());
  renderScreen(ConnectionScreen, { connectionId: "pair" });
}

test("a connection shows the bio and how the two met", async () => {
  renderConnection();

  expect(await screen.findByText("Night-shift baker.")).toBeOnTheScreen();
  expect(screen.getByText("You waved to each other")).toBeOnTheScreen();
});

test("removal waits for confirmation", async () => {
  renderConnection();

  await pressButton("Remove connection");

  expect(await screen.findByText("Remove juniper?")).toBeOnTheScreen();
  expect(fakeServer.listRequests("DELETE /connections/pair")).toEqual([]);
});

test("a failed removal says so", async () => {
  renderConnection();
  await pressButton("Remove connection");

  await pressButton("Remove");

  expect(await screen.findByText(/We can’t reach Porchlight/)).toBeOnTheScreen();
});

test("a removed connection is no longer available", async () => {
  fakeServer.refuse("GET /connections/pair", { code: "not_found" });
  renderScreen(ConnectionScreen, { connectionId: "pair" });

  expect(await screen.findByText("No longer available")).toBeOnTheScreen();
});
