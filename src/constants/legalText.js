export const DISCLAIMER =
  "Chairtally makes a mathematical comparison of the figures you provide. Its results are not legal findings, and it gives no legal, tax or other professional advice.";

export const PRIVACY_NOTE =
  "Your pay records and documents stay on this phone. There is no account and no server. Nothing leaves unless you choose to share a report or a backup.";
