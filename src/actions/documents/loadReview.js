import candidatesApi from "../../api/candidatesApi";
import { UserFacingError } from "../../helpers/errors";
import { loadPeriodRecords } from "../periods/loadPeriods";
import { loadPagesWithUris } from "./sourceFiles";

// Returns the PeriodRecords plus one source with its pages and candidates.
export async function loadReview(services, { periodId, sourceId }) {
  const records = await loadPeriodRecords(services, { periodId });
  const source = records.sources.find(({ id }) => id === sourceId);
  if (!source) throw new UserFacingError("This document has been removed.");
  return {
    ...records,
    source,
    pages: await loadPagesWithUris(services, sourceId),
    candidates: await services.database.read((connection) =>
      candidatesApi.listCandidates(connection, sourceId),
    ),
  };
}
