import { deleteAgreement, loadAgreementRecords } from "../../actions/agreements/agreementActions";
import ActionError from "../../components/ActionError";
import TermsText from "../../components/agreement/TermsText";
import Button from "../../components/Button";
import Caption from "../../components/Caption";
import Card from "../../components/Card";
import Heading from "../../components/Heading";
import PendingScreen from "../../components/PendingScreen";
import Row from "../../components/Row";
import Screen from "../../components/Screen";
import StatusPill from "../../components/StatusPill";
import { findAgreementInEffect } from "../../core/agreement/versions";
import { convertToIsoDate, formatDate, getToday } from "../../helpers/dates";
import { formatCount } from "../../helpers/numbers";
import useLoadRecords from "../../hooks/useLoadRecords";
import useRunAction from "../../hooks/useRunAction";

const TITLE = "Past versions";
const DELETE_CONFIRMATION = {
  title: "Delete this version?",
  message: "No saved period uses it.",
  label: "Delete",
};

function getVersionStatus(agreement, agreements) {
  if (agreement === findAgreementInEffect(agreements, getToday()))
    return { label: "Current", tone: "success" };
  if (agreement !== findAgreementInEffect(agreements, agreement.effectiveFrom))
    return { label: "Replaced" };
  return agreement.effectiveFrom > getToday()
    ? { label: "Upcoming", tone: "info" }
    : { label: "Earlier" };
}

function VersionCard({ agreement, agreements, periods, onCorrect }) {
  const deletion = useRunAction();
  const periodCount = periods.filter(({ agreementId }) => agreementId === agreement.id).length;
  const title = `From ${formatDate(agreement.effectiveFrom)}`;
  return (
    <Card gap={8} role="group" aria-label={title}>
      <Row wraps spreads>
        <Heading>{title}</Heading>
        <StatusPill {...getVersionStatus(agreement, agreements)} />
      </Row>
      <TermsText agreement={agreement} />
      <Caption>
        Saved {formatDate(convertToIsoDate(agreement.createdAt))} · Used by{" "}
        {formatCount(periodCount, "period")}
      </Caption>
      <Row wraps>
        <Button label="Correct it" variant="secondary" isCompact grows onPress={onCorrect} />
        {periodCount === 0 && agreements.length > 1 && (
          <Button
            label="Delete it"
            variant="neutral"
            isCompact
            grows
            onPress={() =>
              deletion.runDestructive(DELETE_CONFIRMATION, deleteAgreement, {
                agreementId: agreement.id,
              })
            }
          />
        )}
      </Row>
      <ActionError action={deletion} />
    </Card>
  );
}

export default function AgreementVersionsScreen({ navigation }) {
  const result = useLoadRecords(loadAgreementRecords);
  if (!result.data) return <PendingScreen title={TITLE} result={result} />;
  return (
    <Screen title={TITLE}>
      {result.data.agreements.map((agreement) => (
        <VersionCard
          key={agreement.id}
          agreement={agreement}
          {...result.data}
          onCorrect={() => navigation.push("Agreement", { agreementId: agreement.id })}
        />
      ))}
    </Screen>
  );
}
