import { parseAgreementForm } from "../../core/agreement/agreementForm";
import { describeExample } from "../../core/agreement/describeExample";
import AppText from "../AppText";
import Caption from "../Caption";
import Card from "../Card";
import TermsText from "./TermsText";

export default function TermsSummaryCard({ values }) {
  const { terms, fieldErrors } = parseAgreementForm(values);
  const areRatesComplete = Object.keys(fieldErrors).every((name) => name === "tips");
  return (
    <Card title="Your terms in words" gap={8}>
      {areRatesComplete ? (
        <>
          <TermsText agreement={terms} includesTips={values.tips !== null} />
          <AppText variant="strong" color="primaryText">
            {describeExample(terms)}
          </AppText>
        </>
      ) : (
        <Caption>Fill in the rates above to read your terms back, with an example.</Caption>
      )}
    </Card>
  );
}
