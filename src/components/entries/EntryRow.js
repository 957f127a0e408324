import { ENTRY_KINDS } from "../../constants/entryKinds";
import { describeOrigin, getEntryLabel } from "../../core/entries/describeEntry";
import { formatEntryDates } from "../../core/entries/entryDates";
import { formatValue, getEntryValue, isPaidKind } from "../../core/entries/entryValues";
import { formatCents } from "../../helpers/money";
import { formatPercent } from "../../helpers/numbers";
import ListRow from "../ListRow";

export default function EntryRow({ entry, sources, showsDate = false, onPress }) {
  const isPaid = isPaidKind(entry.kind);
  const countedTone = isPaid ? "info" : "primary";
  const details = [
    entry.crossCheckOf && (isPaid ? "Replaced, not counted" : "Cross-check, not counted"),
    showsDate && entry.date && formatEntryDates(entry),
    entry.rateCents !== null && `At ${formatCents(entry.rateCents)} an hour`,
    entry.ratePct !== null && `At ${formatPercent(entry.ratePct)}`,
    (entry.sourceId || entry.copiedFromStub) && `From ${describeOrigin(entry, sources)}`,
  ];
  return (
    <ListRow
      icon={ENTRY_KINDS[entry.kind].icon}
      tone={entry.crossCheckOf ? "neutral" : countedTone}
      title={getEntryLabel(entry)}
      value={formatValue(entry.kind, getEntryValue(entry))}
      description={details.filter(Boolean).join(" · ") || null}
      onPress={onPress}
    />
  );
}
