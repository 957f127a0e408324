import { View } from "react-native";
import { isIsoDate } from "../../src/helpers/dates";

const INPUT_STYLE = {
  position: "absolute",
  inset: 0,
  width: "100%",
  height: "100%",
  boxSizing: "border-box",
  opacity: 0,
  cursor: "pointer",
};

// A transparent date input over the app's own field.
export default function DatePicker({ label, value, onChange, children }) {
  return (
    <View>
      {children}
      <input
        type="date"
        aria-label={label}
        value={value ?? ""}
        onClick={(event) => event.target.showPicker()}
        onChange={(event) => isIsoDate(event.target.value) && onChange(event.target.value)}
        style={INPUT_STYLE}
      />
    </View>
  );
}
