import { Vibration } from "react-native";

import { startRinging } from "./ringtone";

const mockPlayer = {
  loop: false,
  play: jest.fn(),
  pause: jest.fn(),
  remove: jest.fn(),
  release: jest.fn(),
};

jest.mock("expo-audio", () => ({ createAudioPlayer: () => mockPlayer }));

test("the ringtone and the vibration loop", () => {
  startRinging();

  expect(mockPlayer.loop).toBe(true);
  expect(mockPlayer.play).toHaveBeenCalled();
  expect(Vibration.vibrate).toHaveBeenCalledWith(expect.any(Array), true);
});

test("stopping releases the player and ends the vibration", () => {
  const stopRinging = startRinging();

  stopRinging();

  expect(mockPlayer.remove).toHaveBeenCalled();
  expect(mockPlayer.release).toHaveBeenCalled();
  expect(Vibration.cancel).toHaveBeenCalled();
});

test("the phone still vibrates when the system refuses playback", () => {
  mockPlayer.play.mockImplementationOnce(() => {
    throw new Error("session activation failed");
  });

  startRinging();

  expect(Vibration.vibrate).toHaveBeenCalled();
});
