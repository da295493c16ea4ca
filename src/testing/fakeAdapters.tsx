import { Pressable, TextInput } from "react-native";

import type { Adapters } from "@/adapters/adapters";
import type { KeyValueStorage } from "@/adapters/storage";

import { createFakeCallAudio } from "./fakeCallAudio";

const mockAsync = (result?: unknown) => jest.fn().mockResolvedValue(result);

function createFakeStorage(): KeyValueStorage {
  const items = new Map<string, string>();
  return {
    getItem: async (key) => items.get(key) ?? null,
    setItem: async (key, value) => void items.set(key, value),
    removeItem: async (key) => void items.delete(key),
  };
}

/** Tests reach the mocks through `getAdapters()`. */
export function createFakeAdapters(): Adapters {
  return {
    apiUrl: "",
    secureStorage: createFakeStorage(),
    cacheStorage: createFakeStorage(),
    location: {
      getPermission: mockAsync("precise"),
      requestPermission: mockAsync("precise"),
      getPosition: mockAsync({ lat: 52.4997, lng: 13.4034 }),
    },
    notifications: {
      getPermission: mockAsync("granted"),
      requestPermission: mockAsync("granted"),
      show: mockAsync(),
      schedule: mockAsync(),
      canScheduleExactly: mockAsync(true),
      openAlarmSettings: mockAsync(),
      listScheduledIds: mockAsync([]),
      cancel: mockAsync(),
      cancelAll: mockAsync(),
      startRinging: jest.fn(() => jest.fn()),
      addPressListener: jest.fn(() => () => {}),
    },
    system: {
      openDialer: mockAsync(),
      openSmsComposer: mockAsync(),
      openDirections: mockAsync(),
      openUrl: mockAsync(),
      openAppSettings: mockAsync(),
      openDoNotDisturbSettings: mockAsync(),
      shareText: mockAsync(),
    },
    files: {
      download: mockAsync("file:///download"),
      findDownload: mockAsync(null),
      removeDownload: mockAsync(),
      removeAllDownloads: mockAsync(),
      removeTemporaryFile: mockAsync(),
      share: mockAsync(),
      appendUpload: mockAsync(),
    },
    callAudio: createFakeCallAudio(),
    crashReporter: { recordError: jest.fn() },
    Pager: ({ index, children }) => children[index],
    DateTimeInput: ({ label, value, onChange }) => (
      <TextInput aria-label={label} value={value} onChangeText={onChange} />
    ),
    Map: ({ markers }) =>
      markers.map(({ id, label, onPress }) => (
        <Pressable key={id} role="button" aria-label={label} onPress={onPress} />
      )),
  };
}
