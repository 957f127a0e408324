// Usage: npx tsx dev/accuracy/measureAccuracy.js DIRECTORY [CACHE_DIRECTORY]
// Scores the reader on the documents that DIRECTORY/labels.json lists. CACHE_DIRECTORY keeps the
// recognized boxes between runs.
import { createHash } from "node:crypto";
import fs from "node:fs";
import path from "node:path";
import { groupBy, sumBy } from "../../src/helpers/collections";
import { openDocumentFile, recognizePages } from "../recognition/openDocumentFile";
import { scoreReading } from "./scoreReading";

const [directory, cacheDirectory] = process.argv.slice(2);

async function recognizeWithCache(bytes, format) {
  if (!cacheDirectory) return recognizePages(bytes, format);
  const cachePath = path.join(
    cacheDirectory,
    `${createHash("sha256").update(bytes).digest("hex")}.json`,
  );
  if (!fs.existsSync(cachePath)) {
    fs.mkdirSync(cacheDirectory, { recursive: true });
    fs.writeFileSync(cachePath, JSON.stringify(await recognizePages(bytes, format)));
  }
  return JSON.parse(fs.readFileSync(cachePath, "utf8"));
}

async function scoreDocument(labels) {
  const readDocument = await openDocumentFile(
    path.join(directory, labels.file),
    recognizeWithCache,
  );
  const reading = readDocument({ docType: labels.type, options: { staffName: labels.staffName } });
  const score = scoreReading(reading, labels);
  const proposedType = readDocument({}).docType;
  const problems = [
    ...score.missed.map(
      ({ kind, cents, quantity, label }) => `missed ${kind} ${cents ?? quantity} (${label})`,
    ),
    ...score.extra.map(
      (candidate) =>
        `${score.traps.includes(candidate) ? "trap" : "extra"} ${candidate.proposedKind} ${candidate.text} (${candidate.label})`,
    ),
    ...score.wrongDateFields.map(
      (field) => `${field} ${reading[field]}, expected ${labels[field]}`,
    ),
    ...(proposedType === labels.type ? [] : [`proposed type ${proposedType}`]),
  ];
  for (const problem of problems) console.log(`${labels.file}: ${problem}`);
  const format = reading.sheetNames.length > 0 ? "spreadsheet" : "pages";
  return { ...score, labels, group: `${labels.type} (${format})`, proposedType };
}

function summarizeScores(scores) {
  const formatShare = (getTotal, getFailures) =>
    `${sumBy(scores, getTotal) - sumBy(scores, getFailures)}/${sumBy(scores, getTotal)}`;
  return {
    documents: scores.length,
    figures: formatShare(
      ({ labels }) => labels.expect.length,
      ({ missed }) => missed.length,
    ),
    extra: sumBy(scores, ({ extra }) => extra.length),
    traps: sumBy(scores, ({ traps }) => traps.length),
    dates: formatShare(
      ({ dateCount }) => dateCount,
      ({ wrongDateFields }) => wrongDateFields.length,
    ),
    types: formatShare(
      () => 1,
      ({ labels, proposedType }) => Number(proposedType !== labels.type),
    ),
  };
}

async function measureAccuracy() {
  const scores = [];
  for (const labels of JSON.parse(fs.readFileSync(path.join(directory, "labels.json"), "utf8"))) {
    scores.push(await scoreDocument(labels));
  }
  const groups = [...groupBy(scores, ({ group }) => group), ["all", scores]];
  console.table(Object.fromEntries(groups.map(([name, group]) => [name, summarizeScores(group)])));
}

measureAccuracy();
