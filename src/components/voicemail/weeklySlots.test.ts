import { formatRange, listDayRanges } from "./weeklySlots";

test("an overnight slot on Saturday continues into Sunday", () => {
  const slots = [{ weekday: 6, startMin: 1320, endMin: 120 }];

  expect(listDayRanges(slots, 6)).toEqual([{ startMin: 1320, endMin: 1440 }]);
  expect(listDayRanges(slots, 0)).toEqual([{ startMin: 0, endMin: 120 }]);
});

test("a slot that ends at midnight leaves the next day empty", () => {
  expect(listDayRanges([{ weekday: 1, startMin: 1320, endMin: 0 }], 2)).toEqual([]);
});

test.each([
  [1080, 1260, "18:00–21:00"],
  [1320, 120, "22:00–02:00 the next day"],
  [0, 0, "All day"],
])("minutes %i to %i read as %s", (startMin, endMin, expected) => {
  expect(formatRange({ startMin, endMin })).toBe(expected);
});
