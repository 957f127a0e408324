export default `
CREATE TABLE reports (
  id TEXT PRIMARY KEY NOT NULL,
  periodId TEXT NOT NULL UNIQUE REFERENCES payPeriods (id) ON DELETE CASCADE,
  inquiryText TEXT NOT NULL,
  includedItems JSON_TEXT NOT NULL,
  includedSourceIds JSON_TEXT NOT NULL,
  redactions JSON_TEXT NOT NULL,
  maskedFields JSON_TEXT NOT NULL,
  exportedAt TEXT,
  details JSON_TEXT NOT NULL
);
`;
