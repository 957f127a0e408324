import { DateTimePickerAndroid } from "@react-native-community/datetimepicker";
import { useState } from "react";
import { Alert, Keyboard, Platform } from "react-native";
import Touchable from "../src/components/Touchable";
import { convertToIsoDate, convertToLocalDate, formatDate, getToday } from "../src/helpers/dates";
import IosCalendarModal from "./IosCalendarModal";

// Without onError, the Android dialog fails silently.
function showOpenError() {
  Alert.alert("Could not open the calendar", "Tap the date to try again.");
}

export default function DatePicker({ label, value, onChange, children }) {
  const [isModalOpen, setIsModalOpen] = useState(false);
  const localDate = convertToLocalDate(value ?? getToday());
  const selectDate = (date) => onChange(convertToIsoDate(date));

  function openPicker() {
    Keyboard.dismiss();
    if (Platform.OS === "ios") {
      setIsModalOpen(true);
      return;
    }
    DateTimePickerAndroid.open({
      mode: "date",
      value: localDate,
      onValueChange: (event, date) => selectDate(date),
      onError: showOpenError,
    });
  }

  return (
    <>
      <Touchable
        aria-label={label}
        aria-valuetext={value ? formatDate(value) : "No date chosen"}
        onPress={openPicker}
      >
        {children}
      </Touchable>
      {isModalOpen && (
        <IosCalendarModal
          title={label}
          initialDate={localDate}
          onSelect={selectDate}
          onClose={() => setIsModalOpen(false)}
        />
      )}
    </>
  );
}
