// Builds the sample records through the app's own actions.
import { saveAgreement } from "../../src/actions/agreements/agreementActions";
import { confirmAsRead } from "../../src/actions/documents/candidateActions";
import { addDocumentToPeriod, stageDocument } from "../../src/actions/documents/importDocument";
import { loadReview } from "../../src/actions/documents/loadReview";
import { rereadSource } from "../../src/actions/documents/sourceActions";
import { addFigureRows } from "../../src/actions/entries/entryActions";
import { createPeriod } from "../../src/actions/periods/periodActions";
import { acknowledgeOnboarding, deleteAllData } from "../../src/actions/settings/settingsActions";
import { cacheEntitlement } from "../../src/actions/subscription/entitlement";
import { PRODUCT_IDS } from "../../src/constants/products";
import { createBlankAgreementForm } from "../../src/core/agreement/agreementForm";
import { isSuggestion } from "../../src/core/documents/candidates";
import { formatValueForInput } from "../../src/core/entries/entryValues";
import { toPeriodForm } from "../../src/core/periods/periodForm";
import { createSalesFile, createStubImage } from "./sampleFiles";
import { createSamplePeriod, SAMPLE_TERMS, STYLIST_NAME } from "./samplePeriods";

const PAID_PERIOD_COUNT = 4;
const LOGGED_DAYS_IN_CURRENT_PERIOD = 5;

async function importAndConfirm(services, periodId, { file, boxes }) {
  const pickedFile = { uri: URL.createObjectURL(file), name: file.name, size: file.size };
  const ocr = { recognize: async () => boxes };
  const stagedDocument = await stageDocument(
    { ...services, ocr },
    { pickedFile, periodId, isAuthorized: true },
  );
  await addDocumentToPeriod(services, { stagedDocument, periodId });

  const ids = { periodId, sourceId: stagedDocument.source.id };
  if (!boxes) await rereadSource(services, { ...ids, options: { staffName: STYLIST_NAME } });
  const { candidates } = await loadReview(services, ids);
  for (const candidate of candidates.filter(isSuggestion))
    await confirmAsRead(services, { periodId, candidate });
}

function logWorkdays(services, periodId, workdays, kinds) {
  const rows = workdays.flatMap((workday) =>
    kinds.map((kind) => ({
      name: kind,
      kind,
      date: workday.date,
      text: formatValueForInput(kind, workday[kind]),
    })),
  );
  return addFigureRows(services, { periodId, rows });
}

export async function loadSampleStylist(services) {
  await cacheEntitlement(services, await services.billing.purchase(PRODUCT_IDS.annual));
  await deleteAllData(services);
  await acknowledgeOnboarding(services);
  const blankForm = createBlankAgreementForm(createSamplePeriod(PAID_PERIOD_COUNT).startDate);
  const agreement = await saveAgreement(services, { form: { ...blankForm, ...SAMPLE_TERMS } });

  for (let periodsAgo = PAID_PERIOD_COUNT; periodsAgo >= 0; periodsAgo -= 1) {
    const sample = createSamplePeriod(periodsAgo);
    const { id: periodId } = await createPeriod(services, {
      form: toPeriodForm({ ...sample, agreementId: agreement.id }),
    });
    if (periodsAgo === 0) {
      await logWorkdays(
        services,
        periodId,
        sample.workdays.slice(0, LOGGED_DAYS_IN_CURRENT_PERIOD),
        ["hours", "serviceSales", "retailSales", "tipsCard"],
      );
    } else {
      await logWorkdays(services, periodId, sample.workdays, ["hours"]);
      await importAndConfirm(services, periodId, await createStubImage(sample));
      await importAndConfirm(services, periodId, { file: createSalesFile(sample) });
    }
  }
}
