import * as Location from "expo-location";

import { location } from "./location";

jest.mock("expo-location", () => ({
  Accuracy: {},
  getForegroundPermissionsAsync: jest.fn(),
  getCurrentPositionAsync: jest.fn(),
}));

test.each([
  [{ granted: false, canAskAgain: true }, "undetermined"],
  [{ granted: false, canAskAgain: false }, "blocked"],
  [{ granted: true, android: { accuracy: "coarse" } }, "approximate"],
  [{ granted: true, ios: { accuracy: "reduced" } }, "approximate"],
  [{ granted: true, ios: { accuracy: "full" } }, "precise"],
])("the permission %j is %s", async (response, expected) => {
  (Location.getForegroundPermissionsAsync as jest.Mock).mockResolvedValue(response);

  expect(await location.getPermission()).toBe(expected);
});

test("a position holds only the coordinates", async () => {
  (Location.getCurrentPositionAsync as jest.Mock).mockResolvedValue({
    coords: { latitude: 52.5, longitude: 13.4, speed: 3 },
  });

  expect(await location.getPosition()).toEqual({ lat: 52.5, lng: 13.4 });
});

test("reading the position opens no system dialog", async () => {
  (Location.getCurrentPositionAsync as jest.Mock).mockResolvedValue({ coords: {} });

  await location.getPosition();

  expect(Location.getCurrentPositionAsync).toHaveBeenCalledWith(
    expect.objectContaining({ mayShowUserSettingsDialog: false }),
  );
});
