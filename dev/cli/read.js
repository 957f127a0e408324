import { parseArgs } from "node:util";
import { COLUMN_ROLE_CHOICES } from "../../src/core/reading/columnRoles";
import { isIsoDate } from "../../src/helpers/dates";
import { UserFacingError } from "../../src/helpers/errors";
import { openDocumentFile } from "../recognition/openDocumentFile";

const USAGE = `Usage: npm run -s read -- FILE [--type payStub|salesReport|schedule]
  [--from YYYY-MM-DD --to YYYY-MM-DD] [--staffName NAME] [--sheetName NAME]
  [--dateOrder monthFirst|dayFirst] [--decimalSeparator .|,] [--column NUMBER=ROLE]...`;
const STRING_FLAGS = [
  "type",
  "from",
  "to",
  "staffName",
  "sheetName",
  "dateOrder",
  "decimalSeparator",
];
const FLAG_CHOICES = {
  type: ["payStub", "salesReport", "schedule"],
  dateOrder: ["monthFirst", "dayFirst"],
  decimalSeparator: [".", ","],
};
const QUANTITY_DECIMALS = 3;

const createUsageError = (problem) => new UserFacingError(`${problem}\n${USAGE}`);

function parseFlags(args) {
  const options = Object.fromEntries(STRING_FLAGS.map((name) => [name, { type: "string" }]));
  options.column = { type: "string", multiple: true, default: [] };
  try {
    return parseArgs({ args, options, allowPositionals: true });
  } catch (error) {
    throw createUsageError(error.message);
  }
}

function parseColumnRole(assignment) {
  const [, columnNumber, role] = /^([1-9]\d*)=(.+)$/.exec(assignment) ?? [];
  const roles = COLUMN_ROLE_CHOICES.map(({ value }) => value);
  if (!roles.includes(role)) throw createUsageError(`--column takes NUMBER=${roles.join("|")}.`);
  return [columnNumber - 1, role];
}

function parseCommandLine(args) {
  const { values, positionals } = parseFlags(args);
  const { type = null, from, to, column, ...answers } = values;
  if (positionals.length !== 1) throw createUsageError("Give exactly one file.");
  for (const [name, choices] of Object.entries(FLAG_CHOICES)) {
    if (name in values && !choices.includes(values[name])) {
      throw createUsageError(`--${name} can't be "${values[name]}".`);
    }
  }
  if ((from || to) && !(isIsoDate(from) && isIsoDate(to) && from <= to)) {
    throw createUsageError("--from and --to must both be dates, in that order.");
  }
  const period = from ? { startDate: from, endDate: to } : null;
  const options = { ...answers, columnRoles: Object.fromEntries(column.map(parseColumnRole)) };
  return { filePath: positionals[0], request: { docType: type, period, options } };
}

function listSuggestions({ candidates }) {
  return candidates
    .filter(({ proposedKind }) => proposedKind)
    .map(({ proposedKind: kind, parsedCents, parsedQuantity, text }) => {
      if (parsedCents !== null) return { kind, cents: parsedCents };
      if (parsedQuantity === null) return { kind, text };
      return { kind, quantity: Number(parsedQuantity.toFixed(QUANTITY_DECIMALS)) };
    });
}

// Review asks its questions first. Here, a question is a refusal if its answer changes the figures.
function refuseOpenQuestions(reading, request, readDocument) {
  for (const { option, message, choices } of reading.questions) {
    const outcomes = choices.map(({ value }) => {
      const options = { ...request.options, [option]: value };
      return JSON.stringify(listSuggestions(readDocument({ ...request, options })));
    });
    if (new Set(outcomes).size === 1) continue;
    const answers = choices.map(({ value, label }) => `  --${option} "${value}" (${label})`);
    throw new UserFacingError([message, ...answers].join("\n"));
  }
}

function refuseUnusableReading(reading, { options }) {
  const { staffName, staffNames, sheetNames, columns, candidates, excludedRows, unreadableCells } =
    reading;
  if (options.staffName && !staffName) {
    throw new UserFacingError(
      `"${options.staffName}" isn't in this file. It has: ${staffNames.join("; ")}`,
    );
  }
  if (options.sheetName && !sheetNames.includes(options.sheetName)) {
    throw new UserFacingError(
      `There is no sheet "${options.sheetName}". It has: ${sheetNames.join("; ")}`,
    );
  }
  if (candidates.length > 0) return;
  const [problem] = [...unreadableCells, ...reading.checks];
  if (problem) throw new UserFacingError(problem.message);
  if (excludedRows.length > 0) return;
  const headers = columns.map(({ index, header }) => `${index + 1} ${header}`).join(", ");
  const advice = headers && ` Pick a column with --column NUMBER=ROLE: ${headers}.`;
  throw new UserFacingError(`No sales, tips, hours or pay were found in this file.${advice}`);
}

async function printReading(args) {
  const { filePath, request } = parseCommandLine(args);
  const readDocument = await openDocumentFile(filePath);
  const reading = readDocument(request);
  refuseOpenQuestions(reading, request, readDocument);
  refuseUnusableReading(reading, request);

  const { docType, periodStart, periodEnd, payDate, isSalesUndivided } = reading;
  const suggestions = listSuggestions(reading);
  const listMessages = (items) => items.map(({ message }) => message);
  const failedChecks = reading.checks.filter(({ isConsistent }) => !isConsistent);
  const output = {
    docType,
    periodStart,
    periodEnd,
    payDate,
    otherAmounts: reading.candidates.length - suggestions.length,
    suggestions,
    isSalesUndivided,
    excludedRows: listMessages(reading.excludedRows),
    warnings: [
      ...new Set(listMessages([...failedChecks, ...reading.unreadableCells, ...reading.questions])),
    ],
  };
  console.log(JSON.stringify(output, null, 2));
}

printReading(process.argv.slice(2)).catch((error) => {
  console.error(error instanceof UserFacingError ? error.message : error);
  process.exitCode = 1;
});
