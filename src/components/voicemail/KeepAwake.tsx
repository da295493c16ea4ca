import { useKeepAwake } from "expo-keep-awake";

/** Stops the screen from locking while it is rendered: expo-audio pauses in the background. */
export function KeepAwake() {
  // Without the option, releasing a lock that the system refused is an unhandled rejection.
  useKeepAwake(undefined, { suppressDeactivateWarnings: true });
  return null;
}
