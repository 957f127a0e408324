import { ENTRY_KINDS } from "../../constants/entryKinds";
import MoneyField from "../MoneyField";
import TextField from "../TextField";

export default function ValueField({ kind, ...props }) {
  const { unit, allowsNegative } = ENTRY_KINDS[kind];
  if (unit === "money") return <MoneyField hasSignToggle={allowsNegative} {...props} />;
  if (unit === "count") return <TextField inputMode="numeric" {...props} />;
  // The decimal keypad has no colon for "7:30".
  return (
    <TextField keyboardType="numbers-and-punctuation" autoCorrect={false} suffix="h" {...props} />
  );
}
