import { screen } from "@testing-library/react-native";

import type { SelectionCandidate, SelectionOverview } from "@/services/generated/api";
import { fakeServer } from "@/testing/fakeServer";
import { pressButton, renderScreen } from "@/testing/renderScreen";

import { AttendeeSelectionScreen } from "./AttendeeSelectionScreen";

const OTTO: SelectionCandidate = {
  profile: { id: "otto-id", alias: "otto", publicInterests: ["hiking", "film"] },
  isSelected: false,
  isConnected: false,
};

function replyWithOverview(overrides?: Partial<SelectionOverview>) {
  fakeServer.reply("GET /gatherings/soup/selections", {
    phase: "open",
    closesAt: "2027-01-21T21:30:00Z",
    isOptedIn: false,
    candidates: [],
    ...overrides,
  });
}

function renderSelections(overrides?: Partial<SelectionOverview>) {
  replyWithOverview(overrides);
  renderScreen(AttendeeSelectionScreen, { gatheringId: "soup" });
}

test("opting in shows the other attendees", async () => {
  fakeServer.reply("PUT /gatherings/soup/selection-opt-in");
  renderSelections();
  await screen.findByText("Put your name down");
  replyWithOverview({ isOptedIn: true, candidates: [OTTO] });

  await pressButton("Count me in");

  expect(await screen.findByRole("button", { name: "Pick otto" })).toBeOnTheScreen();
});

test("a second press withdraws a selection", async () => {
  const route = "DELETE /gatherings/soup/selections/otto-id";
  fakeServer.reply(route);
  renderSelections({ isOptedIn: true, candidates: [{ ...OTTO, isSelected: true }] });

  await pressButton("Picked otto");

  expect(fakeServer.listRequests(route)).toHaveLength(1);
});

test("a connected attendee cannot be selected", async () => {
  renderSelections({ isOptedIn: true, candidates: [{ ...OTTO, isConnected: true }] });

  expect(await screen.findByText("connected")).toBeOnTheScreen();
  expect(screen.queryByRole("button", { name: "Pick otto" })).toBeNull();
});

test("a closed window offers no opt-in", async () => {
  renderSelections({ phase: "closed" });

  expect(await screen.findByText("This has closed")).toBeOnTheScreen();
  expect(screen.queryByRole("button", { name: "Count me in" })).toBeNull();
});
