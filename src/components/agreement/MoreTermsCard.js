import Card from "../Card";
import Disclosure from "../Disclosure";
import PercentField from "../PercentField";
import AgreementQuestion from "./AgreementQuestion";
import RetailTerms from "./RetailTerms";

export default function MoreTermsCard({ form, activeTerms }) {
  const holdsField = (name) =>
    name === "cardTipFee" || (!activeTerms.commission && name.startsWith("retailTiers"));
  const topics = [
    "Overtime",
    activeTerms.commission ? "draw" : "retail commission",
    activeTerms.settlementWindow && "weekly or daily settling",
    activeTerms.cardTipFee && "card fee on tips",
  ];
  return (
    <Card>
      <Disclosure
        label="More terms"
        description={topics.filter(Boolean).join(", ")}
        hasError={Object.keys(form.submission.fieldErrors).some(holdsField)}
      >
        {!activeTerms.commission && <RetailTerms form={form} activeTerms={activeTerms} />}
        {activeTerms.greaterOf && <AgreementQuestion form={form} name="greaterOfCounts" />}
        {activeTerms.serviceTiers && <AgreementQuestion form={form} name="tierBasis" />}
        {activeTerms.settlementWindow && <AgreementQuestion form={form} name="window" />}
        <AgreementQuestion form={form} name="overtime" />
        {activeTerms.workweek && <AgreementQuestion form={form} name="workweekStart" />}
        <AgreementQuestion form={form} name="drawMode" />
        {activeTerms.cardTipFee && (
          <PercentField
            label="Card fee taken from tips"
            hint="Leave blank if there is none."
            {...form.getFieldProps("cardTipFee")}
          />
        )}
      </Disclosure>
    </Card>
  );
}
