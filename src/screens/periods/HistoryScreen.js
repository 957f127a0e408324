import { useState } from "react";
import { FlatList, StyleSheet } from "react-native";
import { useSafeAreaInsets } from "react-native-safe-area-context";
import { loadHistory } from "../../actions/periods/loadPeriods";
import Card from "../../components/Card";
import Column from "../../components/Column";
import EmptyState from "../../components/EmptyState";
import Heading from "../../components/Heading";
import ListRow from "../../components/ListRow";
import PendingState from "../../components/PendingState";
import AdBanner from "../../components/periods/AdBanner";
import HistoryHeader from "../../components/periods/HistoryHeader";
import NewPeriodButtons from "../../components/periods/NewPeriodButtons";
import PeriodRow from "../../components/periods/PeriodRow";
import Screen from "../../components/Screen";
import StatusBarBackground from "../../components/StatusBarBackground";
import useEntitlement from "../../hooks/useEntitlement";
import useLoadRecords from "../../hooks/useLoadRecords";

const ROWS_PER_PAGE = 15;

function HistoryIntro({ history, onOpenAgreement }) {
  return (
    <Column gap={14} style={styles.intro}>
      {!history.hasAgreement && (
        <Card>
          <ListRow
            icon="file-pen-line"
            title="Start with your pay terms"
            description="They turn your work into expected pay."
            onPress={onOpenAgreement}
          />
        </Card>
      )}
      {history.periodCount === 0 ? (
        <Card>
          <EmptyState
            icon="calendar-plus"
            title="Add your first pay period"
            message="Log your work as you go, or start from a stub you already have."
          >
            <NewPeriodButtons />
          </EmptyState>
        </Card>
      ) : (
        <>
          <NewPeriodButtons />
          <Heading>History</Heading>
        </>
      )}
    </Column>
  );
}

export default function HistoryScreen({ navigation }) {
  const { isPro } = useEntitlement();
  const insets = useSafeAreaInsets();
  const [rowCount, setRowCount] = useState(ROWS_PER_PAGE);
  const result = useLoadRecords(loadHistory, { rowCount });
  const rows = result.data?.rows ?? [];

  function loadNextPage() {
    if (rows.length < result.data?.periodCount) setRowCount(rows.length + ROWS_PER_PAGE);
  }

  const listHeader = (
    <>
      <HistoryHeader
        latestRow={rows.find(({ comparison }) => comparison.total.expected !== null)}
      />
      {result.data ? (
        <HistoryIntro
          history={result.data}
          onOpenAgreement={() => navigation.navigate("Agreement")}
        />
      ) : (
        <PendingState result={result} />
      )}
    </>
  );

  return (
    <Screen isScrollable={false}>
      <StatusBarBackground />
      <FlatList
        data={rows}
        keyExtractor={({ period }) => period.id}
        renderItem={({ item }) => (
          <PeriodRow
            {...item}
            onPress={() => navigation.navigate("PeriodEditor", { periodId: item.period.id })}
          />
        )}
        ListHeaderComponent={listHeader}
        onEndReached={loadNextPage}
        onEndReachedThreshold={0.5}
        bounces={false}
        contentContainerStyle={{ paddingBottom: insets.bottom + 12 }}
      />
      {!isPro && <AdBanner />}
    </Screen>
  );
}

const styles = StyleSheet.create({
  intro: { padding: 16, paddingBottom: 10 },
});
