/** The names under which plugins/withNotificationResources.js bundles these files. */
export const ANDROID_SMALL_ICON = "notification_icon";
export const ANDROID_RINGTONE = "ringtone";
export const IOS_RINGTONE = "ringtone.wav";
