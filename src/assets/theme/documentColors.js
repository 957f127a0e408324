// Colors drawn on a document or a printed page, which do not follow the theme.
export const DOCUMENT_COLORS = {
  paper: "#FFFFFF",
  redaction: "#000000",
  selection: "#2F7BFF",
  pending: "#EA580C",
  confirmed: "#16A34A",
  other: "#7C8594",
};
