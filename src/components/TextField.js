import { createContext, createElement, useContext, useState } from "react";
import { StyleSheet, TextInput } from "react-native";
import { TEXT_STYLES } from "../assets/theme/typography";
import useTheme from "../assets/theme/useTheme";
import AppText from "./AppText";
import Field from "./Field";
import InputFrame from "./InputFrame";

// Inside a sheet, the input must be the one that moves the sheet above the keyboard.
export const TextInputContext = createContext(TextInput);

export default function TextField({
  label,
  hint,
  error,
  basis,
  suffix,
  accessory,
  minHeight = 48,
  onChange,
  ...inputProps
}) {
  const { colors } = useTheme();
  const inputComponent = useContext(TextInputContext);
  const [isFocused, setIsFocused] = useState(false);

  return (
    <Field label={label} hint={hint} error={error} basis={basis}>
      <InputFrame hasError={Boolean(error)} isFocused={isFocused}>
        {createElement(inputComponent, {
          "aria-label": label,
          "aria-invalid": Boolean(error),
          onChangeText: onChange,
          onFocus: () => setIsFocused(true),
          onBlur: () => setIsFocused(false),
          placeholderTextColor: colors.textMuted,
          maxFontSizeMultiplier: 2,
          style: [
            TEXT_STYLES.input,
            styles.input,
            inputProps.multiline && styles.multiline,
            { minHeight, color: colors.text },
          ],
          ...inputProps,
        })}
        {suffix && (
          <AppText color="textMuted" style={styles.suffix}>
            {suffix}
          </AppText>
        )}
        {accessory}
      </InputFrame>
    </Field>
  );
}

const styles = StyleSheet.create({
  input: { flex: 1, minWidth: 0, paddingHorizontal: 12, outlineStyle: "solid", outlineWidth: 0 },
  multiline: { paddingVertical: 12, lineHeight: 22, textAlignVertical: "top" },
  suffix: { paddingRight: 12 },
});
