import DateTimePicker from "@react-native-community/datetimepicker";
import { fireEvent, render, screen } from "@testing-library/react-native";
import { Platform } from "react-native";

import { DatePicker } from "./DatePicker";

// The process runs in Europe/Berlin, as if it had started before the device moved to New York.
const region = { countryCode: "US", timeZone: "America/New_York", uses24HourClock: true, firstWeekday: 0 };

function renderPicker(mode, value) {
  jest.replaceProperty(Platform, "OS", "android");
  const onSelect = jest.fn();
  render(<DatePicker {...{ mode, value, region, onSelect }} title="Starts" onCancel={jest.fn()} />);
  return { picker: screen.UNSAFE_getByType(DateTimePicker), onSelect };
}

test("opens on the date in the device's current zone", () => {
  const { picker } = renderPicker("date", "2027-03-23");

  expect(picker.props.value.toISOString()).toBe("2027-03-23T16:00:00.000Z");
});

test("reads the chosen time in the device's current zone", () => {
  const { picker, onSelect } = renderPicker("time", "09:00");

  fireEvent(picker, "valueChange", {}, new Date("2001-01-15T17:30-05:00"));

  expect(onSelect).toHaveBeenCalledWith("17:30");
});
