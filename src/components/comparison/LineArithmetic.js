import { formatSentence } from "../../core/pay/formatSentence";
import { formatCents } from "../../helpers/money";
import AppText from "../AppText";
import Caption from "../Caption";
import Column from "../Column";
import Row from "../Row";

function Steps({ steps }) {
  return steps.map((step, index) => (
    <Caption key={index} color="text">
      {formatSentence(step)}
    </Caption>
  ));
}

export default function LineArithmetic({ line, title }) {
  if (line.steps.length + line.windows.length + line.missing.length === 0) return null;
  return (
    <Column gap={4}>
      <AppText variant="label" color="textMuted">
        {title}
      </AppText>
      {line.missing.map(({ id, label }) => (
        <Caption key={id} color="text">
          Needs: {label}
        </Caption>
      ))}
      {line.windows.map(({ label, expected, steps }) => (
        <Column key={label} gap={2}>
          <Row>
            <Column fills>
              <AppText variant="label">{label}</AppText>
            </Column>
            <AppText variant="amount">{formatCents(expected)}</AppText>
          </Row>
          <Steps steps={steps} />
        </Column>
      ))}
      <Steps steps={line.steps} />
    </Column>
  );
}
