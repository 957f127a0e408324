import { StyleSheet } from "react-native";
import { formatWithMask } from "react-native-mask-input";
import { createMoneyMask } from "../helpers/moneyMask";
import AppText from "./AppText";
import TextField from "./TextField";
import Touchable from "./Touchable";

// The mask has no sign, so a typed or pasted one is carried beside it.
function applyMask(text) {
  const sign = /[-−(]/.test(text) ? "-" : "";
  const { masked, unmasked } = formatWithMask({
    text: text.replace(/[^\d.]/g, ""),
    mask: createMoneyMask,
  });
  return { displayText: sign + masked, decimalText: sign + unmasked };
}

// `value` is a plain decimal string, such as "1234.5".
export default function MoneyField({ value, onChange, hasSignToggle = false, ...props }) {
  const toggleSign = () => onChange(value.startsWith("-") ? value.slice(1) : `-${value}`);
  // The decimal keypad has no minus key.
  const signToggle = hasSignToggle && value !== "" && (
    <Touchable
      aria-label="Switch between plus and minus"
      onPress={toggleSign}
      style={styles.signToggle}
    >
      <AppText variant="title" color="textMuted">
        ±
      </AppText>
    </Touchable>
  );
  return (
    <TextField
      inputMode="decimal"
      placeholder="$"
      value={applyMask(value).displayText}
      onChange={(text) => onChange(applyMask(text).decimalText)}
      accessory={signToggle}
      {...props}
    />
  );
}

const styles = StyleSheet.create({
  signToggle: { alignItems: "flex-end", marginLeft: -28, paddingRight: 12 },
});
