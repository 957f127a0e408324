import { findAgreementById, findOfferedAgreement } from "../../core/agreement/versions";
import { formatDate } from "../../helpers/dates";
import TermsText from "../agreement/TermsText";
import Button from "../Button";
import Caption from "../Caption";
import Card from "../Card";

export default function PeriodTermsCard({ form, agreements }) {
  const { agreementId, startDate } = form.values;
  const linkedAgreement = findAgreementById(agreements, agreementId);
  const offeredAgreement = findOfferedAgreement(agreements, startDate);

  return (
    <Card title="Pay terms" gap={8}>
      {linkedAgreement ? (
        <>
          <Caption>The version from {formatDate(linkedAgreement.effectiveFrom)}</Caption>
          <TermsText agreement={linkedAgreement} />
        </>
      ) : (
        <Caption>
          No pay terms cover these dates yet. You can save the period now and add them later.
        </Caption>
      )}
      {offeredAgreement !== linkedAgreement && (
        <Button
          label={`Use the terms from ${formatDate(offeredAgreement.effectiveFrom)}`}
          variant="secondary"
          isCompact
          onPress={() => form.updateValues({ agreementId: offeredAgreement.id })}
        />
      )}
    </Card>
  );
}
