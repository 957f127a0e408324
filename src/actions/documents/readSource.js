import preferencesApi from "../../api/preferencesApi";
import { getReadingDates } from "../../core/documents/sourceDates";
import { parseSpreadsheet } from "../../core/reading/parseSpreadsheet";
import { readPages } from "../../core/reading/readPages";
import { readSpreadsheet } from "../../core/reading/readSpreadsheet";
import { removeDuplicates } from "../../helpers/collections";

// Each system spells her name its own way, so every name that she picked is kept, latest first.
const STAFF_NAMES_PREFERENCE = "staffNames";

async function listOwnNames(connection) {
  return (await preferencesApi.getPreference(connection, STAFF_NAMES_PREFERENCE)) ?? [];
}

export async function rememberStaffName(connection, { staffName, staffNames }) {
  const earlierNames = (await listOwnNames(connection)).filter(
    (name) => !staffNames.includes(name),
  );
  await preferencesApi.setPreference(
    connection,
    STAFF_NAMES_PREFERENCE,
    removeDuplicates([staffName, ...earlierNames]),
  );
}

async function createReader({ files }, source, pages) {
  if (source.format === "pages") return (request) => readPages(pages, request);
  const workbook = parseSpreadsheet(
    await files.readBytes(source.fileUri),
    source.fileUri.split(".").at(-1),
  );
  return (request) => readSpreadsheet(workbook, request);
}

// Returns the source's docType and details, and its candidate records.
export async function readSource(
  services,
  { source, pages, period, docType = null, options = {} },
) {
  const runReader = await createReader(services, source, pages);
  const readingDates = period && getReadingDates(period);
  const readForStaff = (staffName) =>
    runReader({ docType, period: readingDates, options: { ...options, staffName } });

  const ownNames = options.staffName
    ? [options.staffName]
    : await services.database.read(listOwnNames);
  const firstReading = readForStaff(ownNames[0]);
  const otherOwnName =
    firstReading.staffName === null &&
    ownNames.find((name) => firstReading.staffNames.includes(name));
  const {
    candidates,
    docType: readType,
    ...results
  } = otherOwnName ? readForStaff(otherOwnName) : firstReading;

  const hasDatedRows = candidates.some(
    ({ details }) => details.date || details.days?.some((day) => day.date),
  );
  return {
    docType: readType,
    details: {
      ...results,
      hasDatedRows,
      readingDates,
      options: { ...options, staffName: results.staffName },
    },
    candidates: candidates.map((candidate, sortIndex) => ({
      ...candidate,
      id: services.crypto.randomUUID(),
      sourceId: source.id,
      state: "pending",
      sortIndex,
    })),
  };
}
