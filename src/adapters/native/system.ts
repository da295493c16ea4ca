import { ActivityAction, startActivityAsync } from "expo-intent-launcher";
import * as Linking from "expo-linking";
import { Platform, Share } from "react-native";

import type { SystemAdapter } from "../system";

async function openUrl(url: string): Promise<void> {
  await Linking.openURL(url);
}

export const system: SystemAdapter = {
  openUrl,
  openDialer: (phoneNumber) => openUrl(`tel:${phoneNumber}`),
  openSmsComposer(phoneNumber, body) {
    const separator = Platform.OS === "ios" ? "&" : "?";
    return openUrl(`sms:${phoneNumber}${separator}body=${encodeURIComponent(body)}`);
  },
  openDirections(address, pin) {
    const destination = encodeURIComponent(pin ? `${pin.lat},${pin.lng}` : address);
    return openUrl(
      Platform.OS === "ios" ? `maps://?daddr=${destination}` : `geo:0,0?q=${destination}`,
    );
  },
  openAppSettings: () => Linking.openSettings(),
  async openDoNotDisturbSettings() {
    await startActivityAsync(ActivityAction.ZEN_MODE_SETTINGS);
  },
  async shareText(text) {
    await Share.share({ message: text });
  },
};
