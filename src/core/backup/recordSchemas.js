import { z } from "zod";
import { DOCUMENT_TYPES } from "../../constants/documentTypes";
import { ENTRY_KINDS } from "../../constants/entryKinds";

const id = z.string().min(1);
const date = z.iso.date();
const timestamp = z.iso.datetime();
const pageNumber = z.int().positive();
const entryKind = z.enum(Object.keys(ENTRY_KINDS));
const tierMode = z.enum(["flat", "marginal"]);
const stringArray = z.array(z.string());
const opaqueObject = z.object({});
const boundingBox = z.object({ x: z.number(), y: z.number(), w: z.number(), h: z.number() });

const agreement = z.strictObject({
  id,
  effectiveFrom: date,
  hourlyRateCents: z.int(),
  commissionBase: z.enum(["service", "serviceMinusFee", "serviceThenFee"]),
  productFeeType: z.enum(["none", "percent", "flatPerTicket", "actual"]),
  productFeeValue: z.number(),
  retailRatePct: z.number(),
  drawMode: z.enum(["none", "againstCommission", "recoverable"]),
  tipsViaPayroll: z.boolean(),
  createdAt: timestamp,
  payBasis: z.enum(["hourlyPlusCommission", "greaterOf"]),
  greaterOfCounts: z.enum(["service", "serviceAndRetail"]),
  window: z.enum(["period", "week", "day"]),
  workweekStart: z.int().min(0).max(6),
  overtime: z.enum(["none", "weekly"]),
  tierBasis: z.enum(["sales", "salesPerHour"]),
  retailTiers: z.array(
    z.object({ from: z.number(), to: z.number().nullable(), ratePct: z.number() }),
  ),
  retailTierMode: tierMode,
  retailTierBasis: z.enum(["sales", "shareOfService"]),
  cashTipsViaPayroll: z.boolean().nullable(),
  cardTipFeePct: z.number(),
});

const commissionTier = z.strictObject({
  id,
  agreementId: id,
  fromCents: z.int(),
  toCents: z.int().nullable(),
  ratePct: z.number(),
  tierMode,
});

const payPeriod = z
  .strictObject({
    id,
    startDate: date,
    endDate: date,
    payDate: date,
    agreementId: id.nullable(),
    status: z.enum(["draft", "reported"]),
    note: z.string(),
    createdAt: timestamp,
    commissionStartDate: date.nullable(),
    commissionEndDate: date.nullable(),
    noCommission: z.boolean(),
    raiseDate: date.nullable(),
    raiseHourlyRateCents: z.int().nullable(),
    overlapDecisions: z.array(
      z.object({
        scope: z.string(),
        originIds: stringArray,
        countedOriginId: id.nullable(),
        isByDay: z.boolean(),
      }),
    ),
  })
  .refine((period) => period.endDate >= period.startDate, "endDate precedes startDate");

const sourceDocument = z.strictObject({
  id,
  periodId: id,
  fileUri: z.string(),
  mime: z.string(),
  docType: z.enum(Object.keys(DOCUMENT_TYPES)),
  authorizedAck: z.boolean(),
  importedAt: timestamp,
  format: z.enum(["pages", "spreadsheet"]),
  displayName: z.string(),
  sha256: z.string(),
  details: opaqueObject,
  ocrText: z.string(),
});

const sourcePage = z.strictObject({
  id,
  sourceId: id,
  pageNumber,
  filePath: z.string(),
  width: z.number().positive(),
  height: z.number().positive(),
  textBoxes: z.array(z.object({ text: z.string(), bbox: boundingBox })),
});

const ocrCandidate = z.strictObject({
  id,
  sourceId: id,
  text: z.string(),
  // Recognized text can hold any run of digits, including one beyond the safe integers.
  parsedCents: z.number().nullable(),
  parsedQuantity: z.number().nullable(),
  bbox: boundingBox.nullable(),
  pageNumber: pageNumber.nullable(),
  proposedKind: entryKind.nullable(),
  state: z.enum(["pending", "confirmed", "discarded"]),
  label: z.string(),
  sortIndex: z.int(),
  details: opaqueObject,
});

function hasValueForKind({ kind, amountCents, quantity }) {
  return ENTRY_KINDS[kind].unit === "money"
    ? amountCents !== null && quantity === null
    : amountCents === null && quantity !== null;
}

const entry = z
  .strictObject({
    id,
    periodId: id,
    kind: entryKind,
    amountCents: z.int().nullable(),
    quantity: z.number().nullable(),
    date: date.nullable(),
    throughDate: date.nullable(),
    sourceId: id.nullable(),
    confirmed: z.boolean(),
    candidateId: id.nullable(),
    sourceRowNumbers: z.array(z.int()).nullable(),
    rateCents: z.int().nullable(),
    ratePct: z.number().nullable(),
    commissionType: z.enum(["service", "retail"]).nullable(),
    originId: id,
    crossCheckOf: stringArray.nullable(),
    copiedFromStub: z.boolean(),
    createdAt: timestamp,
  })
  .refine(hasValueForKind, "amountCents and quantity do not match the unit of kind");

const report = z.strictObject({
  id,
  periodId: id,
  inquiryText: z.string(),
  includedItems: stringArray,
  includedSourceIds: stringArray,
  redactions: z.array(z.object({ sourceId: id, pageNumber, bbox: boundingBox })),
  maskedFields: stringArray,
  exportedAt: timestamp.nullable(),
  details: opaqueObject,
});

const preference = z.strictObject({
  id,
  value: z.union([z.string(), z.number(), z.boolean(), z.array(z.unknown()), opaqueObject]),
});

function createGroupSchema(type, tableSchemas) {
  return z.strictObject({ type: z.literal(type), id, tables: z.strictObject(tableSchemas) });
}

export const GROUP_SCHEMA = z.discriminatedUnion("type", [
  createGroupSchema("agreement", {
    agreements: z.array(agreement).length(1),
    commissionTiers: z.array(commissionTier),
  }),
  createGroupSchema("preference", { preferences: z.array(preference).length(1) }),
  createGroupSchema("period", {
    payPeriods: z.array(payPeriod).length(1),
    sourceDocuments: z.array(sourceDocument),
    sourcePages: z.array(sourcePage),
    ocrCandidates: z.array(ocrCandidate),
    entries: z.array(entry),
    reports: z.array(report).max(1),
  }),
]);

export const MANIFEST_SCHEMA = z.strictObject({
  createdAt: timestamp,
  groupCount: z.int().nonnegative(),
});
