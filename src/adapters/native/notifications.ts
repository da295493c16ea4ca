import notifee, {
  AlarmType,
  AndroidImportance,
  AndroidNotificationSetting,
  AuthorizationStatus,
  type Event,
  EventType,
  type Notification,
  type NotificationSettings,
  TriggerType,
} from "@notifee/react-native";
import { t } from "i18next";

import type {
  LocalNotification,
  NotificationAdapter,
  NotificationData,
  NotificationPermission,
} from "../notifications";

let pressListener: ((data: NotificationData) => void) | undefined;
let unreportedPress: NotificationData | undefined;

function reportPress(notification: Notification | undefined): void {
  const { target, targetId } = notification?.data ?? {};
  if (typeof target !== "string") return;
  const data = { target, targetId: typeof targetId === "string" ? targetId : null };
  if (pressListener) pressListener(data);
  else unreportedPress = data;
}

async function handleEvent({ type, detail }: Event): Promise<void> {
  if (type === EventType.PRESS) reportPress(detail.notification);
}

/** Call once from the entry point: Notifee needs its background handler before React mounts. */
export function registerNotificationHandlers(): void {
  notifee.onBackgroundEvent(handleEvent);
  notifee.onForegroundEvent(handleEvent);
}

function convertPermission({ authorizationStatus }: NotificationSettings): NotificationPermission {
  if (authorizationStatus === AuthorizationStatus.NOT_DETERMINED) return "undetermined";
  return authorizationStatus === AuthorizationStatus.DENIED ? "denied" : "granted";
}

async function buildNotification({
  id,
  title,
  body,
  channel,
  data,
}: LocalNotification): Promise<Notification> {
  const channelId = await notifee.createChannel({
    id: channel,
    name: t(`common.notificationChannels.${channel}`),
    importance: AndroidImportance.HIGH,
    sound: "default",
  });
  return {
    id,
    title,
    body,
    data: { target: data.target, ...(data.targetId && { targetId: data.targetId }) },
    android: { channelId, pressAction: { id: "default" } },
    ios: { sound: "default" },
  };
}

export const notifications: NotificationAdapter = {
  getPermission: async () => convertPermission(await notifee.getNotificationSettings()),
  requestPermission: async () => convertPermission(await notifee.requestPermission()),
  async show(notification) {
    await notifee.displayNotification(await buildNotification(notification));
  },
  async schedule(notification, time) {
    const { android } = await notifee.getNotificationSettings();
    const alarmType =
      android.alarm === AndroidNotificationSetting.ENABLED
        ? AlarmType.SET_EXACT_AND_ALLOW_WHILE_IDLE
        : AlarmType.SET_AND_ALLOW_WHILE_IDLE;
    await notifee.createTriggerNotification(await buildNotification(notification), {
      type: TriggerType.TIMESTAMP,
      timestamp: time.getTime(),
      alarmManager: { type: alarmType },
    });
  },
  listScheduledIds: () => notifee.getTriggerNotificationIds(),
  cancel: (id) => notifee.cancelNotification(id),
  cancelAll: () => notifee.cancelAllNotifications(),
  addPressListener(listener) {
    pressListener = listener;
    if (unreportedPress) listener(unreportedPress);
    unreportedPress = undefined;
    return () => {
      pressListener = undefined;
    };
  },
};
