import { act, waitFor } from "@testing-library/react-native";
import * as Linking from "expo-linking";

import { getAdapters } from "@/adapters/adapters";
import { useInviteLinkListener } from "@/hooks/gatherings/useInviteLinkListener";
import type { GatheringDetail } from "@/services/generated/api";
import { refetchQueries } from "@/services/queryClient";
import { createGathering } from "@/testing/factories";
import { fakeServer } from "@/testing/fakeServer";
import { renderScreen } from "@/testing/renderScreen";

import { GatheringHost } from "./GatheringHost";

jest.mock("expo-linking", () => ({
  getInitialURL: jest.fn(),
  addEventListener: jest.fn(() => ({ remove: jest.fn() })),
}));

function HostWithLinkListener() {
  useInviteLinkListener();
  return <GatheringHost />;
}

function replyWithSeat(overrides?: Partial<GatheringDetail>) {
  fakeServer.replyWithPage("GET /agenda", [
    createGathering({ inviteState: "approved", ...overrides }),
  ]);
}

function waitForReminder(time: string) {
  return waitFor(() =>
    expect(getAdapters().notifications.schedule).toHaveBeenLastCalledWith(
      expect.objectContaining({ id: "gathering:soup", scheduledAt: Date.parse(time) }),
      expect.any(Date),
    ),
  );
}

test("a seat has a reminder two hours before the start", async () => {
  replyWithSeat();

  renderScreen(GatheringHost);

  await waitForReminder("2099-07-10T15:00:00Z");
});

test("the reminder follows a new start time", async () => {
  replyWithSeat();
  renderScreen(GatheringHost);
  await waitForReminder("2099-07-10T15:00:00Z");

  replyWithSeat({ startAt: "2099-07-10T18:00:00Z" });
  act(refetchQueries);

  await waitForReminder("2099-07-10T16:00:00Z");
});

test("the reminder is cancelled with the seat", async () => {
  const { notifications } = getAdapters();
  jest.mocked(notifications.listScheduledIds).mockResolvedValue(["gathering:soup"]);
  replyWithSeat({ inviteState: "requested" });

  renderScreen(GatheringHost);

  await waitFor(() => expect(notifications.cancel).toHaveBeenCalledWith("gathering:soup"));
});

test("the exported calendar file is deleted with the seat", async () => {
  const removeDownload = jest.mocked(getAdapters().files.removeDownload);
  replyWithSeat();
  renderScreen(GatheringHost);
  await waitForReminder("2099-07-10T15:00:00Z");
  removeDownload.mockClear();

  fakeServer.replyWithPage("GET /agenda", []);
  act(refetchQueries);

  await waitFor(() => expect(removeDownload).toHaveBeenCalledWith("gathering.ics"));
});

test("the link that launched the app opens its code", async () => {
  jest.mocked(Linking.getInitialURL).mockResolvedValue("porchlight://invite/AB01C-DE234");

  const { onNavigate } = renderScreen(HostWithLinkListener);

  await waitFor(() =>
    expect(onNavigate).toHaveBeenCalledWith(
      expect.objectContaining({ name: "InviteCode", params: { code: "AB01C-DE234" } }),
    ),
  );
});
