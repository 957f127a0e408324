import { useState } from "react";
import { loadAllPeriods, loadSelectedPeriods } from "../../actions/periods/loadPeriods";
import Button from "../../components/Button";
import Caption from "../../components/Caption";
import ChoiceGroup from "../../components/ChoiceGroup";
import EmptyState from "../../components/EmptyState";
import PendingScreen from "../../components/PendingScreen";
import PayChart from "../../components/periods/PayChart";
import PeriodChoiceBottomSheet from "../../components/periods/PeriodChoiceBottomSheet";
import PeriodTable from "../../components/periods/PeriodTable";
import Screen from "../../components/Screen";
import ActionError from "../../components/ActionError";
import { toPeriodFigures } from "../../core/periods/periodTotals";
import useEntitlement from "../../hooks/useEntitlement";
import useLoadRecords from "../../hooks/useLoadRecords";
import useRunAction from "../../hooks/useRunAction";

const TITLE = "Compare Periods";
const CUSTOM_SELECTION = "custom";
const SELECTION_CHOICES = [
  ...[6, 12, 26].map((count) => ({ value: count, label: `Last ${count}` })),
  { value: CUSTOM_SELECTION, label: "Choose…" },
];

function PeriodComparison({ navigation }) {
  const [selection, setSelection] = useState({ latestCount: SELECTION_CHOICES[0].value });
  const [choosablePeriods, setChoosablePeriods] = useState(null);
  const listing = useRunAction("Your periods couldn't be listed. Try again.");
  const result = useLoadRecords(loadSelectedPeriods, selection);
  if (!result.data) return <PendingScreen title={TITLE} result={result} />;

  const rows = result.data.map(({ period, comparison }) => ({
    period,
    figures: toPeriodFigures(comparison),
  }));

  function selectChoice(value) {
    if (value === CUSTOM_SELECTION) listing.run(loadAllPeriods, {}, setChoosablePeriods);
    else setSelection({ latestCount: value });
  }

  const sheet = choosablePeriods && (
    <PeriodChoiceBottomSheet
      periods={choosablePeriods}
      selectedIds={selection.periodIds ?? rows.map(({ period }) => period.id)}
      onChange={(periodIds) => setSelection({ periodIds })}
      onClose={() => setChoosablePeriods(null)}
    />
  );

  return (
    <Screen title={TITLE} sheet={sheet}>
      <ChoiceGroup
        label="Periods to compare"
        hidesLabel
        isCompact
        choices={SELECTION_CHOICES}
        value={selection.latestCount ?? CUSTOM_SELECTION}
        onChange={selectChoice}
      />
      <ActionError action={listing} />
      {rows.length === 0 ? (
        <EmptyState
          icon="chart-column"
          title="No periods to compare"
          message="Choose some above, or create one from History."
        />
      ) : (
        <>
          <PayChart rows={rows} />
          <PeriodTable
            rows={rows}
            onOpenPeriod={(periodId) => navigation.navigate("Comparison", { periodId })}
          />
          <Caption>
            Partial periods stay out of the total and the chart. The hourly figure is recorded gross
            pay divided by hours.
          </Caption>
        </>
      )}
    </Screen>
  );
}

// A subscription can end while this screen is open.
export default function ComparePeriodsScreen({ navigation }) {
  const { isPro } = useEntitlement();
  if (isPro) return <PeriodComparison navigation={navigation} />;
  return (
    <Screen title={TITLE}>
      <EmptyState
        icon="lock"
        title="Part of Pro"
        message="Each period's own comparison is still open from History."
      >
        <Button label="See Pro" onPress={() => navigation.navigate("Paywall")} />
      </EmptyState>
    </Screen>
  );
}
