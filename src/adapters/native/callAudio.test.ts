import { DeviceEventEmitter, Platform } from "react-native";
import {
  AudioBufferQueueSourceNode,
  AudioManager,
  AudioRecorder,
  RecordingNotificationManager,
} from "react-native-audio-api";
import InCallManager from "react-native-incall-manager";

import { createTone } from "@/testing/generatedAudio";
import { getFirstCall } from "@/testing/mockCalls";

import type { CallAudioSession } from "../callAudio";
import { callAudio } from "./callAudio";

// The library's mock has the audio graph and the recorder, but few of the managers' methods.
jest.mock("react-native-audio-api", () => ({
  ...jest.requireActual("react-native-audio-api/mock"),
  AudioManager: {
    disableSessionManagement: jest.fn(),
    getDevicesInfo: async () => ({ availableOutputs: [] }),
    observeAudioInterruptions: jest.fn(),
    addSystemEventListener: jest.fn(() => ({ remove: jest.fn() })),
    checkRecordingPermissions: jest.fn(async () => "Undetermined"),
    requestRecordingPermissions: jest.fn(async () => "Denied"),
  },
  RecordingNotificationManager: {
    show: jest.fn(async () => {}),
    hide: jest.fn(),
    addEventListener: jest.fn(() => ({ remove: jest.fn() })),
  },
}));
jest.mock("react-native-incall-manager", () => ({
  start: jest.fn(),
  stop: jest.fn(),
  getIsWiredHeadsetPluggedIn: jest.fn(),
  setForceSpeakerphoneOn: jest.fn(),
}));

const AUDIOFOCUS_LOSS = -1;
const AUDIOFOCUS_LOSS_TRANSIENT = -2;

const listeners = {
  onCapture: jest.fn(),
  onInterruption: jest.fn(),
  onMuteChange: jest.fn(),
  onError: jest.fn(),
};
let session: CallAudioSession | undefined;

function beginInterruption() {
  if (Platform.OS === "android") {
    DeviceEventEmitter.emit("onAudioFocusChange", { eventCode: AUDIOFOCUS_LOSS_TRANSIENT });
  } else {
    const [, listener] = getFirstCall(jest.mocked(AudioManager.addSystemEventListener));
    listener({ type: "began", shouldResume: false });
  }
}

afterEach(async () => {
  await session?.close();
  session = undefined;
});

test("a refused permission is reported", async () => {
  expect(await callAudio.requestMicrophonePermission()).toBe(false);
});

test("a granted permission is not requested again", async () => {
  jest.mocked(AudioManager.checkRecordingPermissions).mockResolvedValueOnce("Granted");

  await callAudio.requestMicrophonePermission();

  expect(AudioManager.requestRecordingPermissions).not.toHaveBeenCalled();
});

test("only the frames that the recorder filled are captured", async () => {
  const onAudioReady = jest.spyOn(AudioRecorder.prototype, "onAudioReady");
  session = await callAudio.openSession(listeners);

  const [, deliver] = getFirstCall(onAudioReady);
  // The event's AudioBuffer wraps a native object, so this has only the method that is read.
  deliver({ buffer: { getChannelData: () => createTone() }, numFrames: 100 } as never);

  expect(listeners.onCapture).toHaveBeenCalledWith(createTone(0.5, 100));
});

test("silence delays the first chunk, and the next follows with no gap", async () => {
  const enqueueBuffer = jest.spyOn(AudioBufferQueueSourceNode.prototype, "enqueueBuffer");
  session = await callAudio.openSession(listeners);

  session.playChunk(createTone(), 0.06);
  session.playChunk(createTone(), 0.1);

  expect(enqueueBuffer.mock.calls.map(([buffer]) => buffer.length)).toEqual([960, 640, 640]);
});

test("switching the speaker off restores the default route, which may be a headset", async () => {
  session = await callAudio.openSession(listeners);

  session.setSpeakerOn(false);

  expect(InCallManager.setForceSpeakerphoneOn).toHaveBeenCalledWith(null);
});

test("only Android starts the foreground service", async () => {
  session = await callAudio.openSession(listeners);

  expect(RecordingNotificationManager.show).toHaveBeenCalledTimes(
    Number(Platform.OS === "android"),
  );
});

test("an interruption pauses the recorder", async () => {
  const pause = jest.spyOn(AudioRecorder.prototype, "pause");
  session = await callAudio.openSession(listeners);

  beginInterruption();

  expect(pause).toHaveBeenCalled();
  expect(listeners.onInterruption).toHaveBeenCalledWith(true);
});

test("a recorder that cannot start releases the audio session", async () => {
  jest
    .spyOn(AudioRecorder.prototype, "start")
    .mockResolvedValueOnce({ status: "error", message: "busy" });

  await expect(callAudio.openSession(listeners)).rejects.toThrow("busy");

  expect(InCallManager.stop).toHaveBeenCalled();
});

if (Platform.OS === "android") {
  test("the notification's pause action mutes the call and keeps the recorder running", async () => {
    const resume = jest.spyOn(AudioRecorder.prototype, "resume");
    session = await callAudio.openSession(listeners);

    const [, onPause] = getFirstCall(jest.mocked(RecordingNotificationManager.addEventListener));
    onPause({});

    expect(listeners.onMuteChange).toHaveBeenCalledWith(true);
    expect(resume).toHaveBeenCalled();
  });

  test("the notification shows that the call is muted", async () => {
    session = await callAudio.openSession(listeners);

    session.showMuted(true);

    expect(RecordingNotificationManager.show).toHaveBeenLastCalledWith(
      expect.objectContaining({ paused: true }),
    );
  });

  test("a permanent loss of the audio focus ends an interruption", async () => {
    session = await callAudio.openSession(listeners);
    beginInterruption();

    DeviceEventEmitter.emit("onAudioFocusChange", { eventCode: AUDIOFOCUS_LOSS });

    expect(listeners.onInterruption).toHaveBeenLastCalledWith(false);
  });
}
