import { fireEvent, render, screen } from "@testing-library/react-native";
import { Platform } from "react-native";

import { DateTimePicker } from "./DateTimePicker";

jest.mock("@react-native-community/datetimepicker", () => "NativeDateTimePicker");

it.each([
  ["date", "2027-04-20", "2027-05-01"],
  ["time", "09:00", "23:30"],
])("reports the picked %s as the device shows it", (mode, value, expectedValue) => {
  const onSelect = jest.fn();
  render(<DateTimePicker mode={mode} value={value} onSelect={onSelect} onClose={() => {}} />);

  fireEvent(
    screen.UNSAFE_getByType("NativeDateTimePicker"),
    "valueChange",
    {},
    new Date("2027-05-01T23:30"),
  );
  if (Platform.OS === "ios") fireEvent.press(screen.getByRole("button", { name: "Done" }));

  expect(onSelect).toHaveBeenCalledWith(expectedValue);
});
