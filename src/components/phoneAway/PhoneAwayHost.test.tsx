import { act, waitFor } from "@testing-library/react-native";

import type { GatheringDetail } from "@/services/generated/api";
import { useConnectivityStore } from "@/stores/connectivity.store";
import { useMuteStore } from "@/stores/mute.store";
import { createPhoneAwaySession, startPhoneAway } from "@/stores/phoneAway.store";
import { createGathering } from "@/testing/factories";
import { fakeServer } from "@/testing/fakeServer";
import { renderScreen } from "@/testing/renderScreen";

import { PhoneAwayHost } from "./PhoneAwayHost";

const GATHERING = createGathering({ inviteState: "checkedIn" });

function renderHost() {
  renderScreen(PhoneAwayHost);
  act(() => startPhoneAway(createPhoneAwaySession(GATHERING)));
}

function waitForMutedUntil(time: number) {
  return waitFor(() => expect(useMuteStore.getState().mutedUntil).toBe(time));
}

test("the mode ends at the gathering's end time, without the server", async () => {
  renderHost();

  jest.setSystemTime(Date.parse(GATHERING.endAt));

  await waitForMutedUntil(0);
});

test("the mode follows a new end time", async () => {
  const endAt = "2099-07-10T22:00:00Z";
  fakeServer.reply("GET /gatherings/soup", { ...GATHERING, endAt });

  renderHost();

  await waitForMutedUntil(Date.parse(endAt));
});

test.each<[string, Partial<GatheringDetail>]>([
  ["the gathering is cancelled", { state: "cancelled" }],
  ["the guest is removed", { inviteState: "declined" }],
])("the mode ends when %s", async (_description, changes) => {
  fakeServer.reply("GET /gatherings/soup", { ...GATHERING, ...changes });

  renderHost();

  await waitForMutedUntil(0);
});

test("the mode ends when the gathering is hidden", async () => {
  fakeServer.refuse("GET /gatherings/soup", { code: "not_found" });

  renderHost();

  await waitForMutedUntil(0);
});

test("the mode stays on while the server is unreachable", async () => {
  renderHost();

  await waitFor(() => expect(useConnectivityStore.getState().isServerUnreachable).toBe(true));

  expect(useMuteStore.getState().mutedUntil).toBe(Date.parse(GATHERING.endAt));
});
