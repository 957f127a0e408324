import PdfPageImage from "@dariyd/react-native-pdf-page-image";

const PIXELS_PER_POINT = 3;
const IMAGE_OPTIONS = { format: "jpeg", quality: 90, maxDimension: 2600 };
// The library downloads http(s) URIs, crashes on a malformed URI on iOS, and does not
// percent-decode on Android.
const SUPPORTED_URI_PATTERN = /^file:\/\/[\w./-]+$/;

export const pdfRenderer = {
  async openDocument(uri) {
    if (!SUPPORTED_URI_PATTERN.test(uri)) {
      throw new TypeError("openDocument: uri must be a file URI that needs no percent-encoding");
    }
    const { pageCount } = await PdfPageImage.open(uri);
    return {
      pageCount,
      renderPage: (pageIndex) =>
        PdfPageImage.generate(uri, pageIndex, PIXELS_PER_POINT, IMAGE_OPTIONS),
      close: () => PdfPageImage.close(uri),
    };
  },
};
