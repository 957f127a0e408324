import { removeDuplicates } from "../../helpers/collections";
import { formatDateRange } from "../../helpers/dates";
import { formatCents } from "../../helpers/money";
import { formatList } from "../../helpers/text";
import { formatSentence } from "../pay/formatSentence";
import { createMask, isLineMasked } from "./masking";
import { listAvailableExplanations, selectReportLines } from "./reportChoices";

const REQUEST_PHRASES = {
  hours: "my hours",
  serviceSales: "my service sales",
  retailSales: "my retail sales",
  ticketCount: "my ticket count",
  productFees: "the product fees charged",
  tipsCard: "my card tips",
  tipsCash: "my reported cash tips",
  draw: "the amount of my draw",
  drawBalance: "my opening draw balance",
  bonus: "the details of my bonus",
  otherPay: "the details of my other pay",
  hoursBeforePeriod: "my hours from earlier in the first workweek",
  paidGross: "a copy of my pay stub",
};

function describeDifference(line, mask) {
  const { label, expected, recorded, difference } = line;
  if (isLineMasked(line, mask)) return `${label}: my figure differs from the one on the pay stub.`;
  const differenceText = `${formatCents(Math.abs(difference))} ${difference < 0 ? "less" : "more"}`;
  return `${label}: I expected ${formatCents(expected)}, and the pay stub shows ${formatCents(recorded)}, which is ${differenceText}.`;
}

function writeDifferenceParagraphs(records, report, lines) {
  const differingLines = lines.filter((line) => line.difference);
  if (differingLines.length === 0) return [];

  const explanations = listAvailableExplanations(records, report).filter(({ id }) =>
    report.details.includedExplanationIds.includes(id),
  );
  const mask = createMask(records, report.maskedFields);
  const bullets = differingLines.map((line) => {
    const remarks = explanations
      .filter(({ lineId }) => lineId === line.id)
      .map(({ sentence }) => formatSentence(sentence));
    return ["•", describeDifference(line, mask), ...remarks].join(" ");
  });
  return [
    bullets.join("\n"),
    "I may be missing something. Could you help me understand how this was calculated?",
  ];
}

function writeRequestParagraphs(lines) {
  const missingKinds = lines.flatMap((line) => [
    ...line.missing.map(({ kind }) => kind),
    line.id === "gross" && line.recorded === null && "paidGross",
  ]);
  const phrases = removeDuplicates(missingKinds.filter(Boolean)).map(
    (kind) => REQUEST_PHRASES[kind],
  );
  return phrases.length > 0
    ? [`To finish checking it, could you send me ${formatList(phrases)}?`]
    : [];
}

function writeConfirmationParagraph(lines) {
  return lines.some((line) => line.difference === 0)
    ? "The figures that I compared below agree with the pay stub. Could you confirm that I have my pay terms right?"
    : "Could you walk me through how it was calculated?";
}

export function generateInquiry(records, report) {
  const { period, comparison } = records;
  const lines = selectReportLines(comparison, report);
  const questions = [
    ...writeDifferenceParagraphs(records, report, lines),
    ...writeRequestParagraphs(lines),
  ];
  return [
    "Hello,",
    `I was comparing my pay for ${formatDateRange(period.startDate, period.endDate)} with my own records, and I have a question.`,
    ...(questions.length > 0 ? questions : [writeConfirmationParagraph(lines)]),
    "Thank you for your time.",
  ].join("\n\n");
}

// `isOutdated` means that figures or choices changed after she edited the text.
export function resolveInquiry(records, report) {
  const generatedText = generateInquiry(records, report);
  const { inquiryBasis } = report.details;
  const isEdited = inquiryBasis !== null;
  return {
    generatedText,
    isEdited,
    text: isEdited ? report.inquiryText : generatedText,
    isOutdated: isEdited && inquiryBasis !== generatedText,
  };
}
