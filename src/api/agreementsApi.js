import { groupBy } from "../helpers/collections";
import { deleteRecord, insertRecords, selectRecords } from "./tables";

function attachTiers(agreementRecord, tierRecords = []) {
  return {
    ...agreementRecord,
    tiers: tierRecords.map(({ fromCents, toCents, ratePct }) => ({ fromCents, toCents, ratePct })),
    tierMode: tierRecords[0]?.tierMode ?? "flat",
  };
}

const agreementsApi = {
  // Newest effective date first; within one date, the latest saved first.
  async listAgreements(connection) {
    const agreementRecords = await selectRecords(
      connection,
      "agreements",
      "ORDER BY effectiveFrom DESC, createdAt DESC, rowid DESC",
    );
    const tierRecords = await selectRecords(connection, "commissionTiers", "ORDER BY fromCents");
    const tiersByAgreementId = groupBy(tierRecords, (tier) => tier.agreementId);
    return agreementRecords.map((record) => attachTiers(record, tiersByAgreementId.get(record.id)));
  },

  async insertAgreement(connection, agreement, createId) {
    const tierRecords = agreement.tiers.map((tier) => ({
      ...tier,
      id: createId(),
      agreementId: agreement.id,
      tierMode: agreement.tierMode,
    }));
    await insertRecords(connection, "agreements", [agreement]);
    await insertRecords(connection, "commissionTiers", tierRecords);
  },

  deleteAgreement: (connection, agreementId) => deleteRecord(connection, "agreements", agreementId),
};

export default agreementsApi;
