import type { CallAudioAdapter, CallAudioSession } from "@/adapters/callAudio";

export const fakeCallAudioSession = {
  getCurrentTime: () => 0,
  playChunk: jest.fn(),
  setSpeakerOn: jest.fn(),
  showMuted: jest.fn(),
  close: jest.fn(async () => {}),
} satisfies CallAudioSession;

export function createFakeCallAudio(): CallAudioAdapter {
  return {
    hasMicrophonePermission: jest.fn().mockResolvedValue(true),
    requestMicrophonePermission: jest.fn().mockResolvedValue(true),
    startRingtone: jest.fn(),
    stopRingtone: jest.fn(),
    openSession: jest.fn().mockResolvedValue(fakeCallAudioSession),
  };
}
