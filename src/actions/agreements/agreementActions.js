import agreementsApi from "../../api/agreementsApi";
import periodsApi from "../../api/periodsApi";
import { parseAgreementForm } from "../../core/agreement/agreementForm";
import { findAgreementInEffect } from "../../core/agreement/versions";
import { formatDateRange, getTimestamp } from "../../helpers/dates";
import { throwIfInvalid } from "../../helpers/errors";
import { formatCount } from "../../helpers/numbers";

export function loadAgreementRecords({ database }) {
  return database.read(async (connection) => ({
    agreements: await agreementsApi.listAgreements(connection),
    periods: await periodsApi.listPeriods(connection),
  }));
}

function createMoveQuestion(periods) {
  const dates = formatDateRange(periods.at(-1).startDate, periods[0].endDate);
  return {
    title: "Use these terms for saved periods?",
    message: `They now cover ${formatCount(periods.length, "saved period")} (${dates}). Moving a period recalculates its expected pay.`,
    choices: [
      { label: "Use the new terms", value: true, variant: "primary" },
      { label: "Keep the old terms there", value: false },
    ],
  };
}

export async function saveAgreement(services, { form, askQuestion }) {
  const { terms, fieldErrors } = parseAgreementForm(form);
  if (form.editReason === null) fieldErrors.editReason = "At the top, choose why you are editing.";
  throwIfInvalid(fieldErrors);
  const createId = () => services.crypto.randomUUID();
  const agreement = { ...terms, id: createId(), createdAt: getTimestamp() };

  const { agreements, periods } = await loadAgreementRecords(services);
  const laterAgreements = agreements.filter(
    ({ effectiveFrom }) => effectiveFrom > agreement.effectiveFrom,
  );
  const coveredPeriods = periods.filter(
    ({ startDate }) =>
      findAgreementInEffect([...laterAgreements, agreement], startDate) === agreement,
  );
  const linkedPeriods = coveredPeriods.filter((period) => period.agreementId !== null);
  const movesLinkedPeriods =
    linkedPeriods.length > 0 && (await askQuestion(createMoveQuestion(linkedPeriods)));

  await services.database.write(async (connection) => {
    await agreementsApi.insertAgreement(connection, agreement, createId);
    for (const period of coveredPeriods) {
      if (period.agreementId !== null && !movesLinkedPeriods) continue;
      await periodsApi.updatePeriod(connection, period.id, {
        agreementId: agreement.id,
        status: "draft",
      });
    }
  });
  return agreement;
}

// The foreign key refuses a version that a period still links.
export function deleteAgreement({ database }, { agreementId }) {
  return database.write((connection) => agreementsApi.deleteAgreement(connection, agreementId));
}
