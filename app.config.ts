import type { ExpoConfig } from "expo/config";

const VARIANTS = {
  development: { name: "Porchlight Dev", suffix: ".dev" },
  preview: { name: "Porchlight Preview", suffix: ".preview" },
  production: { name: "Porchlight", suffix: "" },
};

const PURPOSES = {
  location: "Porchlight uses your rough location to show what’s on nearby, and for your signal.",
  microphone: "Porchlight uses the microphone for calls and voice messages.",
  photos: "Porchlight adds the photos you choose to a gathering’s private album.",
};

const APP_VARIANT = process.env.APP_VARIANT ?? "development";
const ANDROID_MAPS_API_KEY = process.env.ANDROID_MAPS_API_KEY;
const FIREBASE_IOS_CONFIG = process.env.FIREBASE_IOS_CONFIG;
const FIREBASE_ANDROID_CONFIG = process.env.FIREBASE_ANDROID_CONFIG;

const variant = Object.entries(VARIANTS).find(([name]) => name === APP_VARIANT)?.[1];
if (!variant) throw new Error(`APP_VARIANT=${APP_VARIANT} is not one of ${Object.keys(VARIANTS)}`);

const isDevelopment = variant === VARIANTS.development;
const apiUrl = process.env.EXPO_PUBLIC_API_URL ?? "http://localhost:8000";
if (!isDevelopment && !apiUrl.startsWith("https://")) {
  throw new Error(`APP_VARIANT=${APP_VARIANT} needs an https EXPO_PUBLIC_API_URL`);
}

const hasFirebase = Boolean(FIREBASE_IOS_CONFIG && FIREBASE_ANDROID_CONFIG);
const firebasePlugins: ExpoConfig["plugins"] = [
  ["@react-native-firebase/app", { ios: { disableSPM: true } }],
  "@react-native-firebase/crashlytics",
];

const config: ExpoConfig = {
  name: variant.name,
  slug: "porchlight",
  version: "1.0.0",
  scheme: "porchlight",
  platforms: ["ios", "android"],
  orientation: "portrait",
  userInterfaceStyle: "automatic",
  icon: "./assets/icon.png",
  ios: {
    bundleIdentifier: `app.porchlight${variant.suffix}`,
    googleServicesFile: FIREBASE_IOS_CONFIG,
    config: { usesNonExemptEncryption: false },
  },
  android: {
    package: `app.porchlight${variant.suffix}`,
    googleServicesFile: FIREBASE_ANDROID_CONFIG,
    adaptiveIcon: { foregroundImage: "./assets/lamp.png", backgroundColor: "#213D31" },
    // The cache holds guests' addresses and voicemail.
    allowBackup: false,
    permissions: [
      "POST_NOTIFICATIONS",
      "SCHEDULE_EXACT_ALARM",
      "BLUETOOTH",
      "BLUETOOTH_CONNECT",
      "WAKE_LOCK",
    ],
    blockedPermissions: [
      "android.permission.READ_EXTERNAL_STORAGE",
      "android.permission.WRITE_EXTERNAL_STORAGE",
      "android.permission.SYSTEM_ALERT_WINDOW",
      // Notifee declares it for channels that bypass Do Not Disturb. Porchlight has none.
      "android.permission.ACCESS_NOTIFICATION_POLICY",
    ],
  },
  plugins: [
    [
      "expo-splash-screen",
      { image: "./assets/lamp.png", imageWidth: 200, backgroundColor: "#213D31" },
    ],
    [
      "expo-location",
      {
        locationWhenInUsePermission: PURPOSES.location,
        locationAlwaysPermission: false,
        locationAlwaysAndWhenInUsePermission: false,
        motionUsagePermission: false,
      },
    ],
    ["expo-secure-store", { faceIDPermission: false }],
    [
      "expo-image-picker",
      {
        photosPermission: PURPOSES.photos,
        cameraPermission: false,
        microphonePermission: PURPOSES.microphone,
      },
    ],
    ["expo-audio", { microphonePermission: PURPOSES.microphone, enableBackgroundPlayback: false }],
    [
      "react-native-audio-api",
      {
        // Keeps a call running with the screen locked.
        iosBackgroundMode: true,
        androidFSTypes: ["microphone"],
        androidPermissions: [
          "android.permission.FOREGROUND_SERVICE",
          "android.permission.FOREGROUND_SERVICE_MICROPHONE",
        ],
        // Calls decode no files.
        disableFFmpeg: true,
      },
    ],
    ["react-native-maps", { androidGoogleMapsApiKey: ANDROID_MAPS_API_KEY }],
    [
      "expo-build-properties",
      {
        // Notifee ships its Android core in a Maven repository inside its package. Gradle resolves
        // this path from android/app, and expands no variables in it.
        android: {
          extraMavenRepos: ["../../node_modules/@notifee/react-native/android/libs"],
        },
        ios: hasFirebase
          ? { useFrameworks: "static", forceStaticLinking: ["RNFBApp", "RNFBCrashlytics"] }
          : {},
      },
    ],
    "./plugins/withNotificationResources",
    ...(hasFirebase ? firebasePlugins : []),
  ],
  extra: { apiUrl, hasFirebase, hasAndroidMapsKey: Boolean(ANDROID_MAPS_API_KEY) },
};

export default config;
