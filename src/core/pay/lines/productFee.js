import Fraction from "fraction.js";
import { getActiveFeeType } from "../../agreement/terms";
import { filterByKind, hasKind, sumEntryValues } from "../../entries/entryValues";
import { applyPercent, ZERO } from "../arithmetic";
import { toMoneyFigure, toPercentFigure, toSalesFigure, toTicketsFigure } from "../figures";
import { findMissingKinds } from "../missingInputs";
import { calculateNetSales } from "./sales";

export const toFeeFigure = (value) => toMoneyFigure(value, "fees");

const FEE_TYPES = {
  none: { requiredKinds: [], calculateFee: () => ({ amount: ZERO, steps: [] }) },
  percent: {
    requiredKinds: ["serviceSales"],
    calculateFee({ productFeeValue }, entries) {
      const { netSales } = calculateNetSales(entries, "serviceSales");
      const amount = applyPercent(netSales, productFeeValue);
      const factors = [toSalesFigure(netSales), " × ", toPercentFigure(productFeeValue, "fees")];
      return { amount, steps: [["Product fee: ", ...factors, " = ", toFeeFigure(amount)]] };
    },
  },
  flatPerTicket: {
    requiredKinds: ["ticketCount"],
    calculateFee({ productFeeValue }, entries) {
      const ticketCount = sumEntryValues(filterByKind(entries, "ticketCount"));
      const amount = new Fraction(ticketCount * productFeeValue);
      const factors = [toTicketsFigure(ticketCount), " tickets × ", toFeeFigure(productFeeValue)];
      return { amount, steps: [["Product fee: ", ...factors, " = ", toFeeFigure(amount)]] };
    },
  },
  actual: {
    requiredKinds: ["productFees"],
    calculateFee(agreement, entries) {
      const amount = new Fraction(sumEntryValues(filterByKind(entries, "productFees")));
      return { amount, steps: [["Product fees: ", toFeeFigure(amount)]] };
    },
  },
};

export function listFeeKinds(agreement) {
  return FEE_TYPES[getActiveFeeType(agreement)].requiredKinds;
}

export function calculateFee(agreement, entries) {
  return FEE_TYPES[getActiveFeeType(agreement)].calculateFee(agreement, entries);
}

// A stub that lists an after-split fee under its deductions prints commission and gross before it.
export function isFeeBelowGross({ agreement, entries }) {
  return (
    agreement.commissionBase === "serviceThenFee" &&
    getActiveFeeType(agreement) !== "none" &&
    hasKind(entries, "paidFee")
  );
}

/** @type {LineRule} */
export const productFeeRule = {
  id: "productFee",
  isApplicable: (context) => isFeeBelowGross(context) && !context.period.noCommission,
  listInputKinds: ({ agreement }) => [...listFeeKinds(agreement), "serviceRefunds"],
  findMissing: ({ agreement, entries }) => findMissingKinds(entries, listFeeKinds(agreement)),
  calculateWindow: ({ agreement }, entries) => calculateFee(agreement, entries),
};
