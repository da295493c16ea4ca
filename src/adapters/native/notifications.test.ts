import notifee, {
  AlarmType,
  AndroidNotificationSetting,
  AuthorizationStatus,
  EventType,
} from "@notifee/react-native";
import { waitFor } from "@testing-library/react-native";
import { Platform } from "react-native";

import { notifications, registerNotificationHandlers } from "./notifications";
import type { LocalNotification } from "../notifications";

jest.mock("@notifee/react-native", () => jest.requireActual("@notifee/react-native/jest-mock"));
jest.mock("./ringtone", () => ({ startRinging: jest.fn() }));

const { default: validateNotification } = jest.requireActual(
  "@notifee/react-native/dist/validators/validateNotification",
);
const { default: validateChannel } = jest.requireActual(
  "@notifee/react-native/dist/validators/validateAndroidChannel",
);

const DATA = { target: "gathering", targetId: "soup" };
const UPDATE: LocalNotification = {
  id: "1",
  title: "Title",
  body: "Body",
  channel: "updates",
  data: DATA,
};
const RINGING: LocalNotification = { ...UPDATE, channel: "ringing" };

const notifeeMock = jest.mocked(notifee);
const unsubscribers: (() => void)[] = [];

function subscribeListener() {
  const listener = jest.fn();
  unsubscribers.push(notifications.addPressListener(listener));
  return listener;
}

function emitEvent(type: EventType) {
  const [handleEvent] = notifeeMock.onForegroundEvent.mock.calls[0] ?? [];
  handleEvent?.({ type, detail: { notification: { data: DATA } } });
}

async function mockSettingsOnce(overrides: object) {
  const settings = await notifee.getNotificationSettings();
  notifeeMock.getNotificationSettings.mockResolvedValueOnce({ ...settings, ...overrides });
}

beforeEach(() => {
  notifeeMock.getInitialNotification.mockResolvedValue(null);
  registerNotificationHandlers();
});

afterEach(() => unsubscribers.splice(0).forEach((unsubscribe) => unsubscribe()));

test.each([UPDATE, RINGING])(
  "Notifee's validators accept channel=$channel",
  async (notification) => {
    await notifications.show(notification);

    expect(() => validateChannel(notifeeMock.createChannel.mock.calls[0]?.[0])).not.toThrow();
    expect(() =>
      validateNotification(notifeeMock.displayNotification.mock.calls[0]?.[0]),
    ).not.toThrow();
  },
);

test("the ringing channel plays the bundled ringtone", async () => {
  await notifications.show(RINGING);

  expect(notifee.createChannel).toHaveBeenCalledWith(
    expect.objectContaining({ sound: "ringtone" }),
  );
  expect(notifeeMock.displayNotification.mock.calls[0]?.[0]).toMatchObject({
    android: { loopSound: true },
    ios: { sound: "ringtone.wav" },
  });
});

test.each([
  [true, "timeSensitive"],
  [false, "active"],
])("isUrgent=%s gives interruptionLevel=%s", async (isUrgent, interruptionLevel) => {
  await notifications.show({ ...UPDATE, isUrgent });

  expect(notifeeMock.displayNotification.mock.calls[0]?.[0].ios).toEqual({
    sound: "default",
    interruptionLevel,
  });
});

test.each([
  ["allowed", AndroidNotificationSetting.ENABLED, AlarmType.SET_EXACT_AND_ALLOW_WHILE_IDLE],
  ["withheld", AndroidNotificationSetting.DISABLED, AlarmType.SET_AND_ALLOW_WHILE_IDLE],
])("a notification is scheduled when exact alarms are %s", async (_name, alarm, type) => {
  await mockSettingsOnce({ android: { alarm } });

  await notifications.schedule(UPDATE, new Date(5000));

  expect(notifeeMock.createTriggerNotification.mock.calls[0]?.[1]).toMatchObject({
    timestamp: 5000,
    alarmManager: { type },
  });
});

test.each([
  [AuthorizationStatus.NOT_DETERMINED, "undetermined"],
  [AuthorizationStatus.DENIED, "denied"],
  [AuthorizationStatus.AUTHORIZED, "granted"],
])("authorizationStatus=%s is %s", async (authorizationStatus, expectedPermission) => {
  await mockSettingsOnce({ authorizationStatus });

  expect(await notifications.getPermission()).toBe(expectedPermission);
});

test("a press reaches every listener", () => {
  const listeners = [subscribeListener(), subscribeListener()];

  emitEvent(EventType.PRESS);

  for (const listener of listeners) expect(listener.mock.calls).toEqual([[DATA]]);
});

test("unsubscribing one listener keeps the others", () => {
  const remainingListener = subscribeListener();
  notifications.addPressListener(jest.fn())();

  emitEvent(EventType.PRESS);

  expect(remainingListener).toHaveBeenCalled();
});

test("a dismissal is not a press", () => {
  const listener = subscribeListener();

  emitEvent(EventType.DISMISSED);

  expect(listener).not.toHaveBeenCalled();
});

test("a press before the app has mounted reaches each listener once", async () => {
  emitEvent(EventType.PRESS);

  const listeners = [subscribeListener(), subscribeListener()];

  await waitFor(() => {
    for (const listener of listeners) expect(listener.mock.calls).toEqual([[DATA]]);
  });
});

if (Platform.OS === "android") {
  test("the notification that launched the app is reported as a press", async () => {
    notifeeMock.getInitialNotification.mockResolvedValue({
      notification: { data: DATA },
      pressAction: { id: "default" },
    });
    registerNotificationHandlers();

    const listener = subscribeListener();

    await waitFor(() => expect(listener).toHaveBeenCalledWith(DATA));
  });
}
