import { act, screen, waitFor } from "@testing-library/react-native";
import { useKeepAwake } from "expo-keep-awake";

import { getAdapters } from "@/adapters/adapters";
import { useVoicemailDownloadCleanup } from "@/hooks/voicemail/useVoicemails";
import type { MissedCall } from "@/services/generated/api";
import { refetchQueries } from "@/services/queryClient";
import { useCallStore } from "@/stores/call.store";
import { useConnectivityStore } from "@/stores/connectivity.store";
import { fakePlayer } from "@/testing/fakeExpoAudio";
import { fakeServer } from "@/testing/fakeServer";
import { pressButton, renderScreen } from "@/testing/renderScreen";

import { VoicemailPage } from "./VoicemailPage";

jest.mock("expo-keep-awake", () => ({ useKeepAwake: jest.fn() }));

const VOICEMAIL = { id: "message-id", durationSec: 20, waveform: [10, 100], heard: false };
const CALL: MissedCall = {
  id: "call-id",
  caller: { id: "juniper-id", alias: "juniper", publicInterests: ["books", "baking"] },
  connectionId: "connection-id",
  startedAt: "2027-01-08T16:42:00Z",
  voicemail: VOICEMAIL,
};

function PageWithCleanup() {
  useVoicemailDownloadCleanup();
  return <VoicemailPage />;
}

function renderPage(calls: MissedCall[]) {
  fakeServer.replyWithPage("GET /missed-calls", calls);
  fakeServer.reply("GET /me/availability", { callMode: "anytime", slots: [] });
  fakeServer.reply("POST /voicemails/message-id/heard");
  renderScreen(PageWithCleanup);
}

async function playMessage() {
  await pressButton("Play message from juniper");
  await screen.findByRole("button", { name: "Pause message from juniper" });
}

async function renderOffline() {
  renderPage([CALL]);
  await screen.findByText("juniper");
  act(() => useConnectivityStore.setState({ hasNetwork: false }));
}

afterEach(() => useCallStore.setState({ call: null }));

test("an empty list says so", async () => {
  renderPage([]);

  expect(await screen.findByText("No messages")).toBeOnTheScreen();
});

test("a call without a message is listed as missed", async () => {
  renderPage([{ ...CALL, voicemail: null }]);

  expect(await screen.findByText(/^Missed call/)).toBeOnTheScreen();
});

test("playing an unheard message marks it heard", async () => {
  renderPage([CALL]);

  await playMessage();

  await waitFor(() =>
    expect(fakeServer.listRequests("POST /voicemails/message-id/heard")).toHaveLength(1),
  );
});

test("the screen is kept awake while a message plays", async () => {
  renderPage([CALL]);

  await playMessage();

  expect(useKeepAwake).toHaveBeenCalled();
});

test("a downloaded message plays offline", async () => {
  jest.mocked(getAdapters().files.findDownload).mockResolvedValue("file:///saved.m4a");
  await renderOffline();

  await playMessage();

  expect(fakePlayer.replace).toHaveBeenCalledWith({ uri: "file:///saved.m4a" });
});

test("offline, a message that was never downloaded says why it cannot play", async () => {
  await renderOffline();

  await pressButton("Play message from juniper");

  expect(await screen.findByText(/isn’t on your phone yet/)).toBeOnTheScreen();
});

test("a failed download is reported and leaves the message unheard", async () => {
  jest.mocked(getAdapters().files.download).mockRejectedValue(new Error("status=500"));
  renderPage([CALL]);

  await pressButton("Play message from juniper");

  expect(await screen.findByText(/wouldn’t play/)).toBeOnTheScreen();
  expect(fakeServer.listRequests("POST /voicemails/message-id/heard")).toEqual([]);
});

test("a message does not play during a call", async () => {
  renderPage([CALL]);
  await screen.findByText("juniper");
  useCallStore.setState({
    call: {
      id: "live-id",
      connectionId: "other-connection-id",
      peer: { id: "otto-id", alias: "otto" },
      isIncoming: true,
      status: "active",
    },
  });

  await pressButton("Play message from juniper");

  expect(await screen.findByText("You can listen once your call has ended.")).toBeOnTheScreen();
  expect(fakePlayer.play).not.toHaveBeenCalled();
});

test("a heard message can be called back without playing it", async () => {
  renderPage([{ ...CALL, voicemail: { ...VOICEMAIL, heard: true } }]);
  await pressButton("More options, juniper");

  await pressButton("Call back");

  await waitFor(() => expect(useCallStore.getState().call?.connectionId).toBe("connection-id"));
});

test("a caller who is no longer a connection cannot be called back", async () => {
  renderPage([{ ...CALL, connectionId: null }]);

  await screen.findByText("juniper");

  expect(screen.queryByRole("button", { name: /^Call back/ })).toBeNull();
});

test("a message is deleted after confirmation", async () => {
  fakeServer.reply("DELETE /missed-calls/call-id");
  renderPage([CALL]);
  await pressButton("Delete message from juniper");

  await pressButton("Delete");

  expect(fakeServer.listRequests("DELETE /missed-calls/call-id")).toHaveLength(1);
});

test("the download of a message that leaves the list is removed", async () => {
  renderPage([CALL]);
  await playMessage();

  fakeServer.replyWithPage("GET /missed-calls", []);
  refetchQueries();

  await waitFor(() =>
    expect(getAdapters().files.removeDownload).toHaveBeenCalledWith("voicemail-message-id.m4a"),
  );
});
