const MEGABYTE = 1024 * 1024;

export const LIMITS = {
  maxAmountCents: 100_000_000,
  maxHourlyRateCents: 100_000,
  maxHoursPerDay: 24,
  maxTicketCount: 100_000,
  maxPeriodDays: 366,
  maxTierCount: 30,
  maxNoteLength: 1000,
  maxInquiryLength: 10_000,
  maxImportBytes: 50 * MEGABYTE,
  maxPdfPages: 30,
  maxSpreadsheetRows: 100_000,
};
