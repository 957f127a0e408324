import { createSeedGroups, decodeBackup, encodeBackup } from "./backupBytes";

let groups;
beforeEach(async () => {
  groups = await createSeedGroups(2);
});

const listRecords = (tableName) => groups.flatMap((group) => group.tables[tableName] ?? []);

async function expectViolation(expectedText, encodeOptions) {
  await expect(decodeBackup(await encodeBackup(groups, encodeOptions))).rejects.toMatchObject({
    code: "corrupted",
    cause: { message: expect.stringContaining(expectedText) },
  });
}

async function roundTripGroups(decodeOptions) {
  const visitedGroups = [];
  const visitGroup = (group) => visitedGroups.push(group);
  await decodeBackup(await encodeBackup(groups), { ...decodeOptions, visitGroup });
  return visitedGroups;
}

test("groups are visited in order, even when the file returns short reads", async () => {
  expect(await roundTripGroups({ maxReadSize: 7 })).toEqual(groups);
});

test("unknown keys inside JSON columns are preserved", async () => {
  listRecords("sourcePages")[0].textBoxes[0].confidence = 0.9;
  listRecords("reports")[0].details = { nested: [{ value: null }] };
  expect(await roundTripGroups()).toEqual(groups);
});

test.each([
  ["agreements", "drawMode", "weekly"],
  ["agreements", "workweekStart", 7],
  ["agreements", "retailTiers", [{ from: "0" }]],
  ["commissionTiers", "agreementId", "absent"],
  ["payPeriods", "payDate", "2026-02-30"],
  ["payPeriods", "endDate", "2025-01-01"],
  ["payPeriods", "note", undefined],
  ["payPeriods", "isPro", true],
  ["payPeriods", "agreementId", "absent"],
  ["payPeriods", "id", "another"],
  ["sourceDocuments", "details", []],
  ["sourceDocuments", "periodId", "absent"],
  ["sourcePages", "pageNumber", 2],
  ["sourcePages", "textBoxes", [{ text: "no box" }]],
  ["sourcePages", "sourceId", "absent"],
  ["ocrCandidates", "state", "accepted"],
  ["ocrCandidates", "sourceId", "absent"],
  ["entries", "kind", "lottery"],
  ["entries", "amountCents", 12.5],
  ["entries", "amountCents", null],
  ["entries", "quantity", 8],
  ["entries", "confirmed", 1],
  ["entries", "periodId", "absent"],
  ["entries", "candidateId", "absent"],
  ["reports", "exportedAt", "yesterday"],
  ["reports", "periodId", "absent"],
  ["preferences", "value", null],
])("%s.%s = %j is refused", async (tableName, fieldName, value) => {
  listRecords(tableName)[0][fieldName] = value;
  await expectViolation(fieldName);
});

test("an id repeated in another period is refused", async () => {
  const entries = listRecords("entries");
  entries.at(-1).id = entries[0].id;
  await expectViolation("entries repeats an id");
});

test("a reference to another period's source is refused", async () => {
  listRecords("entries").at(-1).sourceId = listRecords("sourceDocuments")[0].id;
  await expectViolation("entries.sourceId");
});

test("a second report for one period is refused", async () => {
  const { reports } = groups.at(-1).tables;
  reports.push({ ...reports[0], id: "second" });
  await expectViolation("reports");
});

test("an unknown table is refused", async () => {
  groups[0].tables.entitlements = [{ id: "pro", isPro: true }];
  await expectViolation("entitlements");
});

test("a missing file is refused", async () => {
  await expectViolation("an item of type 2 is missing", { maxFileCount: 3 });
});

test("fewer groups than the manifest declares are refused", async () => {
  await expectViolation("an item of type 1 is missing", { groupCount: groups.length + 1 });
});

test("more groups than the manifest declares are refused", async () => {
  await expectViolation("bytes follow the last group", { groupCount: groups.length - 1 });
});
