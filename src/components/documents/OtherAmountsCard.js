import { useState } from "react";
import Button from "../Button";
import Card from "../Card";
import Column from "../Column";
import Disclosure from "../Disclosure";
import ListRow from "../ListRow";

const ROWS_PER_BATCH = 60;

export default function OtherAmountsCard({ candidates, hasSeveralPages, onPickCandidate }) {
  const [visibleCount, setVisibleCount] = useState(ROWS_PER_BATCH);
  if (candidates.length === 0) return null;

  return (
    <Card>
      <Disclosure
        label={`Other amounts (${candidates.length})`}
        description="Pick one here, or tap it on the page."
      >
        <Column>
          {candidates.slice(0, visibleCount).map((candidate) => (
            <ListRow
              key={candidate.id}
              icon="scan-text"
              tone="neutral"
              title={candidate.text}
              description={
                [candidate.label, hasSeveralPages && `Page ${candidate.pageNumber}`]
                  .filter(Boolean)
                  .join(" · ") || null
              }
              trailingIcon="plus"
              onPress={() => onPickCandidate(candidate)}
            />
          ))}
        </Column>
        {candidates.length > visibleCount && (
          <Button
            label="Show more"
            variant="text"
            onPress={() => setVisibleCount(visibleCount + ROWS_PER_BATCH)}
          />
        )}
      </Disclosure>
    </Card>
  );
}
