import {
  createBlankAgreementForm,
  parseAgreementForm,
  toAgreementForm,
} from "../../../src/core/agreement/agreementForm";
import { describeExample } from "../../../src/core/agreement/describeExample";
import { describeTerms } from "../../../src/core/agreement/describeTerms";
import { findTierError } from "../../../src/core/agreement/tierRules";
import { formatSentence } from "../../../src/core/pay/formatSentence";

const VALID_FORM = {
  ...createBlankAgreementForm("2027-01-01"),
  payStyle: "greaterOf",
  hourlyRate: "12",
  tiers: [{ to: "", rate: "45" }],
  tips: "none",
};
const EVERY_TERM = {
  tiers: [
    { to: "40", rate: "35.5" },
    { to: "", rate: "45" },
  ],
  tierMode: "marginal",
  tierBasis: "salesPerHour",
  productFeeType: "flatPerTicket",
  feePerTicket: "2.50",
  commissionBase: "serviceThenFee",
  retailTiers: [
    { to: "10", rate: "0" },
    { to: "", rate: "15" },
  ],
  retailTierMode: "marginal",
  retailTierBasis: "shareOfService",
  greaterOfCounts: "serviceAndRetail",
  window: "week",
  workweekStart: 1,
  overtime: "weekly",
  drawMode: "recoverable",
  tips: "cardOnly",
  cardTipFee: "3",
};

const parseChanges = (changes) => parseAgreementForm({ ...VALID_FORM, ...changes });

test.each([
  ["payStyle", { payStyle: null }],
  ["tips", { tips: null }],
  ["hourlyRate", { hourlyRate: "" }],
  ["hourlyRate", { hourlyRate: "1500" }],
  ["tiers.0.rate", { tiers: [{ to: "", rate: "101" }] }],
  [
    "tiers.0.to",
    {
      tiers: [
        { to: "", rate: "40" },
        { to: "", rate: "50" },
      ],
    },
  ],
  [
    "tiers.1.to",
    {
      tiers: [
        { to: "2000", rate: "40" },
        { to: "2000", rate: "50" },
      ],
    },
  ],
  ["feePercent", { productFeeType: "percent", feePercent: "ten" }],
])("the error is on %s for %j", (expectedField, changes) => {
  expect(Object.keys(parseChanges(changes).fieldErrors)).toEqual([expectedField]);
});

test("a saved agreement reopens with every term as it was typed", () => {
  expect(toAgreementForm(parseChanges(EVERY_TERM).terms)).toMatchObject(EVERY_TERM);
});

test("terms hidden by the pay style are not saved", () => {
  const { terms } = parseChanges({
    payStyle: "hourlyOnly",
    productFeeType: "percent",
    feePercent: "10",
    window: "day",
  });
  expect(terms).toMatchObject({
    tiers: [],
    productFeeType: "none",
    window: "period",
    payBasis: "hourlyPlusCommission",
  });
});

test.each([
  ["a start above zero", [{ from: 1, to: null }]],
  [
    "a gap",
    [
      { from: 0, to: 10 },
      { from: 11, to: null },
    ],
  ],
  [
    "an overlap",
    [
      { from: 0, to: 10 },
      { from: 9, to: null },
    ],
  ],
])("tiers with %s are refused", (title, tiers) => {
  expect(findTierError(tiers)).toMatchObject({ index: tiers.length - 1 });
});

test("the terms are described in salon words", () => {
  const { terms } = parseChanges({ productFeeType: "percent", feePercent: "10" });
  expect(describeTerms(terms).map(formatSentence)).toEqual([
    "$12.00 an hour or, if it is greater, 45% of services.",
    "A 10% product fee comes off sales before the split.",
    "Tips are kept outside payroll.",
  ]);
});

test("the example names every input that it uses", () => {
  const { terms } = parseChanges({ productFeeType: "flatPerTicket", feePerTicket: "2" });
  expect(describeExample(terms)).toBe(
    "On $3,000 of services, 40 hours and 40 tickets you'd earn $1,314.00.",
  );
});
