import * as Location from "expo-location";

import type { LocationAdapter, LocationPermission } from "../location";

function convertPermission(response: Location.LocationPermissionResponse): LocationPermission {
  if (!response.granted) return response.canAskAgain ? "undetermined" : "blocked";
  const isApproximate =
    response.android?.accuracy === "coarse" || response.ios?.accuracy === "reduced";
  return isApproximate ? "approximate" : "precise";
}

export const location: LocationAdapter = {
  getPermission: async () => convertPermission(await Location.getForegroundPermissionsAsync()),
  requestPermission: async () =>
    convertPermission(await Location.requestForegroundPermissionsAsync()),
  async getPosition() {
    const { coords } = await Location.getCurrentPositionAsync({
      accuracy: Location.Accuracy.Balanced,
      // Closing Android's dialog returns the app to the foreground, which reads the position again.
      mayShowUserSettingsDialog: false,
    });
    return { lat: coords.latitude, lng: coords.longitude };
  },
};
