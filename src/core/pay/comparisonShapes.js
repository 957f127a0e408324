// The result shapes of comparePeriod(), shared by the screens, the report and masking.

/**
 * @typedef {object} Figure A number inside a sentence.
 * @property {"money"|"hours"|"percent"|"share"|"count"} unit A share is a percent rounded to 0.1.
 * @property {number} value Cents when `unit` is "money"; fractional before rounding.
 * @property {"hourlyRate"|"commissionRates"|"hours"|"sales"|"tickets"|"fees"|"tips"|"draw"|"bonus"|
 *   "gross"|null} field The maskable field that the value discloses.
 */

/** @typedef {(string|Figure)[]} Sentence Rendered by formatSentence(). */

/**
 * @typedef {object} Line
 * @property {string} id A key of PAY_LINES, or its parts' ids joined by "+" for a subtotal.
 * @property {string} label
 * @property {number|null} expected Cents; null is "Not computable".
 * @property {number|null} recorded Cents; null is not recorded.
 * @property {number|null} difference recorded − expected; null when the line is not compared.
 * @property {MissingInput[]} missing
 * @property {Sentence[]} steps The arithmetic.
 * @property {string[]} entryIds The entries behind both sides.
 * @property {string|null} remark A qualifier without figures, such as "Not on the stub".
 * @property {Figure["field"]} field The maskable field that the line's own amounts disclose.
 * @property {number|null} dayCount The days in the daily log behind it.
 * @property {Line[]} parts The lines of a subtotal; otherwise empty.
 * @property {{label: string, expected: number, steps: Sentence[]}[]} windows Weeks or days.
 */

/**
 * @typedef {object} MissingInput
 * @property {string} id
 * @property {string|null} kind The absent entry kind; null for other causes.
 * @property {string} label
 * @property {string} message
 * @property {Fix} fix
 * @property {number} [stubValue] The stub's figure, where she may use it as her own.
 */

/**
 * @typedef {object} Notice A "thing to check". It changes no figure.
 * @property {string} id
 * @property {string} message
 * @property {Fix} fix
 */

/**
 * @typedef {object} Fix Where a missing input or a notice is resolved.
 * @property {"addEntry"|"typeStub"|"splitEntry"|"countCrossCheck"|"viewEntries"|"editAgreement"|
 *   "editPeriod"|"changePeriod"|"reviewSource"} type
 * @property {string} label
 * @property {string} [kind]
 * @property {string|null} [date]
 * @property {string|null} [throughDate]
 * @property {string} [entryId]
 * @property {string} [sourceId]
 * @property {Partial<PayPeriod>} [changes]
 */

/**
 * @typedef {object} Comparison
 * @property {Line[]} lines The lines that apply, in display order, without the total.
 * @property {Line} total Its id is "gross". When partial, `expected` sums the computable lines.
 * @property {boolean} isPartial
 * @property {"draft"|"complete"|"reported"} status
 * @property {"noAgreement"|"incomplete"|"less"|"more"|"linesDiffer"|"needsCheck"|"totalMatches"|
 *   "matches"} outcome
 * @property {MissingInput[]} missing
 * @property {Notice[]} notices
 * @property {number|null} hours
 * @property {number|null} effectiveHourlyCents paidGross ÷ hours.
 * @property {number|null} effectiveHourlyWithoutTipsCents
 */
