import { DateTimePickerAndroid } from "@react-native-community/datetimepicker";
import { fireEvent, render, screen } from "@testing-library/react-native";
import { Platform } from "react-native";

import { DateTimePicker } from "./DateTimePicker";

jest.mock("@react-native-community/datetimepicker", () => ({
  __esModule: true,
  default: "NativeDateTimePicker",
  DateTimePickerAndroid: { open: jest.fn(), dismiss: jest.fn() },
}));

function pickDate(date) {
  if (Platform.OS === "android") {
    DateTimePickerAndroid.open.mock.lastCall[0].onValueChange({}, date);
  } else {
    fireEvent(screen.UNSAFE_getByType("NativeDateTimePicker"), "valueChange", {}, date);
    fireEvent.press(screen.getByRole("button", { name: "Done" }));
  }
}

it.each([
  ["date", "2027-04-20", "2027-05-01"],
  ["time", "09:00", "23:30"],
])("reports the picked %s as the device shows it", (mode, value, expectedValue) => {
  const onSelect = jest.fn();
  render(<DateTimePicker mode={mode} value={value} onSelect={onSelect} onClose={() => {}} />);

  pickDate(new Date("2027-05-01T23:30"));

  expect(onSelect).toHaveBeenCalledWith(expectedValue);
});

it("does not reset the Android dialog when its parent renders again", () => {
  render(<DateTimePicker mode="time" value="09:00" onSelect={() => {}} onClose={() => {}} />);
  DateTimePickerAndroid.open.mockClear();

  screen.rerender(
    <DateTimePicker mode="time" value="09:00" onSelect={() => {}} onClose={() => {}} />,
  );

  expect(DateTimePickerAndroid.open).not.toHaveBeenCalled();
});
