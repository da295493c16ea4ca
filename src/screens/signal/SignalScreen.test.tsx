import { act, screen, waitFor } from "@testing-library/react-native";

import { getAdapters } from "@/adapters/adapters";
import type { LocationPermission } from "@/adapters/location";
import type { NearbySignal, OwnSignal, ServerEvents } from "@/services/generated/api";
import { getSocket } from "@/services/socket";
import { useClockStore } from "@/stores/clock.store";
import { useConnectivityStore } from "@/stores/connectivity.store";
import { createAccount } from "@/testing/factories";
import { fakeServer } from "@/testing/fakeServer";
import { pressButton, pressControl, renderScreen } from "@/testing/renderScreen";

import { SignalScreen } from "./SignalScreen";

const HOUR_MS = 3_600_000;

function createOwnSignal(): OwnSignal {
  return {
    id: "own",
    startedAt: new Date().toISOString(),
    expiresAt: new Date(Date.now() + HOUR_MS).toISOString(),
  };
}

function createNearbySignal(overrides?: Partial<NearbySignal>): NearbySignal {
  return {
    id: "sable-signal",
    alias: "sable",
    publicInterests: ["music", "tea"],
    distanceBand: "adjacentCell",
    relation: "none",
    expiresAt: new Date(Date.now() + HOUR_MS).toISOString(),
    ...overrides,
  };
}

function renderSignal({ isActive = false, nearby = [createNearbySignal()] } = {}) {
  fakeServer.reply("GET /me", createAccount());
  fakeServer.reply("GET /me/signal", { signal: isActive ? createOwnSignal() : null });
  fakeServer.replyWithPage("GET /signals", nearby);
  fakeServer.replyWithPage("GET /me/waves", []);
  renderScreen(SignalScreen);
}

function setPermission(permission: LocationPermission) {
  jest.mocked(getAdapters().location.getPermission).mockResolvedValue(permission);
}

function receiveEvent<Name extends keyof ServerEvents>(name: Name, payload: ServerEvents[Name]) {
  act(() => {
    for (const listener of getSocket().listeners<string>(name)) listener(payload);
  });
}

test("opening the tab does not start the signal", async () => {
  renderSignal();

  await screen.findByText("sable");

  expect(screen.getByRole("switch")).not.toBeChecked();
  expect(fakeServer.listRequests("PUT /me/signal")).toEqual([]);
});

test("switching on sends only a six-character cell", async () => {
  renderSignal();
  await screen.findByText("sable");
  for (const method of ["PUT", "GET"]) {
    fakeServer.reply(`${method} /me/signal`, { signal: createOwnSignal() });
  }

  await pressControl("switch", "Your light");

  await screen.findByText("Your light is on");
  expect(fakeServer.listRequests("PUT /me/signal")[0]?.body).toEqual({ geohash: "u33d9j" });
});

test("signals go off at their deadline without the server", async () => {
  renderSignal({ isActive: true });
  await screen.findByText("sable");

  act(() => {
    useClockStore.setState({ offsetMs: HOUR_MS + 1000 });
  });

  await screen.findByRole("switch", { checked: false });
  expect(screen.queryByText("sable")).toBeNull();
});

test("an event adds a row without another lookup", async () => {
  renderSignal({ nearby: [] });
  await screen.findByText("No other lights just now");
  const signal = createNearbySignal();

  receiveEvent("signal:nearby", { signalId: signal.id, signal });

  expect(await screen.findByText("<500 m")).toBeOnTheScreen();
  expect(fakeServer.listRequests("GET /signals")).toHaveLength(1);
});

test("an event removes an ended signal", async () => {
  renderSignal();
  await screen.findByText("sable");

  receiveEvent("signal:nearby", { signalId: "sable-signal", signal: null });

  expect(await screen.findByText("No other lights just now")).toBeOnTheScreen();
});

test("saying hello sends the chosen line", async () => {
  renderSignal({ isActive: true });
  fakeServer.reply("POST /signals/sable-signal/waves", { connectionId: null });
  await pressButton("Say hello to sable");

  await pressButton("Fancy a coffee?");

  await waitFor(() =>
    expect(fakeServer.listRequests("POST /signals/sable-signal/waves")[0]?.body).toEqual({
      line: "coffee",
    }),
  );
});

test("saying hello with the signal off asks to switch it on", async () => {
  renderSignal();

  await pressButton("Say hello to sable");

  expect(await screen.findByText("Switch your light on first")).toBeOnTheScreen();
});

test("the wave limit says when to try again", async () => {
  renderSignal({ isActive: true });
  fakeServer.refuse("POST /signals/sable-signal/waves", {
    code: "wave_limit",
    retryAfterSeconds: 720,
  });
  await pressButton("Say hello to sable");

  await pressButton("Hello there!");

  expect(await screen.findByText(/You can wave again in 12 minutes/)).toBeOnTheScreen();
});

test("a dropped socket disables the switch and waves, and says why", async () => {
  useConnectivityStore.setState({ isSocketConnected: false });
  renderSignal();

  expect(await screen.findByRole("button", { name: "Say hello to sable" })).toBeDisabled();
  expect(screen.getByRole("switch")).toBeDisabled();
  expect(screen.getByText(/need a live connection/)).toBeOnTheScreen();
});

test("location is explained before it is requested", async () => {
  setPermission("undetermined");
  renderSignal();

  await screen.findByText("Who’s nearby?");

  expect(getAdapters().location.requestPermission).not.toHaveBeenCalled();
});

test.each([
  ["blocked", "Location is off"],
  ["approximate", "Your location is too rough"],
] as const)("with %s permission the switch links to settings", async (permission, title) => {
  setPermission(permission);
  renderSignal();
  await screen.findByText(title);
  await pressControl("switch", "Your light");

  await pressButton("Open settings");

  expect(getAdapters().system.openAppSettings).toHaveBeenCalled();
});

test("without a position the list says what to check", async () => {
  jest.mocked(getAdapters().location.getPosition).mockRejectedValue(new Error("no fix"));
  renderSignal();

  expect(await screen.findByText(/Check that location services are on/)).toBeOnTheScreen();
});
