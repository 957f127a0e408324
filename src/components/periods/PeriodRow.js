import { StyleSheet } from "react-native";
import { OUTCOMES, PERIOD_STATUSES } from "../../constants/statuses";
import { describeOutcome } from "../../core/pay/describeOutcome";
import { formatDateRange } from "../../helpers/dates";
import { formatSignedCents } from "../../helpers/money";
import AppText from "../AppText";
import Caption from "../Caption";
import Card from "../Card";
import Column from "../Column";
import IconChip from "../IconChip";
import Row from "../Row";
import StatusPill from "../StatusPill";

export default function PeriodRow({ period, comparison, onPress }) {
  const { tone, icon } = OUTCOMES[comparison.outcome];
  const status = PERIOD_STATUSES[comparison.status];
  const { summary } = describeOutcome(comparison);
  const dates = formatDateRange(period.startDate, period.endDate);
  const { difference } = comparison.total;

  return (
    <Card
      aria-label={`${dates}, ${status.label}, ${summary}`}
      onPress={onPress}
      style={styles.card}
    >
      <Row gap={12}>
        <IconChip icon={icon} tone={tone} size={40} />
        <Column fills gap={4}>
          <AppText variant="strong">{dates}</AppText>
          <Caption>{summary}</Caption>
          <Row gap={4} wraps spreads>
            <StatusPill {...status} />
            {difference !== null && (
              <AppText variant="figure" color={`${tone}Text`}>
                {formatSignedCents(difference)}
              </AppText>
            )}
          </Row>
        </Column>
      </Row>
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { marginHorizontal: 16, marginBottom: 10 },
});
