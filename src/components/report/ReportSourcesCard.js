import { StyleSheet } from "react-native";
import { DOCUMENT_TYPES } from "../../constants/documentTypes";
import { buildFigureTable } from "../../core/report/evidence";
import { getPageKey } from "../../core/report/reportChoices";
import { toggleValue } from "../../helpers/collections";
import { formatCount } from "../../helpers/numbers";
import Caption from "../Caption";
import Card from "../Card";
import CheckboxRow from "../CheckboxRow";
import Column from "../Column";
import ListRow from "../ListRow";

function SourcePages({ source, pages, report, onChange, onRedact }) {
  const boxCount = report.redactions.filter(({ sourceId }) => sourceId === source.id).length;
  const { excludedPageKeys } = report.details;
  return (
    <Column style={styles.pages}>
      <ListRow
        icon="eye-off"
        title="Cover private details"
        description={`${formatCount(boxCount, "area")} covered`}
        onPress={() => onRedact(source.id)}
      />
      {pages.length > 1 &&
        pages.map((page) => (
          <CheckboxRow
            key={page.id}
            label={`Page ${page.pageNumber}`}
            value={!excludedPageKeys.includes(getPageKey(page))}
            onChange={() =>
              onChange({
                details: { excludedPageKeys: toggleValue(excludedPageKeys, getPageKey(page)) },
              })
            }
          />
        ))}
    </Column>
  );
}

export default function ReportSourcesCard({ records, report, onChange, onRedact }) {
  const { sources, pages } = records;
  return (
    <Card title="Documents to attach" gap={4}>
      {sources.length === 0 && (
        <Caption>This period has no documents. The report works without them.</Caption>
      )}
      {sources.map((source) => {
        const isIncluded = report.includedSourceIds.includes(source.id);
        const hasPages = source.format === "pages";
        return (
          <Column key={source.id}>
            <CheckboxRow
              label={DOCUMENT_TYPES[source.docType].label}
              description={
                hasPages
                  ? source.displayName
                  : `${source.displayName}, as a table of your confirmed figures only`
              }
              value={isIncluded}
              onChange={() =>
                onChange({ includedSourceIds: toggleValue(report.includedSourceIds, source.id) })
              }
            />
            {isIncluded && !hasPages && buildFigureTable(source, records, report) === null && (
              <Caption style={styles.pages}>
                None of its confirmed figures is used by the lines you included, or they are hidden,
                so it adds no page.
              </Caption>
            )}
            {isIncluded && hasPages && (
              <SourcePages
                source={source}
                pages={pages.filter(({ sourceId }) => sourceId === source.id)}
                report={report}
                onChange={onChange}
                onRedact={onRedact}
              />
            )}
          </Column>
        );
      })}
    </Card>
  );
}

const styles = StyleSheet.create({
  pages: { marginLeft: 34 },
});
