import { removeDuplicates } from "../../../helpers/collections";
import { formatDate } from "../../../helpers/dates";
import { readPageDates } from "../layout/readPageDates";
import { readStub } from "./readStub";

// Returns null for a page that is not a whole stub by itself.
function readSinglePageStub(layout) {
  const stub = readStub([layout]);
  const suggestions = stub.findings.filter(({ isSuggested }) => isSuggested);
  const gross = suggestions.find(({ kind }) => kind === "paidGross");
  if (!gross || suggestions.length < 2) return null;
  const dates = readPageDates([layout]);
  const endDate = dates.periodEnd ?? dates.payDate;
  return { ...stub, dates, endDate, identity: `${endDate} ${gross.value}` };
}

// Reads the pages as one stub or, where they hold several, the stubs of one pay period: the one
// that ends in `period`, or else the first.
export function readStubs(layouts, period) {
  const pageStubs = layouts.length > 1 ? layouts.map(readSinglePageStub).filter(Boolean) : [];
  const stubs = removeDuplicates(pageStubs.map(({ identity }) => identity)).map((identity) =>
    pageStubs.find((stub) => stub.identity === identity),
  );
  if (stubs.length < 2) return readStub(layouts);

  const isInPeriod = ({ endDate }) =>
    period && endDate >= period.startDate && endDate <= period.endDate;
  const { dates, endDate } = stubs.find(isInPeriod) ?? stubs[0];
  const periodStubs = stubs.filter((stub) => stub.endDate === endDate);
  const checks = periodStubs.flatMap((stub) => stub.checks);
  if (periodStubs.length < stubs.length) {
    const chosen = endDate ? `the one for ${formatDate(endDate)}` : "the first one";
    checks.push({
      isConsistent: false,
      message: `This file has stubs for several pay periods. Only ${chosen} is suggested.`,
    });
  }
  return { findings: periodStubs.flatMap((stub) => stub.findings), checks, dates };
}
