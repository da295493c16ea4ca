import { TZDate } from "@date-fns/tz";
import { addDays, format, subYears } from "date-fns";

export const TIME_ZONE = "Europe/Berlin";

/**
 * The server's clock starts here in each test, so that no test depends on the real date. The
 * browser keeps the real time, like a phone whose clock is wrong.
 */
export const START_TIME = new TZDate("2026-10-09T15:00:00+02:00", TIME_ZONE);

const DATE_FORMAT = "yyyy-MM-dd";

export function formatDaysAfterStart(dayCount: number) {
  return format(addDays(START_TIME, dayCount), DATE_FORMAT);
}

export function formatBirthDate(age: number) {
  return format(subYears(START_TIME, age), DATE_FORMAT);
}
