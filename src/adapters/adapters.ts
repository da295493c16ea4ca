import type { ComponentType } from "react";

import type { CallAudioAdapter } from "./callAudio";
import type { CrashReporter } from "./crashReporter";
import type { FileAdapter } from "./files";
import type { LocationAdapter } from "./location";
import type { NotificationAdapter } from "./notifications";
import type { KeyValueStorage } from "./storage";
import type { SystemAdapter } from "./system";
import type { DateTimeInputProps, MapProps, PagerProps } from "./views";

/** Everything that only a phone can do. An entry point supplies it. */
export interface Adapters {
  apiUrl: string;
  secureStorage: KeyValueStorage;
  cacheStorage: KeyValueStorage;
  location: LocationAdapter;
  notifications: NotificationAdapter;
  system: SystemAdapter;
  files: FileAdapter;
  callAudio: CallAudioAdapter;
  crashReporter: CrashReporter;
  Pager: ComponentType<PagerProps>;
  /** Do not render it inside a Sheet: on iOS it opens one, and iOS presents one modal at a time. */
  DateTimeInput: ComponentType<DateTimeInputProps>;
  /** Null in a build that cannot draw maps. It fills its parent. */
  Map: ComponentType<MapProps> | null;
}

let installedAdapters: Adapters | undefined;

export function installAdapters(adapters: Adapters): void {
  installedAdapters = adapters;
}

export function getAdapters(): Adapters {
  if (!installedAdapters) throw new Error("getAdapters was called before installAdapters");
  return installedAdapters;
}
