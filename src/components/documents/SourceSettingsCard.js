import { DOCUMENT_TYPES } from "../../constants/documentTypes";
import Button from "../Button";
import Card from "../Card";
import ChoiceGroup from "../ChoiceGroup";
import Disclosure from "../Disclosure";

const TYPE_CHOICES = Object.entries(DOCUMENT_TYPES).map(([value, { label }]) => ({ value, label }));

export default function SourceSettingsCard({ source, onReread, onEditColumns }) {
  const { staffNames = [], staffName, columns = [] } = source.details;
  return (
    <Card>
      <Disclosure
        label="Change how it's read"
        description={[DOCUMENT_TYPES[source.docType].label, staffName, source.displayName]
          .filter(Boolean)
          .join(" · ")}
      >
        <ChoiceGroup
          label="This document is a"
          isCompact
          choices={TYPE_CHOICES}
          value={source.docType}
          onChange={(docType) => onReread({ docType })}
        />
        {staffName && staffNames.length > 1 && (
          <ChoiceGroup
            label="You are"
            isCompact
            choices={staffNames.map((name) => ({ value: name, label: name }))}
            value={staffName}
            onChange={(name) => onReread({ options: { staffName: name } })}
          />
        )}
        {columns.length > 0 && (
          <Button
            label="Choose the columns"
            variant="secondary"
            isCompact
            onPress={onEditColumns}
          />
        )}
      </Disclosure>
    </Card>
  );
}
