export default `
CREATE TABLE preferences (
  id TEXT PRIMARY KEY NOT NULL,
  value JSON_TEXT NOT NULL
);
`;
