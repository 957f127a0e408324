import { deleteEntries, reopenOverlap, updateEntry } from "../../actions/entries/entryActions";
import { describeOrigin, describeSourceRows } from "../../core/entries/describeEntry";
import { toEntryForm } from "../../core/entries/entryRules";
import { concernsEntry } from "../../core/entries/overlaps";
import useOpenEntrySource from "../../hooks/documents/useOpenEntrySource";
import useEditForm from "../../hooks/useEditForm";
import Banner from "../Banner";
import Button from "../Button";
import ListRow from "../ListRow";
import Sheet from "../Sheet";
import SubmitButton from "../SubmitButton";
import EntryFields from "./EntryFields";

const DELETE_CONFIRMATION = {
  title: "Delete this entry?",
  message: "The comparison will no longer use it.",
  label: "Delete",
};

export default function EditEntryBottomSheet({ records: { period, sources }, entry, onClose }) {
  const form = useEditForm(() => toEntryForm(entry));
  const { submission } = form;
  const openEntrySource = useOpenEntrySource(sources);
  const ids = { periodId: period.id, entryId: entry.id };
  const hasOverlap = period.overlapDecisions.some((decision) => concernsEntry(decision, entry));

  function showSource() {
    onClose();
    openEntrySource(entry);
  }

  return (
    <Sheet title="Edit entry" isDirty={form.isDirty} onClose={onClose}>
      {hasOverlap && !form.isDirty && (
        <Banner
          message={
            entry.crossCheckOf
              ? "Another record of this counts instead."
              : "Another record covers this too."
          }
          links={[
            {
              label: "Change which counts",
              onPress: () => submission.run(reopenOverlap, ids, onClose),
            },
          ]}
        />
      )}
      <EntryFields form={form} period={period} />
      {entry.sourceId && !form.isDirty && (
        <ListRow
          icon="scan-text"
          tone="neutral"
          title={`From ${describeOrigin(entry, sources)}`}
          description={describeSourceRows(entry.sourceRowNumbers) ?? "See it on the page"}
          onPress={showSource}
        />
      )}
      <SubmitButton
        label="Save entry"
        action={submission}
        onPress={() => submission.run(updateEntry, { ...ids, form: form.values }, onClose)}
      />
      <Button
        label="Delete entry"
        variant="danger"
        onPress={() =>
          submission.runDestructive(
            DELETE_CONFIRMATION,
            deleteEntries,
            { periodId: period.id, entryIds: [entry.id] },
            onClose,
          )
        }
      />
    </Sheet>
  );
}
