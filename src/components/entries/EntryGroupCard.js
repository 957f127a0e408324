import { memo } from "react";
import { StyleSheet } from "react-native";
import Button from "../Button";
import Card from "../Card";
import Column from "../Column";
import Heading from "../Heading";
import Row from "../Row";
import EntryRow from "./EntryRow";

function EntryGroupCard({ group: { title, entries }, sources, onOpenSheet }) {
  const typedEntries = entries.filter(
    ({ sourceId, copiedFromStub }) => sourceId === null && !copiedFromStub,
  );
  return (
    <Card gap={2}>
      <Row>
        <Column fills>
          <Heading variant="label" color="textMuted">
            {title}
          </Heading>
        </Column>
        {typedEntries.length > 1 && (
          <Column style={styles.editButton}>
            <Button
              label="Edit all"
              aria-label={`Edit all of ${title}`}
              variant="text"
              isCompact
              onPress={() => onOpenSheet({ type: "editGroup", title, entries: typedEntries })}
            />
          </Column>
        )}
      </Row>
      {entries.map((entry) => (
        <EntryRow
          key={entry.id}
          entry={entry}
          sources={sources}
          onPress={() => onOpenSheet({ type: "editEntry", entry })}
        />
      ))}
    </Card>
  );
}

// Each reload creates new objects, so the props are compared by value. `onOpenSheet` is stable.
const serializeProps = ({ group, sources }) =>
  JSON.stringify([group, sources.map(({ docType }) => docType)]);

export default memo(
  EntryGroupCard,
  (previous, next) => serializeProps(previous) === serializeProps(next),
);

const styles = StyleSheet.create({
  editButton: { marginVertical: -9, marginRight: -10 },
});
