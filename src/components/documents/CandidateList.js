import { isSuggestion } from "../../core/documents/candidates";
import Banner from "../Banner";
import Button from "../Button";
import EmptyState from "../EmptyState";
import CandidateCard from "./CandidateCard";
import OtherAmountsCard from "./OtherAmountsCard";

const isListed = (candidate) => isSuggestion(candidate) || candidate.state === "confirmed";

function UndividedSalesBanner({ retailChoices: { categories, items }, onMarkRetail }) {
  if (categories.length + items.length === 0) {
    return (
      <Banner message="This document doesn't separate services from retail, so all sales are suggested as service sales. Edit them if they include retail." />
    );
  }
  return (
    <Banner
      message="This document doesn't separate services from retail, so sales count as services unless they are marked as retail."
      links={[{ label: "Mark retail categories or items", onPress: onMarkRetail }]}
    />
  );
}

export default function CandidateList({ review, onOpenSheet, onEnterManually }) {
  const { source, pages, candidates } = review;
  const listedCandidates = candidates.filter(isListed);
  const isSpreadsheet = source.format === "spreadsheet";
  const editCandidate = (candidate) =>
    onOpenSheet({ type: isSpreadsheet ? "dayFigures" : "candidate", candidate });

  return (
    <>
      {source.details.isSalesUndivided && (
        <UndividedSalesBanner
          retailChoices={source.details.retailChoices}
          onMarkRetail={() => onOpenSheet({ type: "retailChoices" })}
        />
      )}
      {listedCandidates.map((candidate) => (
        <CandidateCard
          key={candidate.id}
          candidate={candidate}
          review={review}
          onEdit={() => editCandidate(candidate)}
        />
      ))}
      {listedCandidates.length === 0 && (
        <EmptyState
          icon="scan-text"
          title="No figures to suggest"
          message={
            isSpreadsheet
              ? "No column has sales, tips or hours for this period's dates."
              : "Tap an amount on the page to use it, or turn the page if it is sideways."
          }
        >
          {isSpreadsheet && (
            <Button
              label="Pick the columns"
              variant="secondary"
              onPress={() => onOpenSheet({ type: "columns" })}
            />
          )}
          <Button label="Enter figures by hand" variant="secondary" onPress={onEnterManually} />
        </EmptyState>
      )}
      <OtherAmountsCard
        candidates={candidates.filter((candidate) => !isListed(candidate))}
        hasSeveralPages={pages.length > 1}
        onPickCandidate={editCandidate}
      />
    </>
  );
}
