import { groupThousands } from "./money";

const DIGIT = /\d/;

// A dollars-first mask shaped to `text`. The library's own number mask fills from the cents, which
// would turn a typed "45" into 45 cents.
export function createMoneyMask(text) {
  const [dollarText, centText] = text.split(".");
  const dollarMask = [...groupThousands(dollarText.replace(/\D/g, ""))].map((character) =>
    character === "," ? "," : DIGIT,
  );
  return ["$", ...dollarMask, ...(centText === undefined ? [] : [/\./, DIGIT, DIGIT])];
}
