import type { ErrorCode } from "@/services/generated/api";

import { account } from "./en/account";
import { agenda } from "./en/agenda";
import { albums } from "./en/albums";
import { appointments } from "./en/appointments";
import { auth } from "./en/auth";
import { calls } from "./en/calls";
import { common } from "./en/common";
import { connections } from "./en/connections";
import { feed } from "./en/feed";
import { gatherings } from "./en/gatherings";
import { hosting } from "./en/hosting";
import { interests } from "./en/interests";
import { listings } from "./en/listings";
import { moderation } from "./en/moderation";
import { notifications } from "./en/notifications";
import { phoneAway } from "./en/phoneAway";
import { profile } from "./en/profile";
import { safety } from "./en/safety";
import { signal } from "./en/signal";
import { voicemail } from "./en/voicemail";

/** The compiler refuses an API error code that has no sentence. */
const errors = {
  ...account.errors,
  ...albums.errors,
  ...appointments.errors,
  ...auth.errors,
  ...calls.errors,
  ...common.errors,
  ...gatherings.errors,
  ...hosting.errors,
  ...listings.errors,
  ...moderation.errors,
  ...profile.errors,
  ...safety.errors,
  ...signal.errors,
  ...voicemail.errors,
} satisfies Record<ErrorCode | "network" | "unexpected", string>;

export const catalogue = {
  account,
  agenda,
  albums,
  appointments,
  auth,
  calls,
  common,
  connections,
  feed,
  gatherings,
  hosting,
  interests,
  listings,
  moderation,
  notifications,
  phoneAway,
  profile,
  safety,
  signal,
  voicemail,
  errors,
};
