import { useState } from "react";
import { countCrossCheck } from "../../actions/entries/entryActions";
import { loadComparedPeriod } from "../../actions/periods/loadPeriods";
import { changePeriodTerms } from "../../actions/periods/periodActions";
import ActionError from "../../components/ActionError";
import Button from "../../components/Button";
import Caption from "../../components/Caption";
import AnswerCard from "../../components/comparison/AnswerCard";
import EffectiveRateCard from "../../components/comparison/EffectiveRateCard";
import ExplanationsCard from "../../components/comparison/ExplanationsCard";
import LineCard from "../../components/comparison/LineCard";
import MissingInputsCard from "../../components/comparison/MissingInputsCard";
import NoticeList from "../../components/comparison/NoticeList";
import PeriodBottomSheet from "../../components/entries/PeriodBottomSheet";
import Heading from "../../components/Heading";
import PendingScreen from "../../components/PendingScreen";
import ForecastBanner from "../../components/periods/ForecastBanner";
import Screen from "../../components/Screen";
import { DISCLAIMER } from "../../constants/legalText";
import useOpenEntrySource from "../../hooks/documents/useOpenEntrySource";
import useLoadRecords from "../../hooks/useLoadRecords";
import useRunAction from "../../hooks/useRunAction";

const TITLE = "Comparison";

function Comparison({ records, navigation }) {
  const { period, entries, sources, comparison } = records;
  const periodId = period.id;
  const [sheet, setSheet] = useState(null);
  const quickFix = useRunAction();
  const openEntrySource = useOpenEntrySource(sources);

  const fixHandlers = {
    addEntry: setSheet,
    typeStub: setSheet,
    splitEntry: ({ type, entryId }) =>
      setSheet({ type, entry: entries.find(({ id }) => id === entryId) }),
    countCrossCheck: ({ entryId }) => quickFix.run(countCrossCheck, { periodId, entryId }),
    changePeriod: ({ changes }) => quickFix.run(changePeriodTerms, { periodId, changes }),
    reviewSource: ({ sourceId }) => navigation.navigate("Review", { periodId, sourceId }),
    viewEntries: () => navigation.popTo("PeriodEditor", { periodId }),
    editAgreement: () => navigation.navigate("Agreement", { agreementId: period.agreementId }),
    editPeriod: () => navigation.navigate("PeriodForm", { periodId }),
  };
  const applyFix = (fix) => fixHandlers[fix.type](fix);

  function openEntry(entry) {
    const hasPagePosition = entry.sourceId !== null && entry.sourceRowNumbers === null;
    if (hasPagePosition) openEntrySource(entry);
    else setSheet({ type: "editEntry", entry });
  }

  return (
    <Screen
      title={TITLE}
      footer={
        records.agreement && (
          <Button
            label="Build a report"
            icon="file-text"
            variant={comparison.status === "draft" ? "secondary" : "primary"}
            onPress={() => navigation.navigate("ReportBuilder", { periodId })}
          />
        )
      }
      sheet={
        sheet && <PeriodBottomSheet {...sheet} records={records} onClose={() => setSheet(null)} />
      }
    >
      <AnswerCard period={period} comparison={comparison} />
      <NoticeList notices={comparison.notices} sources={sources} onFix={applyFix} />
      <ActionError action={quickFix} />
      <MissingInputsCard records={records} onFix={applyFix} />
      <ExplanationsCard records={records} />
      <ForecastBanner records={records} />
      <Heading>Line by line</Heading>
      {comparison.lines.map((line) => (
        <LineCard key={line.id} line={line} records={records} onOpenEntry={openEntry} />
      ))}
      <LineCard
        line={comparison.total}
        isPartial={comparison.isPartial}
        records={records}
        onOpenEntry={openEntry}
      />
      <EffectiveRateCard comparison={comparison} />
      <Caption>{DISCLAIMER}</Caption>
    </Screen>
  );
}

export default function ComparisonScreen({ navigation, route }) {
  const result = useLoadRecords(loadComparedPeriod, { periodId: route.params.periodId });
  return result.data ? (
    <Comparison records={result.data} navigation={navigation} />
  ) : (
    <PendingScreen title={TITLE} result={result} />
  );
}
