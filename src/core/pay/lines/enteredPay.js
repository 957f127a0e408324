// Lines whose expected amount is the sum of her own entries.
import Fraction from "fraction.js";
import { ENTRY_KINDS } from "../../../constants/entryKinds";
import { PAY_LINES } from "../../../constants/payLines";
import { hasKind, sumEntryValues, sumKind } from "../../entries/entryValues";
import { toMoneyFigure } from "../figures";
import { findMissingKinds } from "../missingInputs";

export function sumEnteredPay(entries, kind, field) {
  const cents = sumEntryValues(entries);
  return {
    amount: new Fraction(cents),
    steps: [[`${ENTRY_KINDS[kind].label}: `, toMoneyFigure(cents, field)]],
  };
}

function createEnteredPayRule(kind) {
  const { paidKind, field } = PAY_LINES[kind];
  return {
    id: kind,
    isApplicable: ({ entries }) => hasKind(entries, kind) || Boolean(sumKind(entries, paidKind)),
    listInputKinds: () => [kind],
    findMissing: ({ entries }) => findMissingKinds(entries, [kind]),
    calculateWindow: (context, entries) => sumEnteredPay(entries, kind, field),
  };
}

export const bonusRule = createEnteredPayRule("bonus");
export const otherPayRule = createEnteredPayRule("otherPay");
