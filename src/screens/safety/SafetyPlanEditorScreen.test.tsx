import { screen, waitFor } from "@testing-library/react-native";

import { queryClient } from "@/services/queryClient";
import { useSafetyStore } from "@/stores/safety.store";
import { createGathering, createVenue, KREUZBERG } from "@/testing/factories";
import { fakeServer } from "@/testing/fakeServer";
import { pressButton, renderScreen } from "@/testing/renderScreen";
import { createSafetyPlan } from "@/testing/safetyFactories";

import { SafetyPlanEditorScreen } from "./SafetyPlanEditorScreen";

const LAST_CONTACT = { contactName: "Sam", contactPhone: "+4915123456789", memberName: "Renate" };
const MEETING = {
  who: "juniper",
  where: "Corner café",
  startAt: new Date(2099, 6, 10, 23, 0).toISOString(),
};

beforeEach(() => {
  useSafetyStore.setState({ lastContact: LAST_CONTACT });
  fakeServer.reply("GET /safety-plans/open", { plan: null });
  fakeServer.reply("POST /safety-plans", createSafetyPlan());
});

async function submitPlan() {
  await pressButton("Start the timer");
  await waitFor(() => expect(fakeServer.listRequests("POST /safety-plans")).toHaveLength(1));
  return fakeServer.listRequests("POST /safety-plans")[0]?.body;
}

test("a meeting and the last contact fill in the whole plan", async () => {
  renderScreen(SafetyPlanEditorScreen, MEETING);

  expect(await submitPlan()).toMatchObject({
    ...LAST_CONTACT,
    description: "juniper",
    location: "Corner café",
    startAt: MEETING.startAt,
  });
});

test("a check-in time before the start time is on the next day", async () => {
  renderScreen(SafetyPlanEditorScreen, MEETING);

  expect(await submitPlan()).toMatchObject({
    checkInAt: new Date(2099, 6, 11, 1, 0).toISOString(),
  });
});

test("a chosen gathering supplies the host, address, end time and locality", async () => {
  fakeServer.replyWithPage("GET /agenda", [createGathering({ venue: createVenue() })]);
  // fakeServer would give the same page for both agenda sections.
  queryClient.setQueryData(["agenda", "hosting"], {
    pages: [{ items: [], nextCursor: null }],
    pageParams: [""],
  });
  renderScreen(SafetyPlanEditorScreen);
  await pressButton("Fill in from a gathering");

  await pressButton(/^Soup night/);

  expect(await submitPlan()).toMatchObject({
    description: "Soup night, hosted by marigold",
    location: "Graefestraße 71, Kreuzberg",
    checkInAt: "2099-07-10T20:00:00.000Z",
    localityId: KREUZBERG.id,
  });
});

test("a refused plan shows the reason and keeps the draft", async () => {
  fakeServer.refuse("POST /safety-plans", { code: "check_in_time_in_past" });
  renderScreen(SafetyPlanEditorScreen, MEETING);

  await submitPlan();

  expect(await screen.findByText("That check-in time has already passed.")).toBeOnTheScreen();
  expect(screen.getByDisplayValue("Corner café")).toBeOnTheScreen();
});

test("an open plan is pointed out before the form is filled in", async () => {
  fakeServer.reply("GET /safety-plans/open", { plan: createSafetyPlan() });
  renderScreen(SafetyPlanEditorScreen, MEETING);

  expect(await screen.findByText(/You already have a plan running/)).toBeOnTheScreen();
});
