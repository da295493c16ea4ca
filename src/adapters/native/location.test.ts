import { location } from "./location";

const mockGetPermissions = jest.fn();
const mockGetPosition = jest.fn();

jest.mock("expo-location", () => ({
  Accuracy: {},
  getForegroundPermissionsAsync: () => mockGetPermissions(),
  getCurrentPositionAsync: (options: object) => mockGetPosition(options),
}));

test.each([
  [{ granted: false, canAskAgain: true }, "undetermined"],
  [{ granted: false, canAskAgain: false }, "blocked"],
  [{ granted: true, android: { accuracy: "coarse" } }, "approximate"],
  [{ granted: true, ios: { accuracy: "reduced" } }, "approximate"],
  [{ granted: true, ios: { accuracy: "full" } }, "precise"],
])("the permission %j is %s", async (response, expected) => {
  mockGetPermissions.mockResolvedValue(response);

  expect(await location.getPermission()).toBe(expected);
});

test("a position holds only the coordinates", async () => {
  mockGetPosition.mockResolvedValue({
    coords: { latitude: 52.5, longitude: 13.4, speed: 3 },
  });

  expect(await location.getPosition()).toEqual({ lat: 52.5, lng: 13.4 });
});

test("reading the position opens no system dialog", async () => {
  mockGetPosition.mockResolvedValue({ coords: {} });

  await location.getPosition();

  expect(mockGetPosition).toHaveBeenCalledWith(
    expect.objectContaining({ mayShowUserSettingsDialog: false }),
  );
});
