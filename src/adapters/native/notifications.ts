import notifee, {
  AlarmType,
  AndroidCategory,
  AndroidImportance,
  AndroidNotificationSetting,
  AndroidVisibility,
  AuthorizationStatus,
  type Event,
  EventType,
  type Notification,
  type NotificationSettings,
  TriggerType,
} from "@notifee/react-native";
import { t } from "i18next";
import { Platform } from "react-native";

import { ANDROID_RINGTONE, ANDROID_SMALL_ICON, IOS_RINGTONE } from "./notificationResources";
import { startRinging } from "./ringtone";
import { getAdapters } from "../adapters";
import {
  type LocalNotification,
  type NotificationAdapter,
  type NotificationData,
  type NotificationPermission,
  RING_TIMEOUT_MS,
} from "../notifications";

const pressListeners = new Set<(data: NotificationData) => void>();
let unreportedPress: NotificationData | undefined;

function flushUnreportedPress(): void {
  const data = unreportedPress;
  if (!data || pressListeners.size === 0) return;
  unreportedPress = undefined;
  pressListeners.forEach((listener) => listener(data));
}

function reportPress(notification: Notification | undefined): void {
  const { target, targetId } = notification?.data ?? {};
  if (typeof target !== "string") return;
  unreportedPress = { target, targetId: typeof targetId === "string" ? targetId : null };
  flushUnreportedPress();
}

async function handleEvent({ type, detail }: Event): Promise<void> {
  if (type === EventType.PRESS) reportPress(detail.notification);
}

/** Call once from the entry point: Notifee needs its background handler before React mounts. */
export function registerNotificationHandlers(): void {
  notifee.onBackgroundEvent(handleEvent);
  notifee.onForegroundEvent(handleEvent);
  // iOS reports the press that launched the app as a foreground event.
  if (Platform.OS === "android") {
    notifee
      .getInitialNotification()
      .then((initial) => reportPress(initial?.notification))
      .catch(getAdapters().crashReporter.recordError);
  }
}

function convertPermission({ authorizationStatus }: NotificationSettings): NotificationPermission {
  if (authorizationStatus === AuthorizationStatus.NOT_DETERMINED) return "undetermined";
  return authorizationStatus === AuthorizationStatus.DENIED ? "denied" : "granted";
}

function createChannel(channel: LocalNotification["channel"]): Promise<string> {
  return notifee.createChannel({
    id: channel,
    name: t(`common.notificationChannels.${channel}`),
    importance: AndroidImportance.HIGH,
    sound: "default",
    // Notifee takes an even number of positive durations, starting with a pause.
    ...(channel === "ringing" && {
      sound: ANDROID_RINGTONE,
      vibrationPattern: [300, 900, 900, 900],
    }),
  });
}

async function buildNotification({
  id,
  title,
  body,
  channel,
  data,
  isUrgent,
}: LocalNotification): Promise<Notification> {
  const isRinging = channel === "ringing";
  return {
    id,
    title,
    body,
    data: { target: data.target, ...(data.targetId && { targetId: data.targetId }) },
    android: {
      channelId: await createChannel(channel),
      smallIcon: ANDROID_SMALL_ICON,
      pressAction: { id: "default" },
      ...(isRinging && {
        category: AndroidCategory.CALL,
        visibility: AndroidVisibility.PUBLIC,
        lightUpScreen: true,
        loopSound: true,
        timeoutAfter: RING_TIMEOUT_MS,
      }),
    },
    ios: {
      sound: isRinging ? IOS_RINGTONE : "default",
      interruptionLevel: isRinging || isUrgent ? "timeSensitive" : "active",
    },
  };
}

async function canScheduleExactly(): Promise<boolean> {
  const { android } = await notifee.getNotificationSettings();
  return android.alarm !== AndroidNotificationSetting.DISABLED;
}

export const notifications: NotificationAdapter = {
  getPermission: async () => convertPermission(await notifee.getNotificationSettings()),
  requestPermission: async () => convertPermission(await notifee.requestPermission()),
  async show(notification) {
    await notifee.displayNotification(await buildNotification(notification));
  },
  async schedule(notification, time) {
    const alarmType = (await canScheduleExactly())
      ? AlarmType.SET_EXACT_AND_ALLOW_WHILE_IDLE
      : AlarmType.SET_AND_ALLOW_WHILE_IDLE;
    await notifee.createTriggerNotification(await buildNotification(notification), {
      type: TriggerType.TIMESTAMP,
      timestamp: time.getTime(),
      alarmManager: { type: alarmType },
    });
  },
  canScheduleExactly,
  openAlarmSettings: () => notifee.openAlarmPermissionSettings(),
  listScheduledIds: () => notifee.getTriggerNotificationIds(),
  cancel: (id) => notifee.cancelNotification(id),
  cancelAll: () => notifee.cancelAllNotifications(),
  startRinging,
  addPressListener(listener) {
    pressListeners.add(listener);
    // Deferred, so that every component that mounts in this commit has subscribed.
    if (unreportedPress) setTimeout(flushUnreportedPress, 0);
    return () => void pressListeners.delete(listener);
  },
};
