import TextField from "./TextField";

export default function PercentField(props) {
  return <TextField inputMode="decimal" suffix="%" {...props} />;
}
