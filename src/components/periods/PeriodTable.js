import { StyleSheet } from "react-native";
import { formatValue } from "../../core/entries/entryValues";
import { sumPeriodFigures } from "../../core/periods/periodTotals";
import { formatDateRange } from "../../helpers/dates";
import { formatCents, formatSignedCents } from "../../helpers/money";
import { formatCount } from "../../helpers/numbers";
import AppText from "../AppText";
import Caption from "../Caption";
import Card from "../Card";
import Column from "../Column";
import { getDifferenceColor } from "../comparison/LineFigures";
import Divider from "../Divider";
import FigureCells from "../FigureCells";
import Icon from "../Icon";
import Row from "../Row";
import StatusPill from "../StatusPill";
import Touchable from "../Touchable";

const COLUMNS = [
  { label: "Gross", field: "recorded", format: formatCents },
  { label: "Expected", field: "expected", format: formatCents },
  { label: "Difference", field: "difference", format: formatSignedCents },
];

function toCells(figures) {
  return COLUMNS.map(({ label, field, format }) => ({
    label,
    text: figures[field] === null ? "—" : format(figures[field]),
    color: field === "difference" ? getDifferenceColor(figures.difference) : "text",
  }));
}

function describeHours({ hours, effectiveHourlyCents }) {
  if (hours === null) return "No hours logged";
  const rateText =
    effectiveHourlyCents === null ? "" : ` · ${formatCents(effectiveHourlyCents)} an hour`;
  return formatValue("hours", hours) + rateText;
}

function PeriodTableRow({ period, figures, onPress }) {
  const dates = formatDateRange(period.startDate, period.endDate);
  const cells = toCells(figures);
  const spokenParts = [
    dates,
    figures.isPartial && "partial",
    describeHours(figures),
    ...cells.map(({ label, text }) => `${label} ${text}`),
  ];
  return (
    <>
      <Divider />
      <Touchable
        aria-label={spokenParts.filter(Boolean).join(", ")}
        onPress={onPress}
        style={styles.row}
      >
        <Row>
          <Column fills>
            <AppText variant="strong">{dates}</AppText>
            <Caption>{describeHours(figures)}</Caption>
          </Column>
          {figures.isPartial && <StatusPill label="partial" tone="warning" />}
          <Icon name="chevron-right" size={18} color="textMuted" />
        </Row>
        <FigureCells cells={cells} />
      </Touchable>
    </>
  );
}

export default function PeriodTable({ rows, onOpenPeriod }) {
  const totals = sumPeriodFigures(rows.map(({ figures }) => figures));
  return (
    <Card>
      <Column role="group" aria-label="Total" style={styles.row}>
        <AppText variant="title">
          Total of {formatCount(totals.periodCount, "complete period")}
        </AppText>
        <Caption>{describeHours(totals)}</Caption>
        <FigureCells cells={toCells(totals)} />
      </Column>
      {rows.map((row) => (
        <PeriodTableRow key={row.period.id} {...row} onPress={() => onOpenPeriod(row.period.id)} />
      ))}
    </Card>
  );
}

const styles = StyleSheet.create({
  row: { gap: 6 },
});
