import { createPersistedStore } from "./persistence";

/** Until this server time, in milliseconds, only urgent notifications are shown. */
export const useMuteStore = createPersistedStore("mute", { mutedUntil: 0 });
