import { formatForeignTimeZone, formatRelativeDay, formatTime } from "./dates";

const INSTANT = Date.parse("2027-07-01T12:00:00Z");
const UNKNOWN_ZONE = "Europe/Atlantis";

test("a time is formatted in the given zone", () => {
  expect(formatTime(INSTANT, "Asia/Kolkata")).toBe("17:30");
});

test("a zone that the OS does not know falls back to the device's", () => {
  expect(formatTime(INSTANT, UNKNOWN_ZONE)).toBe(formatTime(INSTANT));
  expect(formatRelativeDay(INSTANT, INSTANT, UNKNOWN_ZONE)).toBe("Today");
});

test("a time in the device's zone is not labelled with the unknown zone's city", () => {
  expect(formatForeignTimeZone(INSTANT, UNKNOWN_ZONE)).toBeNull();
});
