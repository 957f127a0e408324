import { LIMITS } from "../../constants/limits";
import { EMPTY_TIER_ROW } from "../../core/agreement/agreementForm";
import { formatCompactCents, parseCents } from "../../helpers/money";
import AppText from "../AppText";
import Button from "../Button";
import Caption from "../Caption";
import Column from "../Column";
import FieldGrid from "../FieldGrid";
import IconButton from "../IconButton";
import MoneyField from "../MoneyField";
import PercentField from "../PercentField";
import Row from "../Row";

const TIER_FIELD_WIDTH = 100;

function formatMoneyEdge(text) {
  const cents = parseCents(text);
  return cents === null ? null : formatCompactCents(cents);
}

const EDGE_UNITS = {
  sales: { EdgeField: MoneyField, formatEdge: formatMoneyEdge },
  salesPerHour: {
    EdgeField: MoneyField,
    formatEdge: (text) => formatMoneyEdge(text)?.concat(" an hour"),
  },
  shareOfService: {
    EdgeField: PercentField,
    formatEdge: (text) => (text === "" ? null : `${text}%`),
  },
};

// One row is a single rate. Each further row starts where the row above it ends.
export default function TierTable({ form, name, tierBasis, rateLabel, rateHint, tierLabel }) {
  const rows = form.values[name];
  const { EdgeField, formatEdge } = EDGE_UNITS[tierBasis];
  const setRows = (newRows) => form.updateValues({ [name]: newRows });
  const firstEdge = formatEdge(rows[0].to);

  const getCellProps = (rowIndex, column) => ({
    value: rows[rowIndex][column],
    error: form.submission.fieldErrors[`${name}.${rowIndex}.${column}`],
    onChange: (text) =>
      setRows(rows.map((row, index) => (index === rowIndex ? { ...row, [column]: text } : row))),
  });

  // The last remaining row inherits the old last row's end, which is normally open.
  function removeRow(rowIndex) {
    const remainingRows = rows.filter((row, index) => index !== rowIndex);
    setRows([...remainingRows.slice(0, -1), { ...remainingRows.at(-1), to: rows.at(-1).to }]);
  }

  function renderRow(row, index) {
    const rowLabel = `${tierLabel} ${index + 1}`;
    const startText =
      formatEdge(index === 0 ? "0" : rows[index - 1].to) ?? "the end of the tier above";
    return (
      <Column key={index}>
        <Row>
          <Column fills>
            <AppText variant="strong">
              {rowLabel}: from {startText}
            </AppText>
          </Column>
          <IconButton
            icon="trash-2"
            color="textMuted"
            label={`Remove ${rowLabel.toLowerCase()}`}
            onPress={() => removeRow(index)}
          />
        </Row>
        <FieldGrid>
          <EdgeField
            label="Up to"
            aria-label={`${rowLabel} up to`}
            placeholder={index === rows.length - 1 ? "No limit" : ""}
            basis={TIER_FIELD_WIDTH}
            {...getCellProps(index, "to")}
          />
          <PercentField
            label="Rate"
            aria-label={`${rowLabel} rate`}
            basis={TIER_FIELD_WIDTH}
            {...getCellProps(index, "rate")}
          />
        </FieldGrid>
      </Column>
    );
  }

  return (
    <>
      {rows.length === 1 ? (
        <PercentField label={rateLabel} hint={rateHint} {...getCellProps(0, "rate")} />
      ) : (
        rows.map(renderRow)
      )}
      {rows.length > 1 && firstEdge && (
        <Caption>
          Exactly {firstEdge} is in {tierLabel.toLowerCase()} 2.
        </Caption>
      )}
      {rows.length < LIMITS.maxTierCount && (
        <Button
          label={`Add a ${tierLabel.toLowerCase()}`}
          icon="plus"
          variant="secondary"
          isCompact
          onPress={() => setRows([...rows, EMPTY_TIER_ROW])}
        />
      )}
    </>
  );
}
