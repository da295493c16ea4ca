export interface NotificationData {
  target: string;
  targetId?: string | null;
}

export interface LocalNotification {
  /** Showing or scheduling the same id again replaces the earlier notification. */
  id: string;
  title: string;
  body: string;
  channel: "updates" | "reminders" | "ringing";
  data: NotificationData;
}

export type NotificationPermission = "undetermined" | "granted" | "denied";

export interface NotificationAdapter {
  getPermission: () => Promise<NotificationPermission>;
  requestPermission: () => Promise<NotificationPermission>;
  show: (notification: LocalNotification) => Promise<void>;
  /** `time` must be in the future by the device's clock. */
  schedule: (notification: LocalNotification, time: Date) => Promise<void>;
  listScheduledIds: () => Promise<string[]>;
  cancel: (id: string) => Promise<void>;
  cancelAll: () => Promise<void>;
  /** Also reports the press that launched the app. Returns the function that unsubscribes. */
  addPressListener: (listener: (data: NotificationData) => void) => () => void;
}
