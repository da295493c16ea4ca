import { screen } from "@testing-library/react-native";
import { Platform } from "react-native";

import { getAdapters } from "@/adapters/adapters";
import type { GatheringDetail } from "@/services/generated/api";
import { useMuteStore } from "@/stores/mute.store";
import { createGathering } from "@/testing/factories";
import { fakeServer } from "@/testing/fakeServer";
import { pressButton, renderScreen } from "@/testing/renderScreen";

import { PhoneAwayOfferScreen } from "./PhoneAwayOfferScreen";

function renderOffer(overrides?: Partial<GatheringDetail>) {
  fakeServer.reply("GET /gatherings/soup", createGathering(overrides));
  renderScreen(PhoneAwayOfferScreen, { gatheringId: "soup" });
}

test("accepting mutes the app until the gathering ends", async () => {
  renderOffer({ endAt: "2099-07-10T20:00:00Z" });

  await pressButton("Turn on phone-away mode");

  expect(useMuteStore.getState().mutedUntil).toBe(Date.parse("2099-07-10T20:00:00Z"));
});

test("declining mutes nothing", async () => {
  renderOffer();

  await pressButton("Not now");

  expect(useMuteStore.getState().mutedUntil).toBe(0);
});

test("the mode is not offered once the gathering has ended", async () => {
  renderOffer({ endAt: "2020-01-01T00:00:00Z" });

  expect(await screen.findByText("This gathering is over")).toBeOnTheScreen();
});

if (Platform.OS === "android") {
  test("Android offers the Do Not Disturb settings", async () => {
    renderOffer();

    await pressButton(/^Quieten other apps too/);

    expect(getAdapters().system.openDoNotDisturbSettings).toHaveBeenCalled();
  });
} else {
  test("iOS explains how to turn on a Focus", async () => {
    renderOffer();

    expect(await screen.findByText(/Open Control Centre, tap Focus/)).toBeOnTheScreen();
  });
}
