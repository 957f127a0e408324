export default `
CREATE TABLE entries (
  id TEXT PRIMARY KEY NOT NULL,
  periodId TEXT NOT NULL REFERENCES payPeriods (id) ON DELETE CASCADE,
  kind TEXT NOT NULL,
  amountCents INTEGER,
  quantity REAL,
  date TEXT CHECK (date IS date(date)),
  throughDate TEXT CHECK (throughDate IS date(throughDate)),
  sourceId TEXT REFERENCES sourceDocuments (id) ON DELETE CASCADE,
  confirmed BOOLEAN NOT NULL,
  candidateId TEXT REFERENCES ocrCandidates (id) ON DELETE SET NULL,
  sourceRowNumbers JSON_TEXT,
  rateCents INTEGER,
  ratePct REAL,
  commissionType TEXT,
  originId TEXT NOT NULL,
  crossCheckOf JSON_TEXT,
  copiedFromStub BOOLEAN NOT NULL,
  createdAt TEXT NOT NULL,
  CHECK ((amountCents IS NULL) <> (quantity IS NULL))
);
CREATE INDEX entriesByPeriod ON entries (periodId);
CREATE INDEX entriesBySource ON entries (sourceId);
CREATE INDEX entriesByCandidate ON entries (candidateId);
`;
