/** Checks the production iOS and Android bundles, and the evaluated native config. Needs no SDK. */
import assert from "node:assert/strict";
import { execFileSync } from "node:child_process";
import { readFileSync, statSync } from "node:fs";
import { join } from "node:path";

const OUTPUT_DIRECTORY = "dist";
const MAX_BYTECODE_BYTES = 8 * 1024 * 1024;
// Hermes ships no compiler for Linux on Arm, where the JavaScript is checked instead.
const HAS_HERMES_COMPILER = process.platform !== "linux" || process.arch === "x64";
const DEV_SOURCE_PATTERN = /^\/?(dev|e2e|src\/testing)\//;
const DEV_STRINGS = ["/dev/sessions", "wren@example.com", "localhost:8000"];

const IOS_PERMISSIONS = [
  "NSLocationWhenInUseUsageDescription",
  "NSMicrophoneUsageDescription",
  "NSPhotoLibraryUsageDescription",
];

/** Each permission, and the feature that needs it. */
const ANDROID_PERMISSIONS = {
  ACCESS_COARSE_LOCATION: "the feed's area",
  ACCESS_FINE_LOCATION: "the signal's cell, and a host's pin",
  BLUETOOTH: "a headset in a call, up to Android 11",
  BLUETOOTH_CONNECT: "a headset in a call",
  FOREGROUND_SERVICE: "a call with the screen locked",
  FOREGROUND_SERVICE_MICROPHONE: "a call with the screen locked",
  INTERNET: "the API",
  MODIFY_AUDIO_SETTINGS: "earpiece and speaker",
  POST_NOTIFICATIONS: "notices and reminders",
  RECORD_AUDIO: "calls and voicemail",
  SCHEDULE_EXACT_ALARM: "the rescue call and the check-in reminder",
  VIBRATE: "ringing and haptics",
  WAKE_LOCK: "the screen turning off at the ear",
};

function runExpo(...args: string[]): string {
  const env = {
    ...process.env,
    APP_VARIANT: "production",
    EXPO_PUBLIC_API_URL: "https://api.example.com",
    EXPO_OFFLINE: "1",
  };
  return execFileSync("npx", ["expo", ...args], { env, encoding: "utf8", maxBuffer: 2 ** 26 });
}

function readJson(path: string) {
  return JSON.parse(readFileSync(path, "utf8"));
}

function checkBundles(): void {
  runExpo(
    "export",
    "--platform",
    "ios",
    "--platform",
    "android",
    "--source-maps",
    "--output-dir",
    OUTPUT_DIRECTORY,
    ...(HAS_HERMES_COMPILER ? [] : ["--no-bytecode"]),
  );
  const { fileMetadata } = readJson(join(OUTPUT_DIRECTORY, "metadata.json"));
  for (const platform of ["ios", "android"]) {
    const bundlePath = join(OUTPUT_DIRECTORY, fileMetadata[platform].bundle);
    const sources: string[] = readJson(`${bundlePath}.map`).sources;
    const bytecode = readFileSync(bundlePath);
    const { size } = statSync(bundlePath);

    assert(
      sources.some((source) => source.endsWith("src/entry.tsx")),
      `${platform}: no entry`,
    );
    assert.deepEqual(
      sources.filter((source) => DEV_SOURCE_PATTERN.test(source)),
      [],
    );
    assert.deepEqual(
      DEV_STRINGS.filter((text) => bytecode.includes(text)),
      [],
    );
    assert(size < MAX_BYTECODE_BYTES, `${platform}: size=${size} exceeds ${MAX_BYTECODE_BYTES}`);
    console.log(`${platform}: ${(size / 2 ** 20).toFixed(2)} MB, no dev code`);
  }
}

function checkPermissions(): void {
  const { ios, android } = JSON.parse(runExpo("config", "--type", "introspect", "--json"))._internal
    .modResults;

  // A release build drops the development client's local network entry.
  const iosPermissions = Object.keys(ios.infoPlist).filter(
    (key) => key.endsWith("UsageDescription") && key !== "NSLocalNetworkUsageDescription",
  );
  assert.deepEqual(iosPermissions.sort(), IOS_PERMISSIONS);
  for (const key of iosPermissions) assert.match(ios.infoPlist[key], /^Porchlight /);
  assert.deepEqual(ios.infoPlist.UIBackgroundModes, ["audio"]);

  const entries: { $: Record<string, string> }[] = android.manifest.manifest["uses-permission"];
  const androidPermissions = entries
    .filter(({ $ }) => $["tools:node"] !== "remove")
    .map(({ $ }) => $["android:name"]?.replace("android.permission.", ""));
  assert.deepEqual([...new Set(androidPermissions)].sort(), Object.keys(ANDROID_PERMISSIONS));
  console.log(
    `permissions: ${iosPermissions.length} on iOS, ${androidPermissions.length} on Android`,
  );
}

checkBundles();
checkPermissions();
