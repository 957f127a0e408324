// `agreements` are ordered newest first; within one effective date, the latest saved first.
export function findAgreementInEffect(agreements, date) {
  return agreements.find((agreement) => agreement.effectiveFrom <= date) ?? null;
}

// The version in effect on `date`, or the earliest one when none covers it.
export function findOfferedAgreement(agreements, date) {
  if (agreements.length === 0) return null;
  return (
    findAgreementInEffect(agreements, date) ??
    findAgreementInEffect(agreements, agreements.at(-1).effectiveFrom)
  );
}

export function findAgreementById(agreements, agreementId) {
  return agreements.find((agreement) => agreement.id === agreementId) ?? null;
}

// Early enough for the saved periods, and for last year's stubs that she may still import.
export function getFirstEffectiveDate(periods, today) {
  const startOfLastYear = `${Number(today.slice(0, 4)) - 1}-01-01`;
  return [startOfLastYear, ...periods.map((period) => period.startDate)].sort()[0];
}

export function getAgreementIdInEffect(agreements, date) {
  return findAgreementInEffect(agreements, date)?.id ?? null;
}
