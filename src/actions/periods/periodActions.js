import periodsApi from "../../api/periodsApi";
import { PERIOD_DEFAULTS } from "../../constants/recordDefaults";
import { getEntryLabel } from "../../core/entries/describeEntry";
import { findDateError } from "../../core/entries/entryRules";
import { parsePeriodForm } from "../../core/periods/periodForm";
import { removeDuplicates } from "../../helpers/collections";
import { formatShortDate, getTimestamp } from "../../helpers/dates";
import { UserFacingError } from "../../helpers/errors";
import { formatCount } from "../../helpers/numbers";
import { formatList, formatShortList } from "../../helpers/text";
import { commitEntries } from "../entries/commitEntries";
import { purgeDeletedData } from "../storageCleanup";
import { canCreatePeriod } from "../subscription/entitlement";
import { markFreePeriodUsed } from "../subscription/freePeriod";
import { listSourcePaths } from "../documents/sourceFiles";
import { loadPeriodRecords } from "./loadPeriods";

// `writeRelated(connection, period)` adds to the same transaction.
export async function createPeriod(services, { form, writeRelated }) {
  const period = {
    ...PERIOD_DEFAULTS,
    ...parsePeriodForm(form),
    id: services.crypto.randomUUID(),
    createdAt: getTimestamp(),
  };
  if (!(await canCreatePeriod(services))) {
    throw new UserFacingError("Your free pay period is used. More periods need Chairtally Pro.");
  }
  await services.database.write(async (connection) => {
    await periodsApi.insertPeriod(connection, period);
    await writeRelated?.(connection, period);
  });
  await markFreePeriodUsed(services);
  return period;
}

function createOutOfRangeQuestion(outOfRangeEntries) {
  const dates = formatShortList(
    removeDuplicates(outOfRangeEntries.map(({ date }) => formatShortDate(date))),
  );
  const kinds = formatList(
    removeDuplicates(outOfRangeEntries.map((entry) => getEntryLabel(entry).toLowerCase())),
  );
  const entriesText = formatCount(outOfRangeEntries.length, "entry", "entries");
  return {
    title: `${entriesText} would fall outside these dates`,
    message: `That is your ${kinds} for ${dates}. Work dated outside a period can't count toward it.`,
    choices: [{ label: `Delete ${entriesText} and save`, value: true, variant: "danger" }],
    cancelLabel: "Keep editing",
  };
}

export async function updatePeriod(services, { periodId, form, askQuestion }) {
  const changes = parsePeriodForm(form);
  const records = await loadPeriodRecords(services, { periodId });
  const entries = records.entries.filter((entry) => findDateError(changes, entry) === null);
  if (entries.length < records.entries.length) {
    await askQuestion(
      createOutOfRangeQuestion(records.entries.filter((entry) => !entries.includes(entry))),
    );
  }
  const changesOnlyNote = Object.keys(changes).every(
    (field) => field === "note" || changes[field] === records.period[field],
  );
  const status = changesOnlyNote ? records.period.status : "draft";
  await commitEntries(services, {
    records,
    entries,
    askQuestion,
    writeRelated: (connection) =>
      periodsApi.updatePeriod(connection, periodId, { ...changes, status }),
  });
}

// `changes` link an agreement or apply a raise, neither of which affects an entry.
export function changePeriodTerms({ database }, { periodId, changes }) {
  return database.write((connection) =>
    periodsApi.updatePeriod(connection, periodId, { ...changes, status: "draft" }),
  );
}

export async function deletePeriod(services, { periodId }) {
  const { sources } = await loadPeriodRecords(services, { periodId });
  const paths = await listSourcePaths(services, sources);
  await services.database.write((connection) => periodsApi.deletePeriod(connection, periodId));
  await purgeDeletedData(services, paths);
}
