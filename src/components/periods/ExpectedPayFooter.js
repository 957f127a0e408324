import { formatCents } from "../../helpers/money";
import useAnnounceMessage from "../../hooks/useAnnounceMessage";
import AppText from "../AppText";
import Button from "../Button";
import Caption from "../Caption";
import Column from "../Column";
import Row from "../Row";

export default function ExpectedPayFooter({ comparison, onOpenComparison }) {
  const { expected } = comparison.total;
  const label =
    comparison.isPartial && expected !== null ? "Expected so far, partial" : "Expected so far";
  const amountText = expected === null ? "Nothing yet" : formatCents(expected);
  useAnnounceMessage(`${label}: ${amountText}`);

  return (
    <Row wraps>
      <Column basis={110} role="status" aria-label={label}>
        <Caption>{label}</Caption>
        <AppText variant="figure">{amountText}</AppText>
      </Column>
      <Button label="View comparison" grows onPress={onOpenComparison} />
    </Row>
  );
}
