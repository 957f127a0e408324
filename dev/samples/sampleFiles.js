import { jsPDF } from "jspdf";
import { createSalesCsv, createTimecardCsv, drawStub, STUB_SIZE } from "./sampleDocuments";

export async function createStubImage(samplePeriod) {
  const canvas = Object.assign(document.createElement("canvas"), STUB_SIZE);
  const boxes = drawStub(canvas.getContext("2d"), samplePeriod);
  const blob = await new Promise((resolve) => canvas.toBlob(resolve, "image/png"));
  return { canvas, boxes, file: new File([blob], `pay-stub-${samplePeriod.payDate}.png`) };
}

async function createStubPdf(samplePeriod) {
  const { canvas } = await createStubImage(samplePeriod);
  const pdf = new jsPDF({ unit: "pt", format: "letter" });
  pdf.addImage(
    canvas.toDataURL("image/jpeg", 0.95),
    "JPEG",
    6,
    6,
    canvas.width / 2,
    canvas.height / 2,
  );
  return new File([pdf.output("blob")], `pay-stub-${samplePeriod.payDate}.pdf`);
}

export const createSalesFile = (samplePeriod) =>
  new File([createSalesCsv(samplePeriod)], `sales-${samplePeriod.endDate}.csv`);
const createTimecardFile = (samplePeriod) =>
  new File([createTimecardCsv(samplePeriod)], `timecard-${samplePeriod.endDate}.csv`);

export const SAMPLE_DOCUMENTS = [
  {
    label: "Stub (PNG)",
    createFile: async (samplePeriod) => (await createStubImage(samplePeriod)).file,
  },
  { label: "Stub (PDF)", createFile: createStubPdf },
  { label: "Sales (CSV)", createFile: createSalesFile },
  { label: "Timecard (CSV)", createFile: createTimecardFile },
];
