import { screen, waitFor } from "@testing-library/react-native";

import type { SlotGroup } from "@/components/voicemail/weeklySlots";
import type { WeeklySlot } from "@/services/generated/api";
import { fakeServer } from "@/testing/fakeServer";
import { fillField, pressButton, pressControl, renderScreen } from "@/testing/renderScreen";

import { SlotEditorScreen } from "./SlotEditorScreen";

const EVENING = { startMin: 1080, endMin: 1260 };
const TUESDAY_EVENING = { weekday: 2, ...EVENING };
const THURSDAY_EVENING = { weekday: 4, ...EVENING };
const FRIDAY_OVERNIGHT = { weekday: 5, startMin: 1320, endMin: 120 };

function renderEditor(slots: WeeklySlot[], group?: SlotGroup) {
  fakeServer.reply("GET /me/availability", { callMode: "scheduled", slots });
  fakeServer.reply("PUT /me/availability/slots");
  renderScreen(SlotEditorScreen, group);
}

function expectSavedSlots(slots: WeeklySlot[]) {
  return waitFor(() =>
    expect(fakeServer.listRequests("PUT /me/availability/slots")[0]?.body).toEqual({ slots }),
  );
}

test("an overnight slot is added beside the existing ones", async () => {
  renderEditor([TUESDAY_EVENING]);
  await pressControl("checkbox", "Friday");
  await fillField("From", "22:00");
  await fillField("Until", "02:00");

  await pressButton("Save time");

  await expectSavedSlots([TUESDAY_EVENING, FRIDAY_OVERNIGHT]);
});

test("a slot needs a day", async () => {
  renderEditor([]);

  await pressButton("Save time");

  expect(await screen.findByText("Choose at least one day.")).toBeOnTheScreen();
});

test("a changed time replaces its earlier slots", async () => {
  renderEditor([TUESDAY_EVENING, THURSDAY_EVENING], { weekdays: [2, 4], ...EVENING });
  await pressControl("checkbox", "Thursday");

  await pressButton("Save time");

  await expectSavedSlots([TUESDAY_EVENING]);
});

test("removing a time removes it from each of its days", async () => {
  renderEditor([TUESDAY_EVENING, THURSDAY_EVENING, FRIDAY_OVERNIGHT], {
    weekdays: [2, 4],
    ...EVENING,
  });

  await pressButton("Remove this time");

  await expectSavedSlots([FRIDAY_OVERNIGHT]);
});
