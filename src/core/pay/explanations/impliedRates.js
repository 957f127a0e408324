import { sumEntryValues, sumKind } from "../../entries/entryValues";
import { divideAndRound } from "../arithmetic";
import { calculateHourlyCents } from "../comparePeriod";
import { toHourlyRateFigure, toHoursFigure, toMoneyFigure } from "../figures";

const SHARE_BASES = {
  serviceCommission: {
    kinds: ["serviceSales"],
    name: "service sales",
    baseField: "sales",
    shareField: "commissionRates",
  },
  retailCommission: {
    kinds: ["retailSales"],
    name: "retail sales",
    baseField: "sales",
    shareField: "commissionRates",
  },
  tips: {
    kinds: ["tipsCard", "tipsCash"],
    name: "tips",
    baseField: "tips",
    shareField: "tips",
    recordedField: "tips",
  },
};

function describeShare(lineId, recordedCents, entries, possessive) {
  const { kinds, name, baseField, shareField, recordedField } = SHARE_BASES[lineId];
  const baseCents = sumEntryValues(entries.filter((entry) => kinds.includes(entry.kind)));
  if (baseCents <= 0) return null;
  const percent = divideAndRound(recordedCents * 1000, baseCents) / 10;
  return [
    toMoneyFigure(recordedCents, recordedField),
    " is ",
    { unit: "share", value: percent, field: shareField },
    ` of ${possessive} `,
    toMoneyFigure(baseCents, baseField),
    ` in ${name}.`,
  ];
}

function describeHourlyRate(recordedCents, entries, possessive) {
  const hours = sumKind(entries, "hours");
  const rateCents = calculateHourlyCents(recordedCents, hours);
  if (rateCents === null) return null;
  return [
    toMoneyFigure(recordedCents),
    " is ",
    toHourlyRateFigure(rateCents),
    ` an hour for ${possessive} `,
    toHoursFigure(hours),
    " hours.",
  ];
}

// What `recordedCents` amounts to as a rate on `expectedLine`'s inputs, or null if it has no rate.
export function describeImpliedRate(expectedLine, recordedCents, possessive) {
  const { id, entries } = expectedLine;
  if (recordedCents === null || recordedCents <= 0) return null;
  if (id === "hourly") return describeHourlyRate(recordedCents, entries, possessive);
  return id in SHARE_BASES ? describeShare(id, recordedCents, entries, possessive) : null;
}
