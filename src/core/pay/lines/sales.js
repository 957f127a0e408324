// The parts that service and retail commission share.
import Fraction from "fraction.js";
import { ENTRY_KINDS } from "../../../constants/entryKinds";
import { groupBy } from "../../../helpers/collections";
import { filterByKind, sumEntryValues } from "../../entries/entryValues";
import { applyPercent, sumFractions } from "../arithmetic";
import { toSalesFigure } from "../figures";
import { createBlocker, FIXES } from "../missingInputs";
import { createRateStep } from "../tiers";
import { formatWindow } from "../windows";

const REFUND_KINDS = { serviceSales: "serviceRefunds", retailSales: "retailRefunds" };

export function hasOwnRateSales(entries, salesKind) {
  return entries.some((entry) => entry.kind === salesKind && entry.ratePct > 0);
}

// Sales with their own rate stay out of the tiers, so they are not part of `netSales`.
export function calculateNetSales(entries, salesKind) {
  const salesEntries = filterByKind(entries, salesKind).filter((entry) => entry.ratePct === null);
  const refundEntries = filterByKind(entries, REFUND_KINDS[salesKind]);
  const salesCents = sumEntryValues(salesEntries);
  const refundCents = sumEntryValues(refundEntries);
  const netSales = new Fraction(salesCents - refundCents);

  const steps = [[`${ENTRY_KINDS[salesKind].label}: `, toSalesFigure(salesCents)]];
  if (refundCents !== 0) {
    steps.push(["Less ", toSalesFigure(refundCents), " of refunds = ", toSalesFigure(netSales)]);
  }
  const listSignedCents = () => [
    ...salesEntries.map((entry) => entry.amountCents),
    ...refundEntries.map((entry) => -entry.amountCents),
  ];
  return { netSales, steps, listSignedCents };
}

// Adds the commission on sales that carry their own rate to the tiered `result`.
export function addOwnRateCommission(result, entries, salesKind) {
  const ownRateEntries = filterByKind(entries, salesKind).filter((entry) => entry.ratePct !== null);
  if (result.missing || ownRateEntries.length === 0) return result;

  const amounts = ownRateEntries.map((entry) => applyPercent(entry.amountCents, entry.ratePct));
  const steps = [...groupBy(ownRateEntries, (entry) => entry.ratePct)].map(
    ([ratePct, rateEntries]) => [
      "At their own rate: ",
      ...createRateStep(sumEntryValues(rateEntries), ratePct),
    ],
  );
  return {
    ...result,
    amount: result.amount.add(sumFractions(amounts)),
    steps: [...result.steps, ...steps],
    listEntryAmounts: result.listEntryAmounts && (() => [...result.listEntryAmounts(), ...amounts]),
  };
}

export function createOutsideTiersBlocker(salesKind, base, range) {
  const { label } = ENTRY_KINDS[salesKind];
  const id = `outsideTiers:${salesKind}:${range.startDate}`;
  return base.lt(0)
    ? createBlocker(
        id,
        `${label} below zero`,
        `Refunds and fees for ${formatWindow(range)} are larger than the sales, and no tier covers that.`,
        FIXES.viewEntries,
      )
    : createBlocker(
        id,
        `${label} past your last tier`,
        `Your last tier has an end, and the sales for ${formatWindow(range)} reach it.`,
        FIXES.editAgreement,
      );
}
