import { loadAgreementRecords } from "../../actions/agreements/agreementActions";
import TermsText from "../../components/agreement/TermsText";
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

const TITLE = "Past versions";

function getVersionStatus(agreement, agreements) {
  if (agreement === findAgreementInEffect(agreements, getToday()))
    return { label: "Current", tone: "success" };
  if (agreement !== findAgreementInEffect(agreements, agreement.effectiveFrom))
    return { label: "Replaced" };
  return agreement.effectiveFrom > getToday()
    ? { label: "Upcoming", tone: "info" }
    : { label: "Earlier" };
}

export default function AgreementVersionsScreen() {
  const result = useLoadRecords(loadAgreementRecords);
  if (!result.data) return <PendingScreen title={TITLE} result={result} />;

  const { agreements, periods } = result.data;
  const countLinkedPeriods = (agreement) =>
    periods.filter(({ agreementId }) => agreementId === agreement.id).length;
  return (
    <Screen title={TITLE}>
      {agreements.map((agreement) => (
        <Card key={agreement.id} gap={8}>
          <Row wraps spreads>
            <Heading>From {formatDate(agreement.effectiveFrom)}</Heading>
            <StatusPill {...getVersionStatus(agreement, agreements)} />
          </Row>
          <TermsText agreement={agreement} />
          <Caption>
            Saved {formatDate(convertToIsoDate(agreement.createdAt))} · Used by{" "}
            {formatCount(countLinkedPeriods(agreement), "period")}
          </Caption>
        </Card>
      ))}
    </Screen>
  );
}
