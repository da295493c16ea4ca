import { act, screen, waitFor } from "@testing-library/react-native";
import { AppState } from "react-native";

import { getAdapters } from "@/adapters/adapters";
import { placeCall } from "@/services/calls/actions";
import { subscribeToCalls } from "@/services/calls/events";
import { ApiError } from "@/services/errors";
import type { ServerEvents } from "@/services/generated/api";
import { getSocket, sendEvent, subscribeToEvent } from "@/services/socket";
import { useCallStore } from "@/stores/call.store";
import { useConnectivityStore } from "@/stores/connectivity.store";
import { useMuteStore } from "@/stores/mute.store";
import { fakeCallAudioSession } from "@/testing/fakeCallAudio";
import { createTone } from "@/testing/generatedAudio";
import { getFirstCall } from "@/testing/mockCalls";
import { pressButton, pressControl, renderScreen } from "@/testing/renderScreen";

import { CallScreen } from "./CallScreen";

jest.mock("@/services/socket", () => {
  const socket = { connected: true, emit: jest.fn(), io: { engine: { writeBuffer: [] } } };
  return {
    getSocket: () => socket,
    sendEvent: jest.fn(async () => {}),
    subscribeToEvent: jest.fn(() => () => {}),
  };
});

const CALL = { callId: "call-id", connectionId: "connection-id" };
const JUNIPER = { id: "juniper-id", alias: "juniper" };
let unsubscribe: () => void;

function receiveEvent<Name extends keyof ServerEvents>(name: Name, payload: ServerEvents[Name]) {
  const subscription = jest.mocked(subscribeToEvent).mock.calls.find(([key]) => key === name);
  act(() => subscription?.[1](payload));
}

function receiveRing() {
  receiveEvent("call:ring", { ...CALL, callerId: "juniper-id", callerAlias: "juniper" });
}

async function answerCall() {
  receiveRing();
  await pressButton("Answer");
  await waitFor(() => expect(sendEvent).toHaveBeenCalledWith("call:accept", { callId: "call-id" }));
  receiveEvent("call:accept", CALL);
}

async function dialCall() {
  await act(() => placeCall("connection-id", JUNIPER));
  return useCallStore.getState().call?.id ?? "";
}

function getAudioListeners() {
  const [listeners] = getFirstCall(jest.mocked(getAdapters().callAudio.openSession));
  return listeners;
}

function captureSpeech() {
  getAudioListeners().onCapture(createTone());
}

function setSocketConnected(isSocketConnected: boolean) {
  return act(async () => useConnectivityStore.setState({ isSocketConnected }));
}

let onNavigate: jest.Mock;

beforeEach(() => {
  AppState.currentState = "active";
  unsubscribe = subscribeToCalls();
  ({ onNavigate } = renderScreen(CallScreen));
});

afterEach(() => act(async () => unsubscribe()));

test("an incoming call rings until it is declined", async () => {
  receiveRing();
  expect(getAdapters().callAudio.startRingtone).toHaveBeenCalled();

  await pressButton("Decline");

  expect(getAdapters().callAudio.stopRingtone).toHaveBeenCalled();
  expect(sendEvent).toHaveBeenCalledWith("call:decline", { callId: "call-id", isAutomatic: false });
});

test("in the background a call rings as a notification, and not twice", () => {
  const { callAudio, notifications } = getAdapters();
  AppState.currentState = "background";

  receiveRing();

  expect(notifications.show).toHaveBeenCalledWith(expect.objectContaining({ channel: "ringing" }));
  expect(callAudio.startRingtone).not.toHaveBeenCalled();
});

test("phone-away mode sends a call to voicemail without ringing", () => {
  useMuteStore.setState({ mutedUntil: Date.now() + 60_000 });

  receiveRing();

  expect(getAdapters().callAudio.startRingtone).not.toHaveBeenCalled();
  expect(sendEvent).toHaveBeenCalledWith("call:decline", { callId: "call-id", isAutomatic: true });
});

test("an answered call sends the microphone's audio", async () => {
  await answerCall();

  captureSpeech();

  expect(getSocket().emit).toHaveBeenCalledWith("call:audio", expect.anything());
});

test("a muted call sends nothing", async () => {
  await answerCall();

  await pressControl("switch", "Mute");
  captureSpeech();

  expect(getSocket().emit).not.toHaveBeenCalled();
});

test("nothing is sent before the call is answered", async () => {
  await dialCall();

  captureSpeech();

  expect(getSocket().emit).not.toHaveBeenCalled();
});

test("audio is dropped while the socket is down, instead of being queued", async () => {
  await answerCall();
  jest.replaceProperty(getSocket(), "connected", false);

  captureSpeech();

  expect(getSocket().emit).not.toHaveBeenCalled();
});

test("audio is dropped while the socket's write buffer is full", async () => {
  await answerCall();
  jest.replaceProperty(getSocket().io.engine, "writeBuffer", Array(5).fill({ type: "message" }));

  captureSpeech();

  expect(getSocket().emit).not.toHaveBeenCalled();
});

test("hanging up while the microphone opens closes it and rings nobody", async () => {
  let finishOpening = () => {};
  jest
    .mocked(getAdapters().callAudio.openSession)
    .mockReturnValue(
      new Promise((resolve) => (finishOpening = () => resolve(fakeCallAudioSession))),
    );
  await act(async () => void placeCall("connection-id", JUNIPER));

  await pressButton("Hang up");
  await act(async () => finishOpening());

  expect(fakeCallAudioSession.close).toHaveBeenCalled();
  expect(sendEvent).not.toHaveBeenCalledWith("call:ring", expect.anything());
});

test("muting from outside the app turns the mute switch on", async () => {
  await answerCall();

  act(() => getAudioListeners().onMuteChange(true));

  expect(screen.getByRole("switch", { name: "Mute" })).toBeChecked();
});

test("the speaker switch changes the route", async () => {
  await answerCall();

  await pressControl("switch", "Speaker");

  expect(fakeCallAudioSession.setSpeakerOn).toHaveBeenCalledWith(true);
});

test("the microphone closes when the other side hangs up", async () => {
  await answerCall();

  receiveEvent("call:end", CALL);

  expect(screen.getByText("Call ended")).toBeOnTheScreen();
  await waitFor(() => expect(fakeCallAudioSession.close).toHaveBeenCalled());
});

test("a missed call offers to leave a message", async () => {
  const callId = await dialCall();

  receiveEvent("call:missed", { callId });
  await pressButton("Leave message");

  expect(onNavigate).toHaveBeenCalledWith({
    name: "LeaveMessage",
    params: { callId, connectionId: "connection-id", peer: JUNIPER },
  });
});

test("a crossing call continues under the other member's call id", async () => {
  await dialCall();

  receiveEvent("call:accept", CALL);
  await pressButton("Hang up");

  expect(sendEvent).toHaveBeenCalledWith("call:end", { callId: "call-id" });
});

test("a refused microphone rings nobody and leads to the settings", async () => {
  jest.mocked(getAdapters().callAudio.requestMicrophonePermission).mockResolvedValue(false);

  await dialCall();
  await pressButton("Open settings");

  expect(sendEvent).not.toHaveBeenCalledWith("call:ring", expect.anything());
  expect(getAdapters().system.openAppSettings).toHaveBeenCalled();
});

test("the attempt limit is explained", async () => {
  jest.mocked(sendEvent).mockRejectedValueOnce(new ApiError("call_attempt_limit"));

  await dialCall();

  expect(screen.getByText(/six calls to them/)).toBeOnTheScreen();
});

test("a reconnect resumes the call", async () => {
  await answerCall();
  await setSocketConnected(false);
  expect(screen.getByText("Reconnecting…")).toBeOnTheScreen();

  await setSocketConnected(true);

  expect(sendEvent).toHaveBeenLastCalledWith("call:sync", { callId: "call-id" });
});

test("a drop of 15 seconds ends the call", async () => {
  await answerCall();
  await setSocketConnected(false);

  act(() => jest.advanceTimersByTime(15_000));

  expect(screen.getByText("Call ended")).toBeOnTheScreen();
});
