export default `
CREATE TABLE sourceDocuments (
  id TEXT PRIMARY KEY NOT NULL,
  periodId TEXT NOT NULL REFERENCES payPeriods (id) ON DELETE CASCADE,
  fileUri TEXT NOT NULL,
  mime TEXT NOT NULL,
  docType TEXT NOT NULL,
  authorizedAck BOOLEAN NOT NULL,
  importedAt TEXT NOT NULL,
  format TEXT NOT NULL,
  displayName TEXT NOT NULL,
  sha256 TEXT NOT NULL,
  details JSON_TEXT NOT NULL,
  ocrText TEXT NOT NULL
);
CREATE INDEX sourceDocumentsByPeriod ON sourceDocuments (periodId);

CREATE TABLE sourcePages (
  id TEXT PRIMARY KEY NOT NULL,
  sourceId TEXT NOT NULL REFERENCES sourceDocuments (id) ON DELETE CASCADE,
  pageNumber INTEGER NOT NULL,
  filePath TEXT NOT NULL,
  width INTEGER NOT NULL,
  height INTEGER NOT NULL,
  textBoxes JSON_TEXT NOT NULL,
  UNIQUE (sourceId, pageNumber)
);

CREATE TABLE ocrCandidates (
  id TEXT PRIMARY KEY NOT NULL,
  sourceId TEXT NOT NULL REFERENCES sourceDocuments (id) ON DELETE CASCADE,
  text TEXT NOT NULL,
  parsedCents INTEGER,
  parsedQuantity REAL,
  bbox JSON_TEXT,
  pageNumber INTEGER,
  proposedKind TEXT,
  state TEXT NOT NULL CHECK (state IN ('pending', 'confirmed', 'discarded')),
  label TEXT NOT NULL,
  sortIndex INTEGER NOT NULL,
  details JSON_TEXT NOT NULL
);
CREATE INDEX ocrCandidatesBySource ON ocrCandidates (sourceId);
`;
