import { useState } from "react";
import { StyleSheet, useWindowDimensions, View } from "react-native";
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
const MAX_GROUP_WIDTH = 70;
const DATE_LABEL_WIDTH = 44;
const SECTION_COUNT = 3;
const AXIS_STEP_CENTS = 10_000;
const CENTS_PER_THOUSAND_DOLLARS = 100_000;
const SERIES = [
  { label: "Expected", field: "expected", color: "inputBorder" },
  { label: "Recorded", field: "recorded", color: "primaryText" },
];

function formatAxisCents(cents) {
  return cents < CENTS_PER_THOUSAND_DOLLARS
    ? formatCompactCents(cents)
    : `$${cents / CENTS_PER_THOUSAND_DOLLARS}k`;
}

// `rows` are ordered newest first.
export default function PayChart({ rows }) {
  const { colors } = useTheme();
  const [width, setWidth] = useState(0);
  const axisWidth = Y_AXIS_WIDTH * useWindowDimensions().fontScale;
  const chartedRows = rows
    .filter(({ figures }) => !figures.isPartial)
    .slice(0, MAX_CHARTED_PERIODS)
    .reverse();
  if (chartedRows.length === 0) return null;

  const plotWidth = width - axisWidth;
  const groupWidth = Math.min(MAX_GROUP_WIDTH, plotWidth / chartedRows.length);
  const barWidth = groupWidth * 0.35;
  const groupGap = groupWidth - 2 * barWidth - 1;
  const bars = chartedRows.flatMap(({ figures }) =>
    SERIES.map(({ field, color }, index) => ({
      value: Math.max(0, figures[field]),
      frontColor: colors[color],
      spacing: index === 0 ? 1 : groupGap,
    })),
  );
  const labelInterval = Math.ceil(DATE_LABEL_WIDTH / groupWidth);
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
              initialSpacing={0}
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
              yAxisLabelWidth={axisWidth}
              yAxisTextStyle={[TEXT_STYLES.caption, styles.axisText, { color: colors.textMuted }]}
              formatYLabel={(label) => formatAxisCents(Math.round(Number(label)))}
            />
          )}
        </View>
        <Row gap={0} style={[styles.dateAxis, { left: axisWidth }]}>
          {chartedRows
            .filter((row, index) => index % labelInterval === 0)
            .map(({ period }) => (
              <Caption
                key={period.id}
                allowFontScaling={false}
                style={[styles.axisText, { width: groupWidth * labelInterval }]}
              >
                {formatShortDate(period.startDate)}
              </Caption>
            ))}
        </Row>
      </View>
    </Card>
  );
}

const styles = StyleSheet.create({
  swatch: { width: 12, height: 12, borderRadius: 3 },
  chart: { height: 176, overflow: "hidden" },
  axisText: { fontSize: 11 },
  dateAxis: { position: "absolute", bottom: 0 },
});
