import candidatesApi from "../../api/candidatesApi";
import { UserFacingError } from "../../helpers/errors";
import { loadPeriodRecords } from "../periods/loadPeriods";
import { loadPagesWithUris } from "./sourceFiles";

export function loadCandidates({ database }, sourceId) {
  return database.read((connection) => candidatesApi.listCandidates(connection, sourceId));
}

// Returns the PeriodRecords plus one source with its pages and candidates.
export async function loadReview(services, { periodId, sourceId }) {
  const records = await loadPeriodRecords(services, { periodId });
  const source = records.sources.find(({ id }) => id === sourceId);
  if (!source) throw new UserFacingError("This document has been removed.");
  return {
    ...records,
    source,
    pages: await loadPagesWithUris(services, sourceId),
    candidates: await loadCandidates(services, sourceId),
  };
}
