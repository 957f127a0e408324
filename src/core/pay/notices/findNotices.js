import { ENTRY_CHECKS } from "./entryNotices";
import { checkSourceDates } from "./sourceNotices";
import { TERM_CHECKS } from "./termNotices";

const CHECKS = [checkSourceDates, ...TERM_CHECKS, ...ENTRY_CHECKS];

// `records` is {expectedPay, allEntries, agreements, sources}.
export function findNotices(context, records) {
  return CHECKS.flatMap((runCheck) => runCheck(context, records));
}
