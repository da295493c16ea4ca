import { screen, waitFor } from "@testing-library/react-native";

import type { WeeklySlot } from "@/services/generated/api";
import { fakeServer } from "@/testing/fakeServer";
import { fillField, pressButton, pressControl, renderScreen } from "@/testing/renderScreen";

import { CallScheduleScreen } from "./CallScheduleScreen";

const TUESDAY_EVENING = { weekday: 2, startMin: 1080, endMin: 1260 };
const FRIDAY_OVERNIGHT = { weekday: 5, startMin: 1320, endMin: 120 };

function renderSchedule(slots: WeeklySlot[]) {
  fakeServer.reply("GET /me/availability", { callMode: "scheduled", slots });
  fakeServer.reply("PUT /me/availability/slots");
  fakeServer.reply("PUT /me/availability/mode");
  renderScreen(CallScheduleScreen);
}

function expectSaved(path: "slots" | "mode", body: object) {
  return waitFor(() =>
    expect(fakeServer.listRequests(`PUT /me/availability/${path}`)[0]?.body).toEqual(body),
  );
}

test("choosing a mode saves it", async () => {
  renderSchedule([]);

  await pressControl("radio", "machine");

  await expectSaved("mode", { callMode: "machine" });
});

test("scheduled mode with no slots says where calls go", async () => {
  renderSchedule([]);

  expect(await screen.findByText(/haven’t set any times yet/)).toBeOnTheScreen();
});

test("an overnight slot is added beside the existing ones", async () => {
  renderSchedule([TUESDAY_EVENING]);
  await pressButton("Add a time");
  await pressControl("checkbox", "Friday");
  await fillField("From", "22:00");
  await fillField("Until", "02:00");

  await pressButton("Save time");

  await expectSaved("slots", { slots: [TUESDAY_EVENING, FRIDAY_OVERNIGHT] });
});

test("a slot needs a day", async () => {
  renderSchedule([]);
  await pressButton("Add a time");

  await pressButton("Save time");

  expect(await screen.findByText("Choose at least one day.")).toBeOnTheScreen();
});

test("removing a time removes it from each of its days", async () => {
  renderSchedule([TUESDAY_EVENING, { ...TUESDAY_EVENING, weekday: 4 }, FRIDAY_OVERNIGHT]);
  await pressButton("Tue, Thu, 18:00–21:00");

  await pressButton("Remove this time");

  await expectSaved("slots", { slots: [FRIDAY_OVERNIGHT] });
});
