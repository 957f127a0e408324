export const DOCUMENT_TYPES = {
  payStub: { label: "Pay stub", icon: "receipt" },
  salesReport: { label: "Sales report", icon: "scissors" },
  schedule: { label: "Timecard", icon: "clock" },
  other: { label: "Other document", icon: "file-text" },
};
