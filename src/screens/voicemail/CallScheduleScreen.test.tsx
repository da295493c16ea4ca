import { screen, waitFor } from "@testing-library/react-native";

import type { WeeklySlot } from "@/services/generated/api";
import { fakeServer } from "@/testing/fakeServer";
import { pressButton, pressControl, renderScreen } from "@/testing/renderScreen";

import { CallScheduleScreen } from "./CallScheduleScreen";

const EVENING = { startMin: 1080, endMin: 1260 };

function renderSchedule(slots: WeeklySlot[]) {
  fakeServer.reply("GET /me/availability", { callMode: "scheduled", slots });
  fakeServer.reply("PUT /me/availability/mode");
  return renderScreen(CallScheduleScreen);
}

test("choosing a mode saves it", async () => {
  renderSchedule([]);

  await pressControl("radio", "machine");

  await waitFor(() =>
    expect(fakeServer.listRequests("PUT /me/availability/mode")[0]?.body).toEqual({
      callMode: "machine",
    }),
  );
});

test("scheduled mode with no slots says where calls go", async () => {
  renderSchedule([]);

  expect(await screen.findByText(/haven’t set any times yet/)).toBeOnTheScreen();
});

test("the days that share a time open the editor together", async () => {
  const { onNavigate } = renderSchedule([2, 4].map((weekday) => ({ weekday, ...EVENING })));

  await pressButton("Tue, Thu, 18:00–21:00");

  expect(onNavigate).toHaveBeenCalledWith(
    expect.objectContaining({ name: "SlotEditor", params: { weekdays: [2, 4], ...EVENING } }),
  );
});
