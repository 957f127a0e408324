import { useNavigation } from "@react-navigation/native";
import { addZeroEntry, copyStubFigure } from "../../actions/entries/entryActions";
import { changePeriodTerms } from "../../actions/periods/periodActions";
import { findOfferedAgreement } from "../../core/agreement/versions";
import { formatValue } from "../../core/entries/entryValues";
import { formatDate } from "../../helpers/dates";
import useRunAction from "../../hooks/useRunAction";
import ActionError from "../ActionError";
import AppText from "../AppText";
import Button from "../Button";
import Caption from "../Caption";
import Card from "../Card";
import Column from "../Column";
import Row from "../Row";

function MissingInputRow({ missing, records: { period, agreements }, onFix }) {
  const navigation = useNavigation();
  const action = useRunAction();
  const { kind, fix, stubValue } = missing;
  const periodId = period.id;
  const offeredAgreement =
    missing.id === "agreement" && findOfferedAgreement(agreements, period.startDate);

  const alternatives = [
    kind === "paidGross" && {
      label: "Import a stub",
      onPress: () => navigation.navigate("Import", { periodId }),
    },
    stubValue && {
      label: `Use the stub's figure (${formatValue(kind, stubValue)})`,
      onPress: () => action.run(copyStubFigure, { periodId, kind, value: stubValue }),
    },
    kind && {
      label: kind === "paidGross" ? "I was paid nothing" : "I had none",
      onPress: () =>
        action.run(addZeroEntry, { periodId, kind, date: fix.date, throughDate: fix.throughDate }),
    },
    offeredAgreement && {
      label: `Use the terms from ${formatDate(offeredAgreement.effectiveFrom)}`,
      onPress: () =>
        action.run(changePeriodTerms, { periodId, changes: { agreementId: offeredAgreement.id } }),
    },
  ].filter(Boolean);

  return (
    <Column gap={8} role="group" aria-label={`Missing: ${missing.label}`}>
      <Column>
        <AppText variant="strong">{missing.label}</AppText>
        <Caption>{missing.message}</Caption>
      </Column>
      <Row gap={8} wraps>
        <Button label={fix.label} variant="secondary" isCompact grows onPress={() => onFix(fix)} />
        {alternatives.map(({ label, onPress }) => (
          <Button key={label} label={label} variant="neutral" isCompact grows onPress={onPress} />
        ))}
      </Row>
      <ActionError action={action} />
    </Column>
  );
}

export default function MissingInputsCard({ records, onFix }) {
  const { missing } = records.comparison;
  if (missing.length === 0) return null;
  return (
    <Card title="Missing Inputs" gap={16} role="region" aria-label="Missing Inputs">
      {missing.map((missingInput) => (
        <MissingInputRow
          key={missingInput.id}
          missing={missingInput}
          records={records}
          onFix={onFix}
        />
      ))}
    </Card>
  );
}
