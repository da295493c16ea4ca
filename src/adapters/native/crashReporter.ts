import type * as Crashlytics from "@react-native-firebase/crashlytics";

import type { CrashReporter } from "../crashReporter";

/** Keeps the error's class and stack frames. Its message can quote a member's text. */
function removeMessage(error: Error): Error {
  const report = new Error(error.name);
  report.stack = error.stack?.replace(error.message, "");
  return report;
}

export function createCrashReporter(hasFirebase: boolean): CrashReporter {
  if (!hasFirebase) return { recordError: (error) => console.error(removeMessage(error)) };

  // eslint-disable-next-line @typescript-eslint/no-require-imports -- importing it throws in a build that does not link Firebase
  const firebase: typeof Crashlytics = require("@react-native-firebase/crashlytics");
  const crashlytics = firebase.getCrashlytics();
  // Crashlytics has now installed its handler for uncaught errors, which would send the message.
  const reportUncaughtError = ErrorUtils.getGlobalHandler();
  ErrorUtils.setGlobalHandler((thrown: unknown, isFatal) =>
    reportUncaughtError(
      thrown instanceof Error ? removeMessage(thrown) : new Error(typeof thrown),
      isFatal,
    ),
  );
  return { recordError: (error) => firebase.recordError(crashlytics, removeMessage(error)) };
}
