import { useState } from "react";
import { PAY_LINES } from "../../constants/payLines";
import { describeOrigin } from "../../core/entries/describeEntry";
import { formatLineFigures } from "../../core/pay/formatLine";
import { removeDuplicates } from "../../helpers/collections";
import { formatCount } from "../../helpers/numbers";
import { formatList } from "../../helpers/text";
import AppText from "../AppText";
import Caption from "../Caption";
import Card from "../Card";
import Column from "../Column";
import Divider from "../Divider";
import EntryRow from "../entries/EntryRow";
import Icon from "../Icon";
import IconChip from "../IconChip";
import Row from "../Row";
import StatusPill from "../StatusPill";
import Touchable from "../Touchable";
import LineArithmetic from "./LineArithmetic";
import LineFigures from "./LineFigures";

const describeDayCount = ({ dayCount }) => dayCount && `${formatCount(dayCount, "day")} logged`;
const joinDetails = (details) => details.filter(Boolean).join(" · ");

function SubtotalPart({ part }) {
  const texts = formatLineFigures(part);
  const details = joinDetails([
    part.recorded !== null && `${texts.recorded} on the stub`,
    part.remark,
    describeDayCount(part),
  ]);
  return (
    <Row wraps role="group" aria-label={part.label}>
      <Column basis={130}>
        <Caption color="text">{part.label}</Caption>
        {details !== "" && <Caption>{details}</Caption>}
      </Column>
      <AppText variant="amount" color="textMuted">
        {texts.expected}
      </AppText>
    </Row>
  );
}

export default function LineCard({ line, isPartial = false, records, onOpenEntry }) {
  const [isOpen, setIsOpen] = useState(false);
  const entryIds = new Set(line.entryIds);
  const entries = records.entries.filter(({ id }) => entryIds.has(id));
  const originNames = removeDuplicates(
    entries
      .filter((entry) => !entry.copiedFromStub)
      .map((entry) => describeOrigin(entry, records.sources)),
  );
  const details = joinDetails([
    line.remark,
    originNames.length > 0 && `From ${formatList(originNames)}`,
    describeDayCount(line),
  ]);

  return (
    <Card gap={8} role="group" aria-label={line.label}>
      <Touchable
        aria-label={`${line.label}${isPartial ? ", partial" : ""}, details`}
        aria-expanded={isOpen}
        onPress={() => setIsOpen(!isOpen)}
      >
        <Row>
          <IconChip icon={PAY_LINES[line.id]?.icon ?? "scale"} />
          <Row gap={4} wraps spreads fills>
            <AppText variant="strong">{line.label}</AppText>
            {isPartial && <StatusPill label="partial" tone="warning" />}
            {line.difference < 0 && <StatusPill label="Less" tone="danger" />}
            {line.difference > 0 && <StatusPill label="More" tone="info" />}
          </Row>
          <Icon name={isOpen ? "chevron-up" : "chevron-down"} color="textMuted" />
        </Row>
      </Touchable>
      <LineFigures texts={formatLineFigures(line)} difference={line.difference} />
      {details !== "" && <Caption>{details}</Caption>}
      {line.parts.length > 0 && (
        <>
          <Divider />
          <AppText variant="label" color="textMuted">
            Expected, compared as one figure
          </AppText>
          {line.parts.map((part) => (
            <SubtotalPart key={part.id} part={part} />
          ))}
        </>
      )}
      {isOpen && (
        <>
          <Divider />
          {line.parts.map((part) => (
            <LineArithmetic key={part.id} line={part} title={part.label} />
          ))}
          <LineArithmetic
            line={line}
            title={line.parts.length > 0 ? "Together" : "How it's worked out"}
          />
          <Column>
            {entries.map((entry) => (
              <EntryRow
                key={entry.id}
                entry={entry}
                sources={records.sources}
                showsDate
                onPress={() => onOpenEntry(entry)}
              />
            ))}
          </Column>
        </>
      )}
    </Card>
  );
}
