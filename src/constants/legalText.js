export const DISCLAIMER =
  "Chairtally makes a mathematical comparison of the figures you provide. Its results are not legal findings, and it gives no legal, tax or other professional advice.";

export const PRIVACY_NOTE =
  "Your pay records and documents stay on this phone. There is no account and no server. Nothing leaves unless you choose to share a report or a backup.";

export const RENEWAL_TERMS =
  "Your app store account is charged when you confirm. The subscription renews automatically at the same price and length unless you cancel at least 24 hours before it ends. You can manage or cancel it in your store account at any time.";

export const LEGAL_SECTIONS = [
  {
    title: "Privacy",
    paragraphs: [
      PRIVACY_NOTE,
      "Documents are read on this phone. The camera and your photos are used only when you choose a document to import.",
      "Your records are left out of iCloud and Google backups. An encrypted backup that you export is the only other copy, and only your passphrase opens it.",
      "Subscriptions are handled by your app store, which tells Chairtally only whether yours is active. The store and the banner on History receive none of your pay records.",
      "Delete all data, in Settings, erases your records and documents from this phone.",
    ],
  },
  {
    title: "Terms of use",
    paragraphs: [
      DISCLAIMER,
      "A result is only as complete as the terms and figures you enter. Import only documents that you are authorized to use.",
      "Your first pay period is free. Pro adds more periods and Compare Periods, and removes the banner. If Pro ends, you can still read, edit, report on and back up everything you saved.",
      RENEWAL_TERMS,
    ],
  },
];
