import { useState } from "react";
import { FlatList, StyleSheet } from "react-native";
import { loadComparedPeriod } from "../../actions/periods/loadPeriods";
import { deletePeriod } from "../../actions/periods/periodActions";
import ActionTiles from "../../components/ActionTiles";
import Caption from "../../components/Caption";
import Column from "../../components/Column";
import EmptyState from "../../components/EmptyState";
import EntryGroupCard from "../../components/entries/EntryGroupCard";
import PeriodBottomSheet from "../../components/entries/PeriodBottomSheet";
import PendingScreen from "../../components/PendingScreen";
import ExpectedPayFooter from "../../components/periods/ExpectedPayFooter";
import ForecastBanner from "../../components/periods/ForecastBanner";
import SourceRow from "../../components/periods/SourceRow";
import Row from "../../components/Row";
import Screen from "../../components/Screen";
import SegmentedTabs from "../../components/SegmentedTabs";
import StatusPill from "../../components/StatusPill";
import SubmitButton from "../../components/SubmitButton";
import { PERIOD_STATUSES } from "../../constants/statuses";
import { groupEntries } from "../../core/entries/groupEntries";
import { formatDate, formatDateRange, formatShortDate } from "../../helpers/dates";
import useEntitlement from "../../hooks/useEntitlement";
import useLoadRecords from "../../hooks/useLoadRecords";
import useRunAction from "../../hooks/useRunAction";

const EMPTY_STATES = {
  entries: {
    icon: "scissors",
    title: "Nothing logged yet",
    message: "Log a day of work, or import a sales report, timecard or pay stub.",
  },
  sources: {
    icon: "file-text",
    title: "No documents yet",
    message: "Use Import to add a pay stub, sales report or timecard.",
  },
};

function createDeleteConfirmation(isPro) {
  const freePeriodWarning = isPro ? "" : " Deleting it doesn't give you another free period.";
  return {
    title: "Delete this period?",
    message: `Its entries, documents and report are deleted too. This can't be undone.${freePeriodWarning}`,
    label: "Delete",
  };
}

function PeriodSummary({ period, agreement, comparison }) {
  const termsText = agreement
    ? `Terms from ${formatDate(agreement.effectiveFrom)}`
    : "No pay terms yet";
  return (
    <Row>
      <Column fills>
        <Caption>
          Pay date {formatShortDate(period.payDate)} · {termsText}
        </Caption>
        {period.note !== "" && <Caption color="text">{period.note}</Caption>}
      </Column>
      <StatusPill {...PERIOD_STATUSES[comparison.status]} />
    </Row>
  );
}

export default function PeriodEditorScreen({ navigation, route }) {
  const { periodId, requestedSheet } = route.params;
  const { isPro } = useEntitlement();
  const deletion = useRunAction("This period couldn't be deleted. Try again.");
  const result = useLoadRecords(loadComparedPeriod, { periodId }, { isPaused: deletion.isPending });
  const [tab, setTab] = useState("entries");
  const [openedSheet, setOpenedSheet] = useState(null);
  if (!result.data) return <PendingScreen title="Pay period" result={result} />;

  const records = result.data;
  const { period, entries, sources, comparison } = records;
  const hasPendingAmounts = sources.some((source) => source.pendingCount > 0);
  const actions = [
    {
      label: "Log a day",
      icon: "calendar-plus",
      onPress: () => setOpenedSheet({ type: "logDay" }),
    },
    {
      label: "Import",
      icon: "scan-text",
      onPress: () => navigation.navigate("Import", { periodId }),
    },
    {
      label: "Type in a stub",
      icon: "receipt",
      onPress: () => setOpenedSheet({ type: "typeStub" }),
    },
    { label: "Add entry", icon: "plus", onPress: () => setOpenedSheet({ type: "addEntry" }) },
  ];
  const tabs = [
    { value: "entries", label: `Entries (${entries.length})` },
    {
      value: "sources",
      label: `Sources (${sources.length})${hasPendingAmounts ? " · to review" : ""}`,
    },
  ];

  const sheet = requestedSheet ? { type: requestedSheet } : openedSheet;
  function closeSheet() {
    setOpenedSheet(null);
    if (requestedSheet) navigation.setParams({ requestedSheet: null });
  }

  const renderEntryGroup = ({ item: group }) => (
    <EntryGroupCard group={group} sources={sources} onOpenSheet={setOpenedSheet} />
  );
  const renderSource = ({ item: source }) => (
    <SourceRow
      source={source}
      onPress={() => navigation.navigate("Review", { periodId, sourceId: source.id })}
    />
  );
  const confirmDeletion = () =>
    deletion.runDestructive(createDeleteConfirmation(isPro), deletePeriod, { periodId }, () =>
      navigation.popToTop(),
    );

  return (
    <Screen
      title={formatDateRange(period.startDate, period.endDate)}
      headerAction={{
        icon: "pencil",
        label: "Edit period",
        onPress: () => navigation.navigate("PeriodForm", { periodId }),
      }}
      isScrollable={false}
      footer={
        <ExpectedPayFooter
          comparison={comparison}
          onOpenComparison={() => navigation.navigate("Comparison", { periodId })}
        />
      }
      sheet={sheet && <PeriodBottomSheet {...sheet} records={records} onClose={closeSheet} />}
    >
      <FlatList
        data={tab === "entries" ? groupEntries(entries) : sources}
        renderItem={tab === "entries" ? renderEntryGroup : renderSource}
        contentContainerStyle={styles.list}
        ListHeaderComponent={
          <Column gap={12}>
            <PeriodSummary {...records} />
            <ActionTiles actions={actions} />
            <ForecastBanner records={records} />
            <SegmentedTabs tabs={tabs} value={tab} onChange={setTab} />
          </Column>
        }
        ListEmptyComponent={<EmptyState {...EMPTY_STATES[tab]} />}
        ListFooterComponent={
          <SubmitButton
            label="Delete period"
            icon="trash-2"
            variant="text"
            action={deletion}
            onPress={confirmDeletion}
          />
        }
      />
    </Screen>
  );
}

const styles = StyleSheet.create({
  list: { padding: 16, gap: 12 },
});
