export default `
CREATE TABLE agreements (
  id TEXT PRIMARY KEY NOT NULL,
  effectiveFrom TEXT NOT NULL CHECK (effectiveFrom IS date(effectiveFrom)),
  hourlyRateCents INTEGER NOT NULL,
  commissionBase TEXT NOT NULL,
  productFeeType TEXT NOT NULL,
  productFeeValue REAL NOT NULL,
  retailRatePct REAL NOT NULL,
  drawMode TEXT NOT NULL,
  tipsViaPayroll BOOLEAN NOT NULL,
  createdAt TEXT NOT NULL,
  payBasis TEXT NOT NULL,
  greaterOfCounts TEXT NOT NULL,
  "window" TEXT NOT NULL,
  workweekStart INTEGER NOT NULL,
  overtime TEXT NOT NULL,
  tierBasis TEXT NOT NULL,
  retailTiers JSON_TEXT NOT NULL,
  retailTierMode TEXT NOT NULL,
  retailTierBasis TEXT NOT NULL,
  cashTipsViaPayroll BOOLEAN,
  cardTipFeePct REAL NOT NULL
);

CREATE TABLE commissionTiers (
  id TEXT PRIMARY KEY NOT NULL,
  agreementId TEXT NOT NULL REFERENCES agreements (id) ON DELETE CASCADE,
  fromCents INTEGER NOT NULL,
  toCents INTEGER,
  ratePct REAL NOT NULL,
  tierMode TEXT NOT NULL
);
CREATE INDEX commissionTiersByAgreement ON commissionTiers (agreementId);
`;
