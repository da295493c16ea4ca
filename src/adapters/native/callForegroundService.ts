/** Android's microphone service. The library runs it for as long as its notification is shown. */
import { t } from "i18next";
import { type AudioRecorder, RecordingNotificationManager } from "react-native-audio-api";

import { ANDROID_SMALL_ICON } from "./notificationResources";

/** Starts the service, or updates its notification. */
export function showCallNotification(isMuted: boolean): Promise<void> {
  return RecordingNotificationManager.show({
    title: t("calls.ongoingNotification.title"),
    contentText: t("calls.ongoingNotification.body"),
    smallIconResourceName: ANDROID_SMALL_ICON,
    paused: isMuted,
    pauseActionTitle: t("calls.controls.mute"),
    resumeActionTitle: t("calls.controls.unmute"),
  });
}

/**
 * The notification always has a pause action, which pauses `recorder` natively. This turns it into
 * the call's mute, so that the call screen shows it and can undo it. Returns the function that stops.
 */
export async function startForegroundService(
  recorder: AudioRecorder,
  onMuteChange: (isMuted: boolean) => void,
): Promise<() => Promise<void>> {
  await showCallNotification(false);
  const subscriptions = [
    RecordingNotificationManager.addEventListener("recordingNotificationPause", () => {
      onMuteChange(true);
      recorder.resume();
    }),
    RecordingNotificationManager.addEventListener("recordingNotificationResume", () =>
      onMuteChange(false),
    ),
  ];
  return () => {
    for (const subscription of subscriptions) subscription.remove();
    return RecordingNotificationManager.hide();
  };
}
