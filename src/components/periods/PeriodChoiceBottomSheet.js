import { useState } from "react";
import { toggleValue } from "../../helpers/collections";
import { formatDateRange } from "../../helpers/dates";
import Button from "../Button";
import CheckboxRow from "../CheckboxRow";
import Column from "../Column";
import Sheet from "../Sheet";

const ROWS_PER_BATCH = 26;

export default function PeriodChoiceBottomSheet({ periods, selectedIds, onChange, onClose }) {
  const [visibleCount, setVisibleCount] = useState(ROWS_PER_BATCH);
  return (
    <Sheet title="Choose periods" onClose={onClose}>
      <Column>
        {periods.slice(0, visibleCount).map(({ id, startDate, endDate }) => (
          <CheckboxRow
            key={id}
            label={formatDateRange(startDate, endDate)}
            value={selectedIds.includes(id)}
            onChange={() => onChange(toggleValue(selectedIds, id))}
          />
        ))}
      </Column>
      {periods.length > visibleCount && (
        <Button
          label="Show older periods"
          variant="text"
          onPress={() => setVisibleCount(visibleCount + ROWS_PER_BATCH)}
        />
      )}
      <Button label="Done" onPress={onClose} />
    </Sheet>
  );
}
