/** @jest-environment ./test/phone/support/TimeZoneEnvironment.js */
import DateTimePicker, { DateTimePickerAndroid } from "@react-native-community/datetimepicker";
import { act, fireEvent, render, screen } from "@testing-library/react-native";
import { Alert, Platform, Text } from "react-native";
import DatePicker from "../../phone/DatePicker";
import { testOnAndroid, testOnIos } from "./support/platformTests";

jest.mock("@react-native-community/datetimepicker", () => ({
  __esModule: true,
  default: jest.fn(() => null),
  DateTimePickerAndroid: { open: jest.fn() },
}));

const onChange = jest.fn();
const nativePicker = Platform.select({ ios: DateTimePicker, android: DateTimePickerAndroid.open });
const getNativeProps = () => nativePicker.mock.lastCall[0];
const pressButton = (name) => fireEvent.press(screen.getByRole("button", { name }));

function renderPicker(value = "2027-01-02") {
  render(
    <DatePicker label="Start date" value={value} onChange={onChange}>
      <Text>Visible field</Text>
    </DatePicker>,
  );
}

function openPicker(value) {
  renderPicker(value);
  pressButton("Start date");
}

// Both native pickers return a local instant that keeps the hour of `value`.
function selectDayOfMonth(day) {
  const { value, onValueChange } = getNativeProps();
  const date = new Date(value);
  date.setDate(day);
  act(() => onValueChange({ nativeEvent: { timestamp: date.getTime() } }, date));
}

beforeEach(() => {
  jest.clearAllMocks();
});

test("wraps the field in a button with its label and value", () => {
  renderPicker();
  const button = screen.getByRole("button", { name: "Start date" });
  expect(button).toHaveTextContent("Visible field");
  expect(button).toHaveAccessibilityValue({ text: "Jan 2, 2027" });
});

test("stays closed until pressed", () => {
  renderPicker();
  expect(nativePicker).not.toHaveBeenCalled();
});

describe.each([
  ["Pacific/Honolulu", 600],
  ["America/New_York", 300],
  ["Pacific/Guam", -600],
])("in %s", (timeZone, januaryOffsetMinutes) => {
  beforeEach(() => {
    global.setTimeZone(timeZone);
    expect(new Date(2027, 0, 1).getTimezoneOffset()).toBe(januaryOffsetMinutes);
  });

  // Daylight saving time starts on March 14 and ends on November 7.
  test.each([
    ["2027-01-01", 1, "2027-01-01"],
    ["2027-12-31", 31, "2027-12-31"],
    ["2027-03-13", 14, "2027-03-14"],
    ["2027-11-06", 7, "2027-11-07"],
  ])("from %s, selecting day %i gives %s", (value, day, expectedValue) => {
    openPicker(value);
    selectDayOfMonth(day);
    if (Platform.OS === "ios") pressButton("Done");
    expect(onChange.mock.calls).toEqual([[expectedValue]]);
  });
});

testOnIos("Done closes the calendar", () => {
  openPicker();
  pressButton("Done");
  expect(screen.queryByRole("button", { name: "Done" })).toBeNull();
});

testOnIos("cancelling discards the selected day", () => {
  openPicker();
  selectDayOfMonth(9);
  pressButton("Cancel");
  pressButton("Start date");
  expect(onChange).not.toHaveBeenCalled();
  expect(getNativeProps().value.getDate()).toBe(2);
});

testOnAndroid("tells the user when the dialog fails to open", () => {
  jest.spyOn(Alert, "alert").mockImplementation(() => {});
  openPicker();
  getNativeProps().onError(new Error("No activity"));
  expect(Alert.alert).toHaveBeenCalledWith("Could not open the calendar", expect.any(String));
});
