import { OUTCOMES, PERIOD_STATUSES } from "../../constants/statuses";
import { describeOutcome } from "../../core/pay/describeOutcome";
import { formatLineFigures } from "../../core/pay/formatLine";
import { formatDateRange } from "../../helpers/dates";
import { formatCents } from "../../helpers/money";
import useAnnounceMessage from "../../hooks/useAnnounceMessage";
import Caption from "../Caption";
import Card from "../Card";
import Column from "../Column";
import Divider from "../Divider";
import Heading from "../Heading";
import IconChip from "../IconChip";
import Row from "../Row";
import StatusPill from "../StatusPill";
import LineFigures from "./LineFigures";

export default function AnswerCard({ period, comparison }) {
  const { headline } = describeOutcome(comparison);
  useAnnounceMessage(headline);

  return (
    <Card>
      <Row>
        <IconChip {...OUTCOMES[comparison.outcome]} size={28} />
        <Column fills>
          <Caption>{formatDateRange(period.startDate, period.endDate)}</Caption>
        </Column>
        <StatusPill {...PERIOD_STATUSES[comparison.status]} />
      </Row>
      <Column role="status">
        <Heading variant="headline">{headline}</Heading>
      </Column>
      {comparison.isPartial && comparison.total.expected !== null && (
        <Caption>
          Expected so far: {formatCents(comparison.total.expected)}, from the lines that can be
          worked out.
        </Caption>
      )}
      {!comparison.isPartial && (
        <>
          <Divider />
          <LineFigures
            texts={formatLineFigures(comparison.total)}
            difference={comparison.total.difference}
          />
        </>
      )}
    </Card>
  );
}
