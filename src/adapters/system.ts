import type { Coordinates } from "./location";

/** Hands the member over to another app or to the system's settings. */
export interface SystemAdapter {
  openDialer: (phoneNumber: string) => Promise<void>;
  openSmsComposer: (phoneNumber: string, body: string) => Promise<void>;
  openDirections: (address: string, pin: Coordinates | null) => Promise<void>;
  openUrl: (url: string) => Promise<void>;
  openAppSettings: () => Promise<void>;
  /** Android only: iOS has no public link to Focus. */
  openDoNotDisturbSettings: () => Promise<void>;
  shareText: (text: string) => Promise<void>;
}
