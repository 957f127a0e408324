import { ENTRY_KINDS } from "../../src/constants/entryKinds";
import {
  AGREEMENT_DEFAULTS,
  ENTRY_DEFAULTS,
  PERIOD_DEFAULTS,
} from "../../src/constants/recordDefaults";
import { findTierError } from "../../src/core/agreement/tierRules";
import { findDateError } from "../../src/core/entries/entryRules";
import { isCounted, isPaidKind } from "../../src/core/entries/entryValues";
import { calculateExpectedPay, sumLineCents } from "../../src/core/pay/calculateExpectedPay";
import { comparePeriod } from "../../src/core/pay/comparePeriod";
import { paysCashTips } from "../../src/core/pay/lines/tips";
import { removeDuplicates } from "../../src/helpers/collections";
import { isIsoDate } from "../../src/helpers/dates";

function findEntryError(period, entry) {
  if (!(entry.kind in ENTRY_KINDS)) return `kind "${entry.kind}" is not an entry kind`;
  if (ENTRY_KINDS[entry.kind].unit === "money") {
    if (!Number.isSafeInteger(entry.amountCents))
      return `amountCents must be an integer, received ${entry.amountCents}`;
  } else if (!Number.isFinite(entry.quantity)) {
    return `quantity must be a number, received ${entry.quantity}`;
  }
  return isPaidKind(entry.kind) ? null : findDateError(period, entry);
}

function findCaseError({ agreement, period, entries }) {
  if (
    !isIsoDate(period.startDate) ||
    !isIsoDate(period.endDate) ||
    period.endDate < period.startDate
  ) {
    return `period needs YYYY-MM-DD dates in order, received ${period.startDate} and ${period.endDate}`;
  }
  const serviceTiers = agreement.tiers.map(({ fromCents, toCents }) => ({
    from: fromCents,
    to: toCents,
  }));
  const tierError = findTierError(serviceTiers) ?? findTierError(agreement.retailTiers);
  if (tierError) return `tier ${tierError.index}: ${tierError.message}`;
  const invalidIndex = entries.findIndex((entry) => findEntryError(period, entry));
  return invalidIndex === -1
    ? null
    : `entries[${invalidIndex}]: ${findEntryError(period, entries[invalidIndex])}`;
}

// A case gives only the fields that differ from the record defaults.
function toRecords(payCase) {
  return {
    agreement: { ...AGREEMENT_DEFAULTS, ...payCase.agreement },
    period: { ...PERIOD_DEFAULTS, ...payCase.period },
    entries: (payCase.entries ?? []).map((entry, index) => ({
      ...ENTRY_DEFAULTS,
      id: `entry-${index}`,
      ...entry,
    })),
  };
}

export function compareCase(payCase) {
  const records = toRecords(payCase);
  const error = findCaseError(records);
  if (error) return { id: payCase.id, error };

  const comparison = comparePeriod(records);
  const { lines } = calculateExpectedPay({
    ...records,
    entries: records.entries.filter(isCounted),
  });
  const sumLines = (...lineIds) => sumLineCents(lines.filter((line) => lineIds.includes(line.id)));
  const recoveredCents = sumLines("drawRecovered");
  return {
    id: payCase.id,
    expected: {
      hourly: sumLines("hourly"),
      overtime: sumLines("overtime"),
      serviceCommission: sumLines("serviceCommission"),
      retailCommission: sumLines("retailCommission"),
      tips: paysCashTips(records.agreement) ? sumLines("tips", "cashTips") : sumLines("tips"),
      bonus: sumLines("bonus"),
      drawShortfall: sumLines("drawShortfall"),
      drawRecovered: recoveredCents === null ? null : Math.abs(recoveredCents),
      gross: comparison.total.expected,
    },
    partial: comparison.isPartial,
    difference: comparison.total.difference,
    missing: removeDuplicates(comparison.missing.map(({ id }) => id.split(":")[0])),
  };
}
