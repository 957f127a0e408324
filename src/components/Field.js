import AppText from "./AppText";
import Caption from "./Caption";
import Column from "./Column";

export default function Field({ label, hint, error, basis, children }) {
  return (
    <Column gap={6} basis={basis}>
      {label && <AppText variant="label">{label}</AppText>}
      {children}
      {error && <Caption color="dangerText">{error}</Caption>}
      {hint && <Caption>{hint}</Caption>}
    </Column>
  );
}
