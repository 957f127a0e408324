export const PERIOD_STATUSES = {
  draft: { label: "Draft", tone: "warning" },
  complete: { label: "Complete", tone: "neutral" },
  reported: { label: "Reported", tone: "info" },
};

export const OUTCOMES = {
  noAgreement: { tone: "neutral", icon: "file-pen-line" },
  incomplete: { tone: "neutral", icon: "clock" },
  less: { tone: "danger", icon: "circle-alert" },
  more: { tone: "info", icon: "trending-up" },
  linesDiffer: { tone: "warning", icon: "triangle-alert" },
  needsCheck: { tone: "warning", icon: "triangle-alert" },
  totalMatches: { tone: "success", icon: "check" },
  matches: { tone: "success", icon: "circle-check" },
};
