// Prints the report's HTML to a real PDF: each page is an image, under an invisible text layer.
import html2canvas from "html2canvas";
import { jsPDF } from "jspdf";

const CONTENT_WIDTH_PX = 720;
const CONTENT_HEIGHT_PX = 960;
const POINTS_PER_PX = 0.75;
const MARGIN_POINTS = 36;
const MIN_PX_AFTER_HEADING = 70;

async function loadFrame(html) {
  const frame = document.createElement("iframe");
  frame.style.cssText = `position: fixed; left: -10000px; border: 0; width: ${CONTENT_WIDTH_PX}px`;
  frame.scrolling = "no";
  frame.srcdoc = html;
  const loading = new Promise((resolve) => frame.addEventListener("load", resolve));
  document.body.append(frame);
  await loading;
  frame.style.height = `${frame.contentDocument.documentElement.scrollHeight}px`;
  return frame;
}

// Each page ends at a forced break, or else above the first block that would be cut.
function findPageRanges(content, words) {
  const measureAll = (selector) =>
    [...content.querySelectorAll(selector)].map((element) => element.getBoundingClientRect());
  const forcedBreaks = measureAll(".evidence").map(({ top }) => top);
  const headings = measureAll("h2").map(({ top, bottom }) => ({
    top,
    bottom: bottom + MIN_PX_AFTER_HEADING,
  }));
  const blocks = [
    ...measureAll("tr, p, img"),
    ...headings,
    ...words.map(({ rectangle }) => rectangle),
  ];
  const totalHeight = content.body.getBoundingClientRect().bottom;

  const ranges = [];
  for (let top = 0; top < totalHeight; top = ranges.at(-1).bottom) {
    const limit = top + CONTENT_HEIGHT_PX;
    const cutBlocks = blocks.filter((block) => block.top < limit && block.bottom > limit);
    const breaks = [...forcedBreaks, ...cutBlocks.map((block) => block.top)].filter(
      (position) => position > top,
    );
    ranges.push({ top, bottom: Math.min(limit, totalHeight, ...breaks) });
  }
  return ranges;
}

function listWords(content) {
  const walker = content.createTreeWalker(content.body, NodeFilter.SHOW_TEXT);
  const range = content.createRange();
  const words = [];
  while (walker.nextNode()) {
    for (const match of walker.currentNode.data.matchAll(/\S+/g)) {
      range.setStart(walker.currentNode, match.index);
      range.setEnd(walker.currentNode, match.index + match[0].length);
      words.push({ text: match[0], rectangle: range.getBoundingClientRect() });
    }
  }
  return words;
}

async function drawPage(pdf, content, words, { top, bottom }) {
  const height = bottom - top;
  const canvas = await html2canvas(content.documentElement, {
    scale: 2,
    y: top,
    height,
    width: CONTENT_WIDTH_PX,
    logging: false,
  });
  pdf.addImage(
    canvas.toDataURL("image/jpeg", 0.9),
    "JPEG",
    MARGIN_POINTS,
    MARGIN_POINTS,
    CONTENT_WIDTH_PX * POINTS_PER_PX,
    height * POINTS_PER_PX,
  );

  for (const { text, rectangle } of words.filter(
    (word) => word.rectangle.top >= top && word.rectangle.top < bottom,
  )) {
    const x = MARGIN_POINTS + rectangle.left * POINTS_PER_PX;
    const y = MARGIN_POINTS + (rectangle.top - top) * POINTS_PER_PX;
    // The PDF's built-in font has no minus sign.
    pdf
      .setFontSize(rectangle.height * POINTS_PER_PX * 0.8)
      .text(text.replaceAll("−", "-"), x, y, { renderingMode: "invisible", baseline: "top" });
  }
}

/** @type {Printer} */
const printer = {
  async printToPdf(html) {
    // Lets the browser tests inspect the HTML that a phone would print.
    window.dispatchEvent(new CustomEvent("chairtally:print", { detail: html }));
    const frame = await loadFrame(html);
    try {
      const content = frame.contentDocument;
      const words = listWords(content);
      const pdf = new jsPDF({ unit: "pt", format: "letter" });
      for (const [pageIndex, range] of findPageRanges(content, words).entries()) {
        if (pageIndex > 0) pdf.addPage();
        await drawPage(pdf, content, words, range);
      }
      return URL.createObjectURL(pdf.output("blob"));
    } finally {
      frame.remove();
    }
  },
};

export default printer;
