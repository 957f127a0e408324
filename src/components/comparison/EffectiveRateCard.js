import { formatValue } from "../../core/entries/entryValues";
import { formatCents } from "../../helpers/money";
import Card from "../Card";
import FeatureRow from "../FeatureRow";

export default function EffectiveRateCard({ comparison }) {
  const { hours, effectiveHourlyCents, effectiveHourlyWithoutTipsCents } = comparison;
  if (effectiveHourlyCents === null) return null;

  const includesTips =
    effectiveHourlyWithoutTipsCents !== null &&
    effectiveHourlyWithoutTipsCents !== effectiveHourlyCents;
  const tipsText = includesTips
    ? ` Without payroll tips it is ${formatCents(effectiveHourlyWithoutTipsCents)}.`
    : "";
  return (
    <Card>
      <FeatureRow
        icon="trending-up"
        title={`${formatCents(effectiveHourlyCents)} an hour`}
        description={`Recorded gross pay over ${formatValue("hours", hours)}.${tipsText}`}
      />
    </Card>
  );
}
