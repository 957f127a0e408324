import agreementsApi from "../../api/agreementsApi";
import candidatesApi from "../../api/candidatesApi";
import entriesApi from "../../api/entriesApi";
import periodsApi from "../../api/periodsApi";
import sourcesApi from "../../api/sourcesApi";
import { findAgreementById } from "../../core/agreement/versions";
import { comparePeriod } from "../../core/pay/comparePeriod";
import { groupBy } from "../../helpers/collections";
import { UserFacingError } from "../../helpers/errors";

/**
 * @typedef {object} PeriodRecords
 * @property {PayPeriod} period
 * @property {Agreement|null} agreement
 * @property {Agreement[]} agreements
 * @property {Entry[]} entries
 * @property {(SourceDocument & {pendingCount: number})[]} sources
 */

export function loadPeriodRecords({ database }, { periodId }) {
  return database.read(async (connection) => {
    const period = await periodsApi.getPeriod(connection, periodId);
    if (!period) throw new UserFacingError("This pay period no longer exists.");
    const agreements = await agreementsApi.listAgreements(connection);
    const sources = await sourcesApi.listSources(connection, [periodId]);
    for (const source of sources) {
      source.pendingCount = await candidatesApi.countPendingSuggestions(connection, source.id);
    }
    const entries = await entriesApi.listEntries(connection, [periodId]);
    return {
      period,
      agreement: findAgreementById(agreements, period.agreementId),
      agreements,
      entries,
      sources,
    };
  });
}

export async function loadComparedPeriod(services, { periodId }) {
  const records = await loadPeriodRecords(services, { periodId });
  return { ...records, comparison: comparePeriod(records) };
}

async function compareEachPeriod(connection, periods, agreements) {
  const periodIds = periods.map(({ id }) => id);
  const entries = await entriesApi.listEntries(connection, periodIds);
  const sources = await sourcesApi.listSources(connection, periodIds);
  const entriesByPeriodId = groupBy(entries, (entry) => entry.periodId);
  return periods.map((period) => ({
    period,
    comparison: comparePeriod({
      agreement: findAgreementById(agreements, period.agreementId),
      agreements,
      period,
      entries: entriesByPeriodId.get(period.id) ?? [],
      sources: sources.filter(({ periodId }) => periodId === period.id),
    }),
  }));
}

// Only the newest `rowCount` periods are read and calculated.
export function loadHistory({ database }, { rowCount }) {
  return database.read(async (connection) => {
    const agreements = await agreementsApi.listAgreements(connection);
    const periods = await periodsApi.listPeriods(connection, rowCount);
    return {
      rows: await compareEachPeriod(connection, periods, agreements),
      periodCount: await periodsApi.countPeriods(connection),
      hasAgreement: agreements.length > 0,
    };
  });
}

// The selection is either `periodIds` or the `latestCount` newest periods.
export function loadSelectedPeriods({ database }, { periodIds, latestCount }) {
  return database.read(async (connection) => {
    const periods = await periodsApi.listPeriods(connection, latestCount);
    const selectedPeriods = periodIds
      ? periods.filter(({ id }) => periodIds.includes(id))
      : periods;
    return compareEachPeriod(
      connection,
      selectedPeriods,
      await agreementsApi.listAgreements(connection),
    );
  });
}

export function loadAllPeriods({ database }) {
  return database.read((connection) => periodsApi.listPeriods(connection));
}
