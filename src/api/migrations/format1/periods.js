export default `
CREATE TABLE payPeriods (
  id TEXT PRIMARY KEY NOT NULL,
  startDate TEXT NOT NULL CHECK (startDate IS date(startDate)),
  endDate TEXT NOT NULL CHECK (endDate IS date(endDate) AND endDate >= startDate),
  payDate TEXT NOT NULL CHECK (payDate IS date(payDate)),
  agreementId TEXT REFERENCES agreements (id),
  status TEXT NOT NULL CHECK (status IN ('draft', 'reported')),
  note TEXT NOT NULL,
  createdAt TEXT NOT NULL,
  commissionStartDate TEXT CHECK (commissionStartDate IS date(commissionStartDate)),
  commissionEndDate TEXT CHECK (commissionEndDate IS date(commissionEndDate)),
  noCommission BOOLEAN NOT NULL,
  raiseDate TEXT CHECK (raiseDate IS date(raiseDate)),
  raiseHourlyRateCents INTEGER,
  overlapDecisions JSON_TEXT NOT NULL
);
CREATE INDEX payPeriodsByStartDate ON payPeriods (startDate, createdAt);
`;
