import { REPORT_TEXT } from "../../constants/reportText";

const HTML_ESCAPES = { "&": "&amp;", "<": "&lt;", ">": "&gt;", '"': "&quot;", "'": "&#39;" };
const CAPTURED_IMAGE_PREFIX = "data:image/";

const STYLES = `
@page { size: letter; margin: 0.5in; }
* { box-sizing: border-box; }
body { margin: 0; color: #1b1a1f; font: 14px/1.5 Helvetica, Arial, sans-serif; overflow-wrap: anywhere; -webkit-print-color-adjust: exact; }
header { margin-bottom: 22px; padding-bottom: 12px; border-bottom: 2px solid #1b1a1f; }
h1 { margin: 0; font-size: 26px; }
h2 { margin: 26px 0 8px; font-size: 16px; break-after: avoid; }
p { margin: 0; break-inside: avoid; white-space: pre-wrap; }
p:empty { height: 10px; }
table { width: 100%; border-collapse: collapse; font-size: 13px; }
tr, img { break-inside: avoid; page-break-inside: avoid; }
th, td { padding: 7px 8px; text-align: right; vertical-align: top; border-top: 1px solid #d9d8de; font-variant-numeric: tabular-nums; overflow-wrap: normal; }
th { background: #f3f2f6; border-top: 0; font-size: 12px; }
th:first-child, td:first-child { text-align: left; }
.line td { font-weight: bold; }
.part td { padding-top: 2px; padding-bottom: 2px; border-top: 0; }
.part td:first-child { padding-left: 22px; }
.note td { padding: 0 8px 5px 22px; border-top: 0; }
.note.part td:first-child { padding-left: 36px; }
.note, .muted { color: #5c5a66; font-size: 12px; }
footer { margin-top: 26px; padding-top: 10px; border-top: 1px solid #d9d8de; }
.evidence { break-before: page; page-break-before: always; }
.evidence h2 { margin-top: 0; }
img { display: block; max-width: 100%; max-height: 8.4in; margin: 0 auto; border: 1px solid #d9d8de; }
`;

const escapeHtml = (text) => text.replace(/[&<>"']/g, (character) => HTML_ESCAPES[character]);
const renderElements = (tagName, texts) =>
  texts.map((text) => `<${tagName}>${escapeHtml(text)}</${tagName}>`).join("");

function renderTable(headerTexts, bodyHtml) {
  return `<table><thead><tr>${renderElements("th", headerTexts)}</tr></thead><tbody>${bodyHtml}</tbody></table>`;
}

function renderRow({ label, figures, notes, isPart }) {
  const cellsHtml = renderElements("td", [
    label,
    figures.expected,
    figures.recorded,
    figures.difference,
  ]);
  const notesHtml = notes.map(
    (note) =>
      `<tr class="note${isPart ? " part" : ""}"><td colspan="4">${escapeHtml(note)}</td></tr>`,
  );
  return `<tr class="${isPart ? "part" : "line"}">${cellsHtml}</tr>${notesHtml.join("")}`;
}

function renderLines(rows) {
  if (rows.length === 0) return "";
  return `<h2>${REPORT_TEXT.linesHeading}</h2>${renderTable(["Item", "Expected", "Recorded", "Difference"], rows.map(renderRow).join(""))}`;
}

function renderTerms(terms) {
  return terms.length === 0
    ? ""
    : `<h2>${REPORT_TEXT.termsHeading}</h2>${renderElements("p", terms)}`;
}

// There is no fallback to the stored image, which has no redactions.
function renderCapturedPage(pageId, capturesByPageId) {
  const dataUri = capturesByPageId[pageId];
  if (!dataUri?.startsWith(CAPTURED_IMAGE_PREFIX)) {
    throw new Error(
      `renderReportHtml: capturesByPageId has no image data URI for page "${pageId}"`,
    );
  }
  return `<img alt="" src="${escapeHtml(dataUri)}">`;
}

function renderEvidence({ title, pageId, table }, capturesByPageId) {
  const contentHtml = table
    ? renderTable(
        table[0],
        table
          .slice(1)
          .map((cells) => `<tr>${renderElements("td", cells)}</tr>`)
          .join(""),
      )
    : renderCapturedPage(pageId, capturesByPageId);
  return `<section class="evidence"><h2>${escapeHtml(title)}</h2>${contentHtml}</section>`;
}

export function renderReportHtml(
  { subtitle, inquiryText, rows, terms, evidence },
  capturesByPageId,
) {
  return `<!DOCTYPE html>
<html lang="en">
<head><meta charset="utf-8"><title>${REPORT_TEXT.title}</title><style>${STYLES}</style></head>
<body>
<header><h1>${REPORT_TEXT.title}</h1><p class="muted">${escapeHtml(subtitle)}</p></header>
${renderElements("p", inquiryText.split("\n"))}
${renderLines(rows)}
${renderTerms(terms)}
<footer><p class="muted">${REPORT_TEXT.disclaimer}</p></footer>
${evidence.map((item) => renderEvidence(item, capturesByPageId)).join("")}
</body>
</html>`;
}
