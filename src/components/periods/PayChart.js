import { useState } from "react";
import { StyleSheet, View } from "react-native";
import { BarChart } from "react-native-gifted-charts";
import { TEXT_STYLES } from "../../assets/theme/typography";
import useTheme from "../../assets/theme/useTheme";
import { formatShortDate } from "../../helpers/dates";
import { formatCompactCents } from "../../helpers/money";
import Caption from "../Caption";
import Card from "../Card";
import Row from "../Row";

const MAX_CHARTED_PERIODS = 26;
const Y_AXIS_WIDTH = 52;
const SECTION_COUNT = 3;
const AXIS_STEP_CENTS = 10_000;
const SERIES = [
  { label: "Expected", field: "expected", color: "inputBorder" },
  { label: "Recorded", field: "recorded", color: "primaryText" },
];

// `rows` are ordered newest first.
export default function PayChart({ rows }) {
  const { colors } = useTheme();
  const [width, setWidth] = useState(0);
  const chartedRows = rows
    .filter(({ figures }) => !figures.isPartial)
    .slice(0, MAX_CHARTED_PERIODS)
    .reverse();
  if (chartedRows.length === 0) return null;

  const plotWidth = width - Y_AXIS_WIDTH;
  const groupWidth = plotWidth / chartedRows.length;
  const barWidth = Math.min(24, groupWidth * 0.35);
  const groupGap = groupWidth - 2 * barWidth - 1;
  const bars = chartedRows.flatMap(({ figures }) =>
    SERIES.map(({ field, color }, index) => ({
      value: Math.max(0, figures[field]),
      frontColor: colors[color],
      spacing: index === 0 ? 1 : groupGap,
    })),
  );
  const stepCents =
    Math.ceil(Math.max(1, ...bars.map(({ value }) => value)) / SECTION_COUNT / AXIS_STEP_CENTS) *
    AXIS_STEP_CENTS;

  return (
    <Card title="Expected and recorded pay" gap={8}>
      <Row gap={16} wraps>
        {SERIES.map(({ label, color }) => (
          <Row key={label} gap={6}>
            <View style={[styles.swatch, { backgroundColor: colors[color] }]} />
            <Caption>{label}</Caption>
          </Row>
        ))}
      </Row>
      <View
        accessible
        role="img"
        aria-label="Bar chart of expected and recorded pay. The table below has the figures."
        onLayout={({ nativeEvent }) => setWidth(nativeEvent.layout.width)}
        style={styles.chart}
      >
        <View inert>
          {plotWidth > 0 && (
            <BarChart
              data={bars}
              width={plotWidth}
              height={140}
              barWidth={barWidth}
              initialSpacing={groupGap / 2}
              endSpacing={0}
              maxValue={stepCents * SECTION_COUNT}
              noOfSections={SECTION_COUNT}
              barBorderTopLeftRadius={3}
              barBorderTopRightRadius={3}
              disableScroll
              disablePress
              rulesType="solid"
              rulesColor={colors.border}
              xAxisColor={colors.inputBorder}
              yAxisThickness={0}
              yAxisLabelWidth={Y_AXIS_WIDTH}
              yAxisTextStyle={[TEXT_STYLES.caption, styles.axisText, { color: colors.textMuted }]}
              formatYLabel={(label) => formatCompactCents(Math.round(Number(label)))}
            />
          )}
        </View>
      </View>
      <Row spreads style={styles.dateAxis}>
        <Caption>{formatShortDate(chartedRows[0].period.startDate)}</Caption>
        <Caption>{formatShortDate(chartedRows.at(-1).period.endDate)}</Caption>
      </Row>
    </Card>
  );
}

const styles = StyleSheet.create({
  swatch: { width: 12, height: 12, borderRadius: 3 },
  chart: { height: 164, overflow: "hidden" },
  axisText: { fontSize: 11 },
  dateAxis: { marginTop: -14, paddingLeft: Y_AXIS_WIDTH },
});
