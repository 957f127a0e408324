import { useMemo } from "react";
import { explainDifferences } from "../../core/pay/explanations/explainDifferences";
import { formatSentence } from "../../core/pay/formatSentence";
import { groupBy } from "../../helpers/collections";
import AppText from "../AppText";
import Caption from "../Caption";
import Card from "../Card";
import Column from "../Column";
import Heading from "../Heading";
import IconChip from "../IconChip";
import Row from "../Row";

export default function ExplanationsCard({ records }) {
  const explanations = useMemo(() => explainDifferences(records), [records]);
  if (explanations.length === 0) return null;

  const { lines, total } = records.comparison;
  const explanationsByLineId = groupBy(explanations, ({ lineId }) => lineId);
  return (
    <Card role="region" aria-label="What would explain it">
      <Row>
        <IconChip icon="lightbulb" tone="warning" size={28} />
        <Column fills>
          <Heading>What would explain it</Heading>
        </Column>
      </Row>
      {[...lines, total]
        .filter(({ id }) => explanationsByLineId.has(id))
        .map((line) => (
          <Column key={line.id} gap={4}>
            <AppText variant="label" color="textMuted">
              {line.label}
            </AppText>
            {explanationsByLineId.get(line.id).map(({ id, sentence }) => (
              <AppText key={id}>{formatSentence(sentence)}</AppText>
            ))}
          </Column>
        ))}
      <Caption>
        These are remarks on the arithmetic, and change no figure. You can add one to your report.
      </Caption>
    </Card>
  );
}
