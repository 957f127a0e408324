import { createHash } from "node:crypto";
import { runWithWriter } from "../../src/actions/backup/fileHandles";
import agreementsApi from "../../src/api/agreementsApi";
import preferencesApi from "../../src/api/preferencesApi";
import { insertRecords } from "../../src/api/tables";
import { ORIGIN_IDS } from "../../src/constants/origins";
import {
  AGREEMENT_DEFAULTS,
  ENTRY_DEFAULTS,
  PERIOD_DEFAULTS,
} from "../../src/constants/recordDefaults";
import { addDays } from "../../src/helpers/dates";

// Every id, timestamp and byte is deterministic, so two seeded devices hold the same records.

const FIRST_START_DATE = "2026-01-04";
const GROSS_BOX = { x: 0.62, y: 0.41, w: 0.12, h: 0.02 };
const NAME_BOX = { x: 0.08, y: 0.11, w: 0.3, h: 0.02 };

function createSeedId(label) {
  const digest = createHash("sha256").update(label).digest("hex");
  return digest.replace(/^(.{8})(.{4})(.{3})(.{3})(.{12}).*/, "$1-$2-4$3-8$4-$5");
}

const createNoiseBytes = (label, byteCount) =>
  createHash("shake128", { outputLength: byteCount }).update(label).digest();

const AGREEMENTS = [
  {
    ...AGREEMENT_DEFAULTS,
    id: createSeedId("first agreement"),
    effectiveFrom: "2025-09-01",
    createdAt: "2026-01-04T15:00:00.000Z",
    hourlyRateCents: 1400,
    tipsViaPayroll: true,
    cashTipsViaPayroll: true,
    tiers: [{ fromCents: 0, toCents: null, ratePct: 35 }],
  },
  {
    id: createSeedId("second agreement"),
    effectiveFrom: "2026-01-18",
    createdAt: "2026-01-18T15:00:00.000Z",
    hourlyRateCents: 1550,
    tiers: [
      { fromCents: 0, toCents: 4500, ratePct: 40 },
      { fromCents: 4500, toCents: null, ratePct: 47.5 },
    ],
    tierMode: "marginal",
    tierBasis: "salesPerHour",
    commissionBase: "serviceMinusFee",
    productFeeType: "percent",
    productFeeValue: 7.5,
    retailRatePct: 10,
    retailTiers: [
      { from: 0, to: 12.5, ratePct: 10 },
      { from: 12.5, to: null, ratePct: 15 },
    ],
    retailTierMode: "marginal",
    retailTierBasis: "shareOfService",
    payBasis: "greaterOf",
    greaterOfCounts: "serviceAndRetail",
    window: "week",
    workweekStart: 1,
    overtime: "weekly",
    drawMode: "recoverable",
    tipsViaPayroll: true,
    cashTipsViaPayroll: false,
    cardTipFeePct: 2.75,
  },
];

function createPeriod(periodIndex) {
  const startDate = addDays(FIRST_START_DATE, periodIndex * 14);
  const period = {
    ...PERIOD_DEFAULTS,
    id: createSeedId(`period ${periodIndex}`),
    startDate,
    endDate: addDays(startDate, 13),
    payDate: addDays(startDate, 19),
    agreementId: AGREEMENTS[0].id,
    createdAt: `${startDate}T18:30:00.000Z`,
  };
  if (periodIndex === 0) return period;
  return {
    ...period,
    agreementId: AGREEMENTS[1].id,
    status: "reported",
    note: 'Covered Renée\'s Saturday ✂️\nAsk about the "color" fee',
    commissionStartDate: addDays(startDate, -7),
    commissionEndDate: addDays(startDate, 6),
    noCommission: periodIndex === 2,
    raiseDate: addDays(startDate, 7),
    raiseHourlyRateCents: 1625,
  };
}

async function writeSeedFile(files, label, extension, bytes) {
  const path = `sources/${createSeedId(label)}.${extension}`;
  await runWithWriter(files, path, (writer) => writer.write(bytes));
  return path;
}

async function createSource(files, period, { extension, bytes, ...fields }) {
  const id = createSeedId(`${period.id} ${fields.docType}`);
  return {
    id,
    periodId: period.id,
    fileUri: await writeSeedFile(files, `${id} original`, extension, bytes),
    authorizedAck: true,
    importedAt: `${period.payDate}T19:00:00.000Z`,
    sha256: createHash("sha256").update(bytes).digest("hex"),
    ...fields,
  };
}

async function createPage(files, stub, pageNumber, { imageByteCount, textBoxCount }) {
  const id = createSeedId(`${stub.id} page ${pageNumber}`);
  return {
    id,
    sourceId: stub.id,
    pageNumber,
    filePath: await writeSeedFile(files, id, "jpg", createNoiseBytes(id, imageByteCount)),
    width: 1836,
    height: 2376,
    textBoxes: Array.from({ length: textBoxCount }, (_, index) => ({
      text: index % 2 === 0 ? "Gross Pay" : "$1,842.50",
      bbox: { ...GROSS_BOX, y: index / (textBoxCount + 1) },
    })),
  };
}

function createCandidates(stub, salesReport) {
  const onStub = { sourceId: stub.id, pageNumber: 1, bbox: GROSS_BOX };
  const inSalesReport = { sourceId: salesReport.id, pageNumber: null, bbox: null };
  return [
    [onStub, "Gross Pay", "$1,842.50", 184250, null, "paidGross", "confirmed"],
    [onStub, "Regular hours", "64.50", null, 64.5, "paidHours", "pending"],
    [onStub, "Federal tax", "(161.20)", -16120, null, null, "discarded"],
    [inSalesReport, "Service", "310.00", 31000, null, "serviceSales", "confirmed"],
  ].map(([location, label, text, parsedCents, parsedQuantity, proposedKind, state], sortIndex) => ({
    ...location,
    id: createSeedId(`${location.sourceId} ${label}`),
    label,
    text,
    parsedCents,
    parsedQuantity,
    proposedKind,
    state,
    sortIndex,
    details: { rowText: `${label} ${text}` },
  }));
}

function createEntries(period, candidates, loggedEntryCount) {
  const [grossFields, salesFields] = candidates
    .filter((candidate) => candidate.state === "confirmed")
    .map((candidate) => ({
      kind: candidate.proposedKind,
      amountCents: candidate.parsedCents,
      sourceId: candidate.sourceId,
      candidateId: candidate.id,
      originId: candidate.sourceId,
    }));
  const date = addDays(period.startDate, 1);
  const logged = { date, originId: ORIGIN_IDS.typedLog };
  const fromStub = { sourceId: grossFields.sourceId, originId: grossFields.sourceId };
  return [
    grossFields,
    { ...salesFields, date, sourceRowNumbers: [2, 3] },
    { ...fromStub, kind: "paidCommission", amountCents: 84275, commissionType: "service" },
    { ...fromStub, kind: "paidDraw", amountCents: -5000 },
    { kind: "bonus", amountCents: 7500, originId: ORIGIN_IDS.stubCopy, copiedFromStub: true },
    { ...logged, kind: "hours", quantity: 22 / 3, rateCents: 1200 },
    { ...logged, kind: "retailSales", amountCents: 10000, ratePct: 2.5 },
    { ...logged, kind: "serviceSales", amountCents: 32500, crossCheckOf: [salesFields.originId] },
    { ...logged, kind: "tipsCash", amountCents: 2000, confirmed: false },
    {
      kind: "ticketCount",
      quantity: 18,
      date,
      throughDate: addDays(date, 5),
      originId: ORIGIN_IDS.typedTotal,
    },
    ...Array.from({ length: loggedEntryCount }, (_, index) => ({
      ...logged,
      kind: "tipsCard",
      amountCents: 1500 + index * 25,
      date: addDays(period.startDate, index % 14),
    })),
  ].map((fields, index) => ({
    ...ENTRY_DEFAULTS,
    id: createSeedId(`${period.id} entry ${index}`),
    periodId: period.id,
    createdAt: `${period.payDate}T19:05:00.000Z`,
    ...fields,
  }));
}

function createReport(period, stub) {
  return {
    id: createSeedId(`${period.id} report`),
    periodId: period.id,
    inquiryText: "Hello,\n\nCould you help me understand the commission on this check?",
    includedItems: ["serviceCommission", "gross"],
    includedSourceIds: [stub.id],
    redactions: [{ sourceId: stub.id, pageNumber: 1, bbox: NAME_BOX }],
    maskedFields: ["tips"],
    exportedAt: period.status === "reported" ? `${period.payDate}T20:00:00.000Z` : null,
    details: {
      hasChosenItems: true,
      inquiryBasis: "Hello,",
      includedExplanationIds: [],
      excludedPageKeys: [`${stub.id}:2`],
      editedPageIds: [],
    },
  };
}

// Needs seedAgreements(). The pay stub's files are noise, not decodable images.
export async function seedPeriod({ database, files }, periodIndex, sizes = {}) {
  const { imageByteCount = 300, textBoxCount = 2, loggedEntryCount = 1 } = sizes;
  const period = createPeriod(periodIndex);
  const stub = await createSource(files, period, {
    extension: "pdf",
    bytes: createNoiseBytes(period.id, imageByteCount),
    mime: "application/pdf",
    docType: "payStub",
    format: "pages",
    displayName: `Pay stub ${period.payDate}.pdf`,
    details: { payDate: period.payDate },
    ocrText: "Gross Pay $1,842.50\nRegular hours 64.50\nFederal tax (161.20)",
  });
  const saleDate = addDays(period.startDate, 1);
  const salesReport = await createSource(files, period, {
    extension: "csv",
    bytes: Buffer.from(`Date,Service\n${saleDate},185.00\n${saleDate},125.00\n`),
    mime: "text/csv",
    docType: "salesReport",
    format: "spreadsheet",
    displayName: "Sales – Zoë.csv",
    details: { staffName: "Zoë" },
    ocrText: "",
  });
  const candidates = createCandidates(stub, salesReport);
  const overlapDecision = {
    scope: "serviceSales",
    originIds: [ORIGIN_IDS.typedLog, salesReport.id],
    countedOriginId: salesReport.id,
    isByDay: true,
  };
  const tables = {
    payPeriods: [{ ...period, overlapDecisions: [overlapDecision] }],
    sourceDocuments: [stub, salesReport],
    sourcePages: [
      await createPage(files, stub, 1, { imageByteCount, textBoxCount }),
      await createPage(files, stub, 2, { imageByteCount, textBoxCount }),
    ],
    ocrCandidates: candidates,
    entries: createEntries(period, candidates, loggedEntryCount),
    reports: [createReport(period, stub)],
  };
  await database.write(async (connection) => {
    for (const [tableName, records] of Object.entries(tables)) {
      await insertRecords(connection, tableName, records);
    }
  });
  return period.id;
}

export function seedAgreements({ database }) {
  let tierCount = 0;
  function createTierId() {
    tierCount += 1;
    return createSeedId(`tier ${tierCount}`);
  }
  return database.write(async (connection) => {
    for (const agreement of AGREEMENTS) {
      await agreementsApi.insertAgreement(connection, agreement, createTierId);
    }
  });
}

// Three periods are the fewest that use every column. Each has 2 sources, 2 pages, 4 files,
// 10 + `loggedEntryCount` entries and a report.
export async function seedEveryTable(services, { periodCount = 3, ...sizes } = {}) {
  await seedAgreements(services);
  await services.database.write(async (connection) => {
    await preferencesApi.setPreference(connection, "staffNames", ["Zoë"]);
    await preferencesApi.setPreference(connection, "columnKinds", { Service: "serviceSales" });
  });
  const periodIds = [];
  for (let periodIndex = 0; periodIndex < periodCount; periodIndex += 1) {
    periodIds.push(await seedPeriod(services, periodIndex, sizes));
  }
  return { periodIds, agreementIds: AGREEMENTS.map((agreement) => agreement.id) };
}
