import { ENTRY_KINDS } from "../../../constants/entryKinds";
import { ENTRY_DEFAULTS } from "../../../constants/recordDefaults";
import { groupBy, removeDuplicates } from "../../../helpers/collections";
import { convertHoursToFraction } from "../../../helpers/hours";
import { listCrossChecks, swapCrossCheck } from "../../entries/crossChecks";
import { isDailyEntry } from "../../entries/entryDates";
import {
  filterByKind,
  getEntryValue,
  sumEntryValues,
  sumKind,
  toValueFields,
} from "../../entries/entryValues";
import { roundHalfUp } from "../arithmetic";
import { toEntryFigure, toHoursFigure } from "../figures";

const EARNING_KINDS = [
  "hours",
  "serviceSales",
  "retailSales",
  "tipsCard",
  "tipsCash",
  "bonus",
  "otherPay",
];
const DEDUCTION_KINDS = ["serviceRefunds", "retailRefunds", "productFees"];

const replaceValue = (entry, value) => ({ ...entry, ...toValueFields(entry.kind, value) });
const roundToHundredths = (hours) => roundHalfUp(convertHoursToFraction(hours).mul(100)) / 100;

function describeValue(kind, value) {
  const { unit, label } = ENTRY_KINDS[kind];
  const suffixes = { hours: " hours", count: " tickets", money: ` of ${label.toLowerCase()}` };
  return [toEntryFigure(kind, value), suffixes[unit]];
}

const getMergeKey = (entry) =>
  [
    entry.kind,
    entry.date,
    entry.throughDate,
    entry.rateCents,
    entry.ratePct,
    entry.copiedFromStub,
  ].join();

// Entries that the calculation cannot tell apart are summed, so that the cost of each variant
// depends on the number of days and not on the number of entries.
function mergeEntries(entries) {
  return [...groupBy(entries, getMergeKey).values()].map((members) => ({
    ...replaceValue(members[0], sumEntryValues(members)),
    members,
  }));
}

// Variants with `omittedEntry` or `omittedDate` get their phrase from describeOmissions().
export function listOmissionVariants({ entries }) {
  const mergedEntries = mergeEntries(entries);
  // Leaving out the only entry of an earning is the same as leaving out its line.
  const entriesByKind = groupBy(entries, ({ kind }) => kind);
  const entryVariants = mergedEntries
    .filter(
      ({ kind }) =>
        DEDUCTION_KINDS.includes(kind) ||
        (EARNING_KINDS.includes(kind) && entriesByKind.get(kind).length > 1),
    )
    .flatMap((merged) =>
      merged.members.map((member) => {
        const remainder = replaceValue(merged, getEntryValue(merged) - getEntryValue(member));
        return {
          omittedEntry: member,
          changes: {
            entries: mergedEntries.map((entry) => (entry === merged ? remainder : entry)),
          },
        };
      }),
    );
  const dayVariants = removeDuplicates(entries.filter(isDailyEntry).map((entry) => entry.date)).map(
    (date) => ({
      omittedDate: date,
      changes: {
        entries: mergedEntries.map((entry) =>
          isDailyEntry(entry) && entry.date === date ? replaceValue(entry, 0) : entry,
        ),
      },
    }),
  );
  return [...entryVariants, ...dayVariants];
}

// Equal entries on several days all match, so each set of them becomes one remark.
export function describeOmissions(matchingVariants, formatDates) {
  const omittedEntries = matchingVariants.flatMap((variant) => variant.omittedEntry ?? []);
  const entryGroups = groupBy(omittedEntries, (entry) => `${entry.kind}:${getEntryValue(entry)}`);
  const descriptions = [...entryGroups].map(([key, group]) => {
    const dates = removeDuplicates(group.filter(isDailyEntry).map((entry) => entry.date));
    const dateSuffix = dates.length > 0 ? ` (${formatDates(dates)})` : "";
    return {
      id: `withoutEntry:${key}`,
      phrase: [
        "the calculation with ",
        ...describeValue(group[0].kind, getEntryValue(group[0])),
        ` left out${dateSuffix}`,
      ],
    };
  });
  const omittedDates = matchingVariants
    .flatMap((variant) => variant.omittedDate ?? [])
    .filter((date) => !omittedEntries.some((entry) => entry.date === date));
  if (omittedDates.length === 0) return descriptions;
  return [
    ...descriptions,
    {
      id: "withoutDay",
      phrase: [`the calculation with one day's work left out (${formatDates(omittedDates)})`],
    },
  ];
}

function listHoursVariants({ entries }) {
  const hourEntries = filterByKind(entries, "hours");
  if (hourEntries.length === 0) return [];
  const otherEntries = entries.filter((entry) => entry.kind !== "hours");
  const replaceHours = (replacements) => ({ entries: [...otherEntries, ...replacements] });

  const totalHours = sumEntryValues(hourEntries);
  const [firstEntry, ...laterEntries] = hourEntries;
  const adjustedFirstEntry = replaceValue(
    firstEntry,
    firstEntry.quantity + roundToHundredths(totalHours) - totalHours,
  );
  const stubHours = sumKind(entries, "paidHours");
  return [
    {
      id: "roundTotalHours",
      phrase: ["the calculation with the total hours rounded to two decimals"],
      changes: replaceHours([adjustedFirstEntry, ...laterEntries]),
    },
    laterEntries.length > 0 && {
      id: "roundEntryHours",
      phrase: ["the calculation with each entry's hours rounded to two decimals"],
      changes: replaceHours(
        hourEntries.map((entry) => replaceValue(entry, roundToHundredths(entry.quantity))),
      ),
    },
    stubHours !== null && {
      id: "stubHours",
      phrase: ["the calculation with the stub's ", toHoursFigure(stubHours), " hours"],
      changes: replaceHours([{ ...ENTRY_DEFAULTS, kind: "hours", quantity: stubHours }]),
    },
  ].filter(Boolean);
}

function listCrossCheckVariants({ period }, allEntries) {
  return listCrossChecks(allEntries, period.overlapDecisions).map((crossCheck) => ({
    id: `otherRecord:${crossCheck.kind}:${crossCheck.excludedEntries[0].originId}`,
    phrase: [
      "the calculation with the other record's ",
      ...describeValue(crossCheck.kind, sumEntryValues(crossCheck.excludedEntries)),
    ],
    changes: { entries: swapCrossCheck(allEntries, crossCheck) },
  }));
}

export function listEntryVariants(context, allEntries) {
  return [...listHoursVariants(context), ...listCrossCheckVariants(context, allEntries)];
}
