import Card from "../Card";
import MoneyField from "../MoneyField";
import PercentField from "../PercentField";
import AgreementQuestion from "./AgreementQuestion";
import RetailTerms from "./RetailTerms";
import TierTable from "./TierTable";

export default function CommissionCards({ form, activeTerms }) {
  const { productFeeType, tierBasis } = form.values;
  const feeHint =
    productFeeType === "actual" ? "You'll log or import the fees charged in each period." : null;
  return (
    <>
      <Card title="Services" gap={14}>
        <TierTable
          form={form}
          name="tiers"
          tierBasis={tierBasis}
          rateLabel="Service commission rate"
          tierLabel="Tier"
        />
        {activeTerms.serviceTiers && <AgreementQuestion form={form} name="tierMode" />}
        <AgreementQuestion form={form} name="productFeeType" hint={feeHint} />
        {productFeeType === "percent" && (
          <PercentField label="Fee percent" {...form.getFieldProps("feePercent")} />
        )}
        {productFeeType === "flatPerTicket" && (
          <MoneyField label="Fee per ticket" {...form.getFieldProps("feePerTicket")} />
        )}
        {activeTerms.productFee && <AgreementQuestion form={form} name="commissionBase" />}
      </Card>
      <Card title="Retail" gap={14}>
        <RetailTerms form={form} activeTerms={activeTerms} />
      </Card>
    </>
  );
}
