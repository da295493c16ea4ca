/** How long a notification on the "ringing" channel rings if nobody answers. */
export const RING_TIMEOUT_MS = 45_000;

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
  /** Time-sensitive on iOS, which lets it through a Focus that allows such notifications. */
  isUrgent?: boolean;
}

export type NotificationPermission = "undetermined" | "granted" | "denied";

export interface NotificationAdapter {
  getPermission: () => Promise<NotificationPermission>;
  requestPermission: () => Promise<NotificationPermission>;
  show: (notification: LocalNotification) => Promise<void>;
  /** `time` must be in the future by the device's clock. */
  schedule: (notification: LocalNotification, time: Date) => Promise<void>;
  /** False while Android withholds exact alarms, in which case `schedule` can be minutes late. */
  canScheduleExactly: () => Promise<boolean>;
  openAlarmSettings: () => Promise<void>;
  listScheduledIds: () => Promise<string[]>;
  cancel: (id: string) => Promise<void>;
  cancelAll: () => Promise<void>;
  /** Rings and vibrates without a notification, for an open app. Returns the function that stops. */
  startRinging: () => () => void;
  /**
   * Every listener gets every press. The press that launched the app goes to the listeners that
   * subscribe in the same tick as the first one. Returns the function that unsubscribes.
   */
  addPressListener: (listener: (data: NotificationData) => void) => () => void;
}
