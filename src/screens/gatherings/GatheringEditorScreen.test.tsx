import { screen, waitFor } from "@testing-library/react-native";

import { queryClient } from "@/services/queryClient";
import { createGathering, createVenue } from "@/testing/factories";
import { fakeServer } from "@/testing/fakeServer";
import { fillField, pressButton, pressControl, renderScreen } from "@/testing/renderScreen";

import { GatheringEditorScreen } from "./GatheringEditorScreen";

const UPDATE_ROUTE = "PUT /gatherings/soup";
const DUPLICATE_ROUTE = "POST /gatherings/soup/duplicate";
const hostedGathering = createGathering({ isHost: true, venue: createVenue() });

async function getSubmittedBody(route: string) {
  await waitFor(() => expect(fakeServer.listRequests(route)).toHaveLength(1));
  return fakeServer.listRequests(route)[0]?.body;
}

beforeEach(() => fakeServer.reply("GET /gatherings/soup", hostedGathering));

test("an empty form shows its errors and sends nothing", async () => {
  renderScreen(GatheringEditorScreen);

  await pressButton("Publish gathering");

  expect(await screen.findByText("Something above needs another look.")).toBeOnTheScreen();
  expect(fakeServer.listRequests("POST /gatherings")).toEqual([]);
});

test("times are edited in the gathering's time zone", async () => {
  fakeServer.reply("GET /gatherings/soup", { ...hostedGathering, timeZone: "America/New_York" });
  renderScreen(GatheringEditorScreen, { gatheringId: "soup" });

  expect(await screen.findByLabelText("Starts")).toHaveDisplayValue("13:00");
});

test("the form starts from the server's copy, not from a saved one", async () => {
  queryClient.setQueryData(["agenda", "hosting"], {
    pages: [{ items: [{ ...hostedGathering, title: "First draft" }], nextCursor: null }],
    pageParams: [""],
  });

  renderScreen(GatheringEditorScreen, { gatheringId: "soup" });

  expect(await screen.findByLabelText("Title")).toHaveDisplayValue("Soup night");
});

test("an edit sends the arrival instructions", async () => {
  fakeServer.reply(UPDATE_ROUTE, hostedGathering);
  renderScreen(GatheringEditorScreen, { gatheringId: "soup" });
  await fillField("Arrival instructions (optional)", "Ring twice");

  await pressButton("Save changes");

  expect(await getSubmittedBody(UPDATE_ROUTE)).toMatchObject({ arrivalInstructions: "Ring twice" });
});

test("a refused edit shows the reason and keeps the draft", async () => {
  fakeServer.refuse(UPDATE_ROUTE, { code: "start_in_past", field: "startTime" });
  renderScreen(GatheringEditorScreen, { gatheringId: "soup" });
  await fillField("Title", "Stew night");

  await pressButton("Save changes");

  expect(await screen.findByText("That time has already passed.")).toBeOnTheScreen();
  expect(screen.getByDisplayValue("Stew night")).toBeOnTheScreen();
});

test("cancelling asks first", async () => {
  renderScreen(GatheringEditorScreen, { gatheringId: "soup" });

  await pressButton("Cancel gathering");

  expect(await screen.findByText("Cancel this gathering?")).toBeOnTheScreen();
  expect(fakeServer.listRequests("POST /gatherings/soup/cancel")).toEqual([]);
});

test("a duplicate copies the source with a new date", async () => {
  fakeServer.reply(DUPLICATE_ROUTE, hostedGathering);
  renderScreen(GatheringEditorScreen, { sourceId: "soup" });
  await fillField("Date", "2099-08-14");

  await pressButton("Publish gathering");

  expect(await getSubmittedBody(DUPLICATE_ROUTE)).toMatchObject({
    gathering: { title: "Soup night", startDate: "2099-08-14", startTime: "19:00" },
    invitesPastGuests: true,
  });
});

test("a duplicate can leave past guests uninvited", async () => {
  fakeServer.reply(DUPLICATE_ROUTE, hostedGathering);
  renderScreen(GatheringEditorScreen, { sourceId: "soup" });
  await fillField("Date", "2099-08-14");
  await pressControl("switch", "Invite last time’s guest");

  await pressButton("Publish gathering");

  expect(await getSubmittedBody(DUPLICATE_ROUTE)).toMatchObject({ invitesPastGuests: false });
});
