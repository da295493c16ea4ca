import { screen } from "@testing-library/react-native";

import { getAdapters } from "@/adapters/adapters";
import { useAreaStore } from "@/stores/area.store";
import { useMuteStore } from "@/stores/mute.store";
import { startPhoneAway } from "@/stores/phoneAway.store";
import { KREUZBERG } from "@/testing/factories";
import { pressButton, renderScreen } from "@/testing/renderScreen";

import { PhoneAwayScreen } from "./PhoneAwayScreen";

function renderMode(emergencyNumber: string | null = "999") {
  const locality = { ...KREUZBERG, emergencyNumber: "911" };
  useAreaStore.setState({ area: { geohash: "u33d9j", locality, source: "typed" } });
  startPhoneAway({
    gatheringId: "soup",
    title: "Soup night",
    endAt: "2099-07-10T20:00:00Z",
    timeZone: "Europe/Berlin",
    emergencyNumber,
  });
  renderScreen(PhoneAwayScreen);
}

test("Emergency call prefers the gathering's number to the area's", async () => {
  renderMode("999");

  await pressButton("Emergency call");

  expect(getAdapters().system.openDialer).toHaveBeenCalledWith("999");
});

test("Emergency call uses the area's number when the gathering has none", async () => {
  renderMode(null);

  await pressButton("Emergency call");

  expect(getAdapters().system.openDialer).toHaveBeenCalledWith("911");
});

test("a dialer that fails to open shows the number", async () => {
  jest.mocked(getAdapters().system.openDialer).mockRejectedValue(new Error("no activity for tel:"));
  renderMode();

  await pressButton("Emergency call");

  expect(await screen.findByText(/Dial 999 yourself/)).toBeOnTheScreen();
});

test.each(["Exit mode", "Leave gathering"])("%s unmutes the app", async (label) => {
  renderMode();

  await pressButton(label);

  expect(useMuteStore.getState().mutedUntil).toBe(0);
});
