import { sumBy } from "../../helpers/collections";
import { roundHalfUp, sumFractions } from "./arithmetic";
import { toMoneyFigure } from "./figures";
import { createMissingDates, mergeMissing } from "./missingInputs";
import { findUnassignableEntries, selectWindowEntries, splitIntoWindows } from "./windows";
import { PAY_LINES } from "../../constants/payLines";

/**
 * @typedef {object} PayContext
 * @property {Agreement} agreement
 * @property {PayPeriod} period
 * @property {Entry[]} entries Only entries that count.
 * @property {string[]} [omittedLineIds] Set by explanations.
 * @property {boolean} [roundsEachEntry] Set by explanations.
 */

/**
 * @typedef {object} LineRule
 * @property {string} id
 * @property {(context: PayContext) => boolean} isApplicable
 * @property {(context: PayContext) => string[]} listInputKinds
 * @property {(context: PayContext) => MissingInput[]} findMissing
 * @property {(context: PayContext) => Window[]} [listWindows] Defaults to the whole period.
 * @property {(context: PayContext, entries: Entry[], range: Window) => WindowResult} calculateWindow
 */

/**
 * @typedef {object} WindowResult Either `missing`, or `amount` with `steps`.
 * @property {MissingInput[]} [missing]
 * @property {Fraction} [amount] Unrounded cents.
 * @property {Sentence[]} [steps]
 * @property {() => Fraction[]} [listEntryAmounts] `amount` by entry, where that is defined.
 */

/**
 * @typedef {object} ExpectedLine
 * @property {string} id
 * @property {number|null} cents
 * @property {Fraction|null} amount Unrounded cents.
 * @property {MissingInput[]} missing
 * @property {Entry[]} entries
 * @property {(Window & {amount: Fraction, cents: number, steps: Sentence[]})[]} windows
 */

export function createUncomputableLine(id, missing, entries = []) {
  return { id, cents: null, amount: null, missing, entries, windows: [] };
}

export function createComputedLine(id, windows, entries = []) {
  return {
    id,
    cents: sumBy(windows, ({ cents }) => cents),
    amount: sumFractions(windows.map(({ amount }) => amount)),
    missing: [],
    entries,
    windows,
  };
}

export function roundWindow(lineId, { startDate, endDate, isCut = false }, { amount, steps }) {
  const cents = roundHalfUp(amount);
  const roundingStep = ["Rounded to the cent: ", toMoneyFigure(cents, PAY_LINES[lineId].field)];
  return {
    startDate,
    endDate,
    isCut,
    amount,
    cents,
    steps: amount.equals(cents) ? steps : [...steps, roundingStep],
  };
}

function roundEachEntry(result) {
  if (!result.listEntryAmounts) return result;
  return { ...result, amount: sumFractions(result.listEntryAmounts().map(roundHalfUp)) };
}

export function selectInputEntries(rule, context) {
  const inputKinds = rule.listInputKinds(context);
  return context.entries.filter((entry) => inputKinds.includes(entry.kind));
}

export function calculateLine(rule, context) {
  const entries = selectInputEntries(rule, context);
  const ranges = rule.listWindows?.(context) ?? splitIntoWindows(context.period, "period");
  const missing = mergeMissing([
    rule.findMissing(context),
    findUnassignableEntries(entries, ranges).map(createMissingDates),
  ]);
  if (missing.length > 0) return createUncomputableLine(rule.id, missing, entries);

  const results = ranges.map((range) =>
    rule.calculateWindow(context, selectWindowEntries(entries, range, ranges), range),
  );
  const missingInWindows = mergeMissing(results.map((result) => result.missing ?? []));
  if (missingInWindows.length > 0)
    return createUncomputableLine(rule.id, missingInWindows, entries);

  const windows = results.map((result, index) =>
    roundWindow(rule.id, ranges[index], context.roundsEachEntry ? roundEachEntry(result) : result),
  );
  return createComputedLine(rule.id, windows, entries);
}
