import {
  confirmAsRead,
  discardCandidate,
  resetCandidate,
} from "../../actions/documents/candidateActions";
import { ENTRY_KINDS } from "../../constants/entryKinds";
import { getCandidateValue } from "../../core/documents/candidates";
import { getEntryLabel } from "../../core/entries/describeEntry";
import { formatEntryDates } from "../../core/entries/entryDates";
import { filterByKind, formatValue, sumEntryValues } from "../../core/entries/entryValues";
import { formatWeekdayDate } from "../../helpers/dates";
import useRunAction from "../../hooks/useRunAction";
import ActionError from "../ActionError";
import AppText from "../AppText";
import Banner from "../Banner";
import Button from "../Button";
import Caption from "../Caption";
import Card from "../Card";
import Column from "../Column";
import IconChip from "../IconChip";
import Row from "../Row";
import PageStrip from "./PageStrip";

function DayFigures({ candidate }) {
  return (
    <Column>
      {candidate.details.days.map(({ date, value }) => (
        <Row key={date ?? "undated"} spreads wraps>
          <Caption>{formatEntryDates({ date })}</Caption>
          <AppText variant="amount" color="textMuted">
            {formatValue(candidate.proposedKind, value)}
          </AppText>
        </Row>
      ))}
    </Column>
  );
}

function ReviewedCandidate({ candidate, label, entries, onUndo }) {
  const [entry] = entries;
  const valueText = entry
    ? formatValue(entry.kind, sumEntryValues(filterByKind(entries, entry.kind)))
    : candidate.text;
  return (
    <Row>
      <IconChip icon={entry ? "check" : "x"} tone={entry ? "success" : "neutral"} />
      <Column fills role="status">
        <AppText variant="strong">{label}</AppText>
        <Caption>
          {valueText} · {entry ? "Confirmed" : "Discarded"}
        </Caption>
      </Column>
      <Button label="Undo" variant="text" isCompact onPress={onUndo} />
    </Row>
  );
}

function PendingCandidate({ candidate, label, page, onConfirm, onEdit, onDiscard }) {
  const { proposedKind, details } = candidate;
  const value = getCandidateValue(candidate, proposedKind);
  const caption = [candidate.label, details.date && formatWeekdayDate(details.date)]
    .filter(Boolean)
    .join(" · ");
  return (
    <>
      <Row wraps>
        <IconChip icon={ENTRY_KINDS[proposedKind].icon} />
        <Column basis={140}>
          <AppText variant="strong">{label}</AppText>
          {caption !== "" && <Caption>{caption}</Caption>}
        </Column>
        <AppText variant="figure">
          {value === null ? candidate.text : formatValue(proposedKind, value)}
        </AppText>
      </Row>
      {page ? (
        <PageStrip page={page} candidate={candidate} />
      ) : (
        <DayFigures candidate={candidate} />
      )}
      {value === null && (
        <Banner
          tone="warning"
          message="This couldn't be read as a number. Edit it to confirm it."
        />
      )}
      {details.check?.isConsistent === true && (
        <Caption color="successText">{details.check.message}</Caption>
      )}
      {details.check?.isConsistent === false && (
        <Banner tone="warning" message={details.check.message} />
      )}
      <Row gap={8} wraps>
        <Button label="Discard" variant="neutral" isCompact onPress={onDiscard} />
        <Button label="Edit" variant="secondary" isCompact onPress={onEdit} />
        <Button
          label="Confirm"
          icon="check"
          isCompact
          grows
          disabled={value === null}
          onPress={onConfirm}
        />
      </Row>
    </>
  );
}

export default function CandidateCard({ candidate, review, onEdit }) {
  const action = useRunAction();
  const request = { periodId: review.period.id, candidate };
  const entries = review.entries.filter((entry) => entry.candidateId === candidate.id);
  const label = getEntryLabel(
    entries[0] ?? {
      kind: candidate.proposedKind,
      commissionType: candidate.details.commissionType,
    },
  );
  const page = review.pages[candidate.pageNumber - 1];

  return (
    <Card gap={10} role="group" aria-label={label}>
      {candidate.state === "pending" ? (
        <PendingCandidate
          candidate={candidate}
          label={label}
          page={page}
          onConfirm={() => action.run(confirmAsRead, request)}
          onEdit={onEdit}
          onDiscard={() => action.run(discardCandidate, request)}
        />
      ) : (
        <ReviewedCandidate
          candidate={candidate}
          label={label}
          entries={entries}
          onUndo={() => action.run(resetCandidate, request)}
        />
      )}
      <ActionError action={action} />
    </Card>
  );
}
