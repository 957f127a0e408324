import { saveAgreement } from "../../src/actions/agreements/agreementActions";
import { confirmAsRead } from "../../src/actions/documents/candidateActions";
import { addDocumentToPeriod, stageDocument } from "../../src/actions/documents/importDocument";
import { loadReview } from "../../src/actions/documents/loadReview";
import { addFigureRows } from "../../src/actions/entries/entryActions";
import { loadPeriodRecords } from "../../src/actions/periods/loadPeriods";
import { createPeriod } from "../../src/actions/periods/periodActions";
import { createBlankAgreementForm } from "../../src/core/agreement/agreementForm";
import { isSuggestion } from "../../src/core/documents/candidates";
import { isCounted, sumKind } from "../../src/core/entries/entryValues";
import { toPeriodForm } from "../../src/core/periods/periodForm";
import { createTestServices } from "./createTestServices";
import { TWO_WEEKS } from "./payRecords";

export const PERIOD_FORM = toPeriodForm({ ...TWO_WEEKS, payDate: "2027-01-22" });

// An askQuestion() that picks the choice whose label contains `labelText`.
export function createAnswerMock(labelText) {
  return jest.fn(
    async ({ choices }) => choices.find(({ label }) => label.includes(labelText)).value,
  );
}

// A test "photo" is a text file, one table row a line, that this recognizer lays out as boxes.
function createImageServices(files) {
  const readText = async (uri) =>
    new TextDecoder().decode(await files.readBytes(uri.replace("memory://", "")));
  const toBoxes = (line, rowIndex) =>
    line.split("|").map((text, columnIndex) => ({
      text,
      bbox: { x: 40 + columnIndex * 240, y: 40 + rowIndex * 40, w: 150, h: 24 },
    }));
  return {
    imageNormalizer: { normalizeImage: async (uri) => ({ uri, width: 1000, height: 1000 }) },
    ocr: {
      recognize: async (uri) =>
        (await readText(uri))
          .split("\n")
          .flatMap(toBoxes)
          .filter(({ text }) => text),
    },
  };
}

// Services with one saved period, and shortcuts for the actions that fill it.
export async function createPeriodFixture() {
  const services = await createTestServices();
  Object.assign(services, createImageServices(services.files));
  const { id: periodId } = await createPeriod(services, { form: PERIOD_FORM });
  const loadEntries = async () => (await loadPeriodRecords(services, { periodId })).entries;

  async function importFile(name, text) {
    const pickedFile = {
      name,
      size: null,
      uri: services.files.addCachedFile("picked", Buffer.from(text)),
    };
    const stagedDocument = await stageDocument(services, {
      pickedFile,
      periodId,
      isAuthorized: true,
    });
    await addDocumentToPeriod(services, { stagedDocument, periodId });
    return loadReview(services, { periodId, sourceId: stagedDocument.source.id });
  }

  return {
    services,
    periodId,
    loadEntries,
    importFile,
    sumCounted: async (kind) => sumKind((await loadEntries()).filter(isCounted), kind),
    saveHourlyTerms(hourlyRate, effectiveFrom, askQuestion) {
      const form = {
        ...createBlankAgreementForm(effectiveFrom),
        payStyle: "hourlyOnly",
        tips: "none",
        hourlyRate,
      };
      return saveAgreement(services, { form, askQuestion });
    },
    typeFigures(textsByKind, { date = null, askQuestion } = {}) {
      const rows = Object.entries(textsByKind).map(([kind, text]) => ({
        name: kind,
        kind,
        text,
        date,
      }));
      return addFigureRows(services, { periodId, rows, askQuestion });
    },
    async importAndConfirm(name, text, askQuestion) {
      const review = await importFile(name, text);
      for (const candidate of review.candidates.filter(isSuggestion))
        await confirmAsRead(services, { periodId, candidate, askQuestion });
      return review.source;
    },
  };
}
