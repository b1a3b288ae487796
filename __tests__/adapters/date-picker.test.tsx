import DateTimePicker, { DateTimePickerAndroid } from "@react-native-community/datetimepicker";
import { render } from "@testing-library/react-native";
import { Platform } from "react-native";

import { nativeDatePicker } from "@/adapters/native/date-picker";

jest.mock("@react-native-community/datetimepicker", () => ({
  __esModule: true,
  default: jest.fn(() => null),
  DateTimePickerAndroid: { open: jest.fn(), dismiss: jest.fn() },
}));

const { Picker } = nativeDatePicker;
const showNativePicker = Platform.OS === "android" ? DateTimePickerAndroid.open : DateTimePicker;

function renderPicker(props) {
  render(<Picker onChange={jest.fn()} onDismiss={jest.fn()} {...props} />);
  return showNativePicker.mock.lastCall[0];
}

test("a date is shown as that day in the phone's timezone", () => {
  const { value } = renderPicker({ mode: "date", value: "2026-03-01" });
  expect(value).toEqual(new Date(2026, 2, 1, 12));
});

test("the last allowed day can be picked in full", () => {
  const { maximumDate } = renderPicker({
    mode: "date",
    value: "2026-03-01",
    maxDate: "2026-03-01",
  });
  expect(maximumDate).toEqual(new Date(2026, 2, 1, 23, 59, 59, 999));
});

test.each([
  ["date", "2026-03-01", "2026-03-08"],
  ["time", "09:00", "00:05"],
])("a picked %s is reported as plain text", (mode, value, expected) => {
  const onChange = jest.fn();
  renderPicker({ mode, value, onChange }).onValueChange({}, new Date(2026, 2, 8, 0, 5));
  expect(onChange).toHaveBeenCalledWith(expected);
});
