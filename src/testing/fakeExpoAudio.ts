/** Replaces expo-audio, which ships no mock and throws on import without its native module. */
import { useSyncExternalStore } from "react";

type PlayerStatus = { playing: boolean; currentTime: number };

let status: PlayerStatus = { playing: false, currentTime: 0 };
const listeners = new Set<() => void>();

function setPlaying(playing: boolean): void {
  status = { ...status, playing };
  for (const listener of listeners) listener();
}

function subscribe(listener: () => void): () => void {
  listeners.add(listener);
  return () => listeners.delete(listener);
}

export const fakePlayer = {
  replace: jest.fn(),
  play: jest.fn(() => setPlaying(true)),
  pause: jest.fn(() => setPlaying(false)),
  addListener: () => ({ remove: () => (status = { playing: false, currentTime: 0 }) }),
};

export const fakeRecorder = {
  uri: "file:///recording.m4a",
  prepareToRecordAsync: jest.fn(),
  record: jest.fn(),
  stop: jest.fn(),
  getStatus: jest.fn(() => ({ durationMillis: 0, metering: -20 })),
};

export const fakeExpoAudio = {
  RecordingPresets: { HIGH_QUALITY: {} },
  requestRecordingPermissionsAsync: jest.fn(async () => ({ granted: true })),
  setAudioModeAsync: jest.fn(),
  useAudioPlayer: () => fakePlayer,
  useAudioPlayerStatus: () => useSyncExternalStore(subscribe, () => status),
  useAudioRecorder: () => fakeRecorder,
};
