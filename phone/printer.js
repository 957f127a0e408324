import { printToFileAsync } from "expo-print";

const MARGIN_POINTS = 36;
const LETTER_PAGE_OPTIONS = {
  width: 612,
  height: 792,
  // iOS only. Android takes its margins from the HTML's @page rule.
  margins: { top: MARGIN_POINTS, right: MARGIN_POINTS, bottom: MARGIN_POINTS, left: MARGIN_POINTS },
  // Android only. Its WebView otherwise applies the system font scale to the PDF.
  textZoom: 100,
};

export const printer = {
  async printToPdf(html) {
    const { uri } = await printToFileAsync({ html, ...LETTER_PAGE_OPTIONS });
    return uri;
  },
};
