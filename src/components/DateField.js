import { StyleSheet } from "react-native";
import { formatDate, formatWeekdayDate } from "../helpers/dates";
import useServices from "../hooks/useServices";
import AppText from "./AppText";
import Field from "./Field";
import Icon from "./Icon";
import InputFrame from "./InputFrame";

export default function DateField({
  label,
  value,
  onChange,
  showsWeekday = false,
  error,
  ...fieldProps
}) {
  const { DatePicker } = useServices();
  const formatValue = showsWeekday ? formatWeekdayDate : formatDate;
  return (
    <Field label={label} error={error} {...fieldProps}>
      <DatePicker label={label} value={value} onChange={onChange}>
        <InputFrame hasError={Boolean(error)} style={styles.frame}>
          <AppText color={value ? "text" : "textMuted"} style={styles.value}>
            {value ? formatValue(value) : "Choose"}
          </AppText>
          <Icon name="calendar" size={18} color="textMuted" />
        </InputFrame>
      </DatePicker>
    </Field>
  );
}

const styles = StyleSheet.create({
  frame: { paddingHorizontal: 12 },
  value: { flex: 1 },
});
