import { screen } from "@testing-library/react-native";

import { useConnectivityStore } from "@/stores/connectivity.store";
import { createConnection } from "@/testing/connections";
import { fakeServer } from "@/testing/fakeServer";
import { pressButton, pressControl, renderScreen } from "@/testing/renderScreen";

import { ConnectionsScreen } from "./ConnectionsScreen";

function renderConnections(connections = [createConnection()]) {
  fakeServer.replyWithPage("GET /connections", connections);
  return renderScreen(ConnectionsScreen);
}

test("a row opens the connection", async () => {
  const { onNavigate } = renderConnections();

  await pressButton("juniper");

  expect(onNavigate).toHaveBeenCalledWith(
    expect.objectContaining({ name: "Connection", params: { connectionId: "pair" } }),
  );
});

test("Schedule call opens the editor for that connection", async () => {
  const { onNavigate } = renderConnections();

  await pressButton("Schedule call, juniper");

  expect(onNavigate).toHaveBeenCalledWith(
    expect.objectContaining({
      name: "AppointmentEditor",
      params: { connectionId: "pair", kind: "call" },
    }),
  );
});

test("a dropped socket disables calls, and says why", async () => {
  useConnectivityStore.setState({ isSocketConnected: false });

  renderConnections();

  expect(await screen.findByRole("button", { name: "Call juniper" })).toBeDisabled();
  expect(screen.getByText(/Calls need a live connection/)).toBeOnTheScreen();
});

test("an empty list offers the signal", async () => {
  renderConnections([]);

  expect(await screen.findByRole("button", { name: "See who’s nearby" })).toBeOnTheScreen();
});

test("pressing a tab selects its page", async () => {
  renderConnections();

  await pressControl("tab", "replies");

  expect(screen.getByRole("tab", { name: "replies" })).toBeSelected();
});
