import DateTimePicker, { DateTimePickerAndroid } from "@react-native-community/datetimepicker";
import { act, fireEvent, screen } from "@testing-library/react-native";
import { Platform } from "react-native";

import { getFirstCall } from "@/testing/mockCalls";
import { pressButton, renderScreen } from "@/testing/renderScreen";

import { NativeDateTimeInput } from "./NativeDateTimeInput";

jest.mock("@react-native-community/datetimepicker", () => ({
  __esModule: true,
  default: () => null,
  DateTimePickerAndroid: { open: jest.fn(), dismiss: jest.fn() },
}));

async function pickDate(date: Date) {
  if (Platform.OS === "android") {
    const [{ onValueChange }] = getFirstCall(jest.mocked(DateTimePickerAndroid.open));
    act(() => onValueChange?.({ nativeEvent: { timestamp: date.getTime(), utcOffset: 0 } }, date));
    return;
  }
  fireEvent(screen.UNSAFE_getByType(DateTimePicker), "valueChange", {}, date);
  await pressButton("Done");
}

test.each([
  ["date", "2027-07-10"],
  ["time", "19:05"],
] as const)("a picked %s is reported as wall-clock text", async (mode, expected) => {
  const onChange = jest.fn();
  renderScreen(() => <NativeDateTimeInput mode={mode} label="When" value="" onChange={onChange} />);
  await pressButton("When, Choose");

  await pickDate(new Date(2027, 6, 10, 19, 5));

  expect(onChange).toHaveBeenCalledWith(expected);
});

test("a time that today's clock change skips is shown as it was chosen", async () => {
  jest.setSystemTime(new Date("2027-03-28T12:00:00Z"));

  renderScreen(() => (
    <NativeDateTimeInput mode="time" label="From" value="02:30" onChange={jest.fn()} />
  ));

  expect(await screen.findByRole("button", { name: "From, 02:30" })).toBeOnTheScreen();
});

if (Platform.OS === "android") {
  test("the dialog does not outlive its screen", async () => {
    renderScreen(() => (
      <NativeDateTimeInput mode="time" label="From" value="" onChange={jest.fn()} />
    ));
    await pressButton("From, Choose");

    screen.unmount();

    expect(DateTimePickerAndroid.dismiss).toHaveBeenCalledWith("time");
  });
}
