import { StackActions } from "@react-navigation/native";
import { act, screen } from "@testing-library/react-native";
import { useKeepAwake } from "expo-keep-awake";

import { getAdapters } from "@/adapters/adapters";
import { METERING_INTERVAL_MS } from "@/hooks/voicemail/useVoicemailRecorder";
import { navigationRef } from "@/navigation/stack";
import { useConnectivityStore } from "@/stores/connectivity.store";
import { createConnection } from "@/testing/connections";
import { fakeExpoAudio, fakePlayer, fakeRecorder } from "@/testing/fakeExpoAudio";
import { fakeServer } from "@/testing/fakeServer";
import { pressButton, renderScreen } from "@/testing/renderScreen";

import { LeaveMessageScreen } from "./LeaveMessageScreen";

jest.mock("expo-keep-awake", () => ({ useKeepAwake: jest.fn() }));

function renderRecorder() {
  fakeServer.reply("GET /connections/pair", createConnection());
  const peer = { id: "juniper-id", alias: "juniper" };
  renderScreen(LeaveMessageScreen, { callId: "call-id", connectionId: "pair", peer });
}

function advanceMeter() {
  return act(() => jest.advanceTimersByTimeAsync(METERING_INTERVAL_MS));
}

async function startRecording(durationMillis: number) {
  fakeRecorder.getStatus.mockReturnValue({ durationMillis, metering: -20 });
  renderRecorder();
  await pressButton("Start recording");
  await advanceMeter();
}

async function recordMessage() {
  await startRecording(20_000);
  await pressButton("Stop recording");
  await screen.findByText("Have a listen");
}

test("the screen is kept awake while recording", async () => {
  await startRecording(20_000);

  expect(useKeepAwake).toHaveBeenCalled();
});

test("the screen may lock before the recording starts", async () => {
  renderRecorder();

  await screen.findByRole("button", { name: "Start recording" });

  expect(useKeepAwake).not.toHaveBeenCalled();
});

test("blocking the callee removes the recorder", async () => {
  fakeServer.reply("POST /blocks");
  renderRecorder();
  await pressButton("More options, juniper");
  await pressButton("Block juniper");
  fakeServer.refuse("GET /connections/pair", { code: "not_found" });

  await pressButton("Block");

  expect(await screen.findByText("No longer available")).toBeOnTheScreen();
});

test("a recording can be played before it is sent", async () => {
  await recordMessage();

  await pressButton("Play your message");

  expect(fakePlayer.replace).toHaveBeenCalledWith({ uri: fakeRecorder.uri });
  expect(await screen.findByRole("button", { name: "Pause your message" })).toBeOnTheScreen();
});

test("sending confirms that the message was left", async () => {
  fakeServer.reply("POST /voicemails");
  await recordMessage();

  await pressButton("Send message");

  expect(await screen.findByText("Message left for juniper")).toBeOnTheScreen();
});

test("recording stops by itself at 60 seconds", async () => {
  await startRecording(60_050);

  await advanceMeter();

  expect(await screen.findByText("Have a listen")).toBeOnTheScreen();
  expect(fakeRecorder.stop).toHaveBeenCalledTimes(1);
});

test("recording stops when another screen opens", async () => {
  await startRecording(20_000);

  act(() => navigationRef.dispatch(StackActions.push("Subject")));
  await advanceMeter();

  expect(fakeRecorder.stop).toHaveBeenCalledTimes(1);
});

test("a recording under a second is not offered for sending", async () => {
  await startRecording(300);

  await pressButton("Stop recording");

  expect(await screen.findByText(/say a little more/)).toBeOnTheScreen();
});

test("a failed upload is retried three times and keeps the recording", async () => {
  await recordMessage();

  await pressButton("Send message");

  expect(await screen.findByText(/^Couldn't upload/)).toBeOnTheScreen();
  expect(fakeServer.listRequests("POST /voicemails")).toHaveLength(4);
  expect(screen.getByRole("button", { name: "Play your message" })).toBeOnTheScreen();
});

test("a refused upload gives the reason and is not retried", async () => {
  fakeServer.refuse("POST /voicemails", { code: "voicemail_exists" });
  await recordMessage();

  await pressButton("Send message");

  expect(await screen.findByText(/already left a message/)).toBeOnTheScreen();
  expect(fakeServer.listRequests("POST /voicemails")).toHaveLength(1);
});

test("sending is disabled offline", async () => {
  await recordMessage();

  act(() => useConnectivityStore.setState({ hasNetwork: false }));

  expect(screen.getByRole("button", { name: "Send message" })).toBeDisabled();
});

test("a refused microphone leads to the system settings", async () => {
  fakeExpoAudio.requestRecordingPermissionsAsync.mockResolvedValueOnce({ granted: false });
  await startRecording(0);

  await pressButton("Open settings");

  expect(getAdapters().system.openAppSettings).toHaveBeenCalled();
  expect(fakeRecorder.record).not.toHaveBeenCalled();
});

test("the recording's file is deleted when the screen closes", async () => {
  await recordMessage();
  const { removeTemporaryFile } = getAdapters().files;
  expect(removeTemporaryFile).not.toHaveBeenCalled();

  screen.unmount();

  expect(removeTemporaryFile).toHaveBeenCalledWith(fakeRecorder.uri);
});
