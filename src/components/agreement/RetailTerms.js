import AgreementQuestion from "./AgreementQuestion";
import TierTable from "./TierTable";

export default function RetailTerms({ form, activeTerms }) {
  return (
    <>
      {activeTerms.retailTiers && <AgreementQuestion form={form} name="retailTierBasis" />}
      <TierTable
        form={form}
        name="retailTiers"
        tierBasis={form.values.retailTierBasis}
        rateLabel="Retail commission rate"
        rateHint="Leave blank if you earn none."
        tierLabel="Retail tier"
      />
      {activeTerms.retailTiers && <AgreementQuestion form={form} name="retailTierMode" />}
    </>
  );
}
