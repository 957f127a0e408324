import { formatLineFigures } from "../../core/pay/formatLine";
import { formatSentence } from "../../core/pay/formatSentence";
import { listAvailableExplanations, selectReportLines } from "../../core/report/reportChoices";
import { toggleValue } from "../../helpers/collections";
import Card from "../Card";
import CheckboxRow from "../CheckboxRow";
import Disclosure from "../Disclosure";

function describeLine(line) {
  if (line.missing.length > 0) return "Missing inputs";
  if (line.difference === null) return "Not compared";
  return line.difference === 0
    ? "No difference"
    : `Difference ${formatLineFigures(line).difference}`;
}

export default function ReportLinesCard({ records, report, onChange }) {
  const { lines, total } = records.comparison;
  const includedIds = selectReportLines(records.comparison, report).map(({ id }) => id);
  const explanations = listAvailableExplanations(records, report);
  const { includedExplanationIds } = report.details;

  return (
    <Card title="Lines to include" gap={4}>
      {[...lines, total].map((line) => (
        <CheckboxRow
          key={line.id}
          label={line.label}
          description={describeLine(line)}
          value={includedIds.includes(line.id)}
          onChange={() =>
            onChange({
              includedItems: toggleValue(includedIds, line.id),
              details: { hasChosenItems: true },
            })
          }
        />
      ))}
      {explanations.length > 0 && (
        <Disclosure
          label="Add what would explain it"
          isInitiallyOpen={includedExplanationIds.length > 0}
        >
          {explanations.map(({ id, sentence }) => (
            <CheckboxRow
              key={id}
              label={formatSentence(sentence)}
              value={includedExplanationIds.includes(id)}
              onChange={() =>
                onChange({
                  details: { includedExplanationIds: toggleValue(includedExplanationIds, id) },
                })
              }
            />
          ))}
        </Disclosure>
      )}
    </Card>
  );
}
