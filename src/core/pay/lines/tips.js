import Fraction from "fraction.js";
import { groupBy } from "../../../helpers/collections";
import { listPayrollTipKinds } from "../../agreement/terms";
import { hasKind, sumEntryValues } from "../../entries/entryValues";
import { applyPercent } from "../arithmetic";
import { toMoneyFigure, toPercentFigure } from "../figures";
import { createMissingKind, findMissingKinds } from "../missingInputs";
import { sumEnteredPay } from "./enteredPay";

// When the stub lists cash tips separately, they are compared on their own line.
function listTipKinds({ agreement, entries }) {
  const payrollKinds = listPayrollTipKinds(agreement);
  return hasKind(entries, "paidCashTips")
    ? payrollKinds.filter((kind) => kind !== "tipsCash")
    : payrollKinds;
}

// A figure copied from the stub is already net of the card fee.
const bearsCardFee = (entry) => entry.kind === "tipsCard" && !entry.copiedFromStub;

export function paysCashTips(agreement) {
  return listPayrollTipKinds(agreement).includes("tipsCash");
}

/** @type {LineRule} */
export const tipsRule = {
  id: "tips",

  isApplicable(context) {
    const { agreement, entries } = context;
    const hasOnlyCashTips =
      paysCashTips(agreement) &&
      ["tipsCash", "paidCashTips"].every((kind) => hasKind(entries, kind)) &&
      ["tipsCard", "paidTips"].every((kind) => !hasKind(entries, kind));
    return listTipKinds(context).length > 0 && !hasOnlyCashTips;
  },

  listInputKinds: listTipKinds,

  findMissing(context) {
    const kinds = listTipKinds(context);
    return kinds.some((kind) => hasKind(context.entries, kind))
      ? []
      : [createMissingKind(kinds[0])];
  },

  calculateWindow({ agreement: { cardTipFeePct } }, entries) {
    const steps = [...groupBy(entries, (entry) => entry.kind)].flatMap(
      ([kind, kindEntries]) => sumEnteredPay(kindEntries, kind, "tips").steps,
    );
    const fee = applyPercent(sumEntryValues(entries.filter(bearsCardFee)), cardTipFeePct);
    if (fee.gt(0)) {
      steps.push([
        "Less the ",
        toPercentFigure(cardTipFeePct, "fees"),
        " card fee: ",
        toMoneyFigure(fee, "tips"),
      ]);
    }
    return {
      amount: new Fraction(sumEntryValues(entries)).sub(fee),
      steps,
      listEntryAmounts: () =>
        entries.map((entry) =>
          applyPercent(entry.amountCents, bearsCardFee(entry) ? 100 - cardTipFeePct : 100),
        ),
    };
  },
};

// Cash tips kept outside payroll still raise the stub's gross, so the stub's figure is carried over.
const getCashTipsKind = (agreement) => (paysCashTips(agreement) ? "tipsCash" : "paidCashTips");

/** @type {LineRule} */
export const cashTipsRule = {
  id: "cashTips",
  isApplicable: ({ entries }) => hasKind(entries, "paidCashTips"),
  listInputKinds: ({ agreement }) => [getCashTipsKind(agreement)],
  findMissing: ({ agreement, entries }) => findMissingKinds(entries, [getCashTipsKind(agreement)]),
  calculateWindow: ({ agreement }, entries) =>
    sumEnteredPay(entries, getCashTipsKind(agreement), "tips"),
};
