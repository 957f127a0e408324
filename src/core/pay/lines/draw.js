import Fraction from "fraction.js";
import { sumBy } from "../../../helpers/collections";
import { sumKind } from "../../entries/entryValues";
import { createComputedLine, createUncomputableLine, roundWindow } from "../calculateLine";
import { toMoneyFigure } from "../figures";
import { findMissingKinds, mergeMissing } from "../missingInputs";

const toDrawFigure = (cents) => toMoneyFigure(cents, "draw");

const SHORTFALL = {
  id: "drawShortfall",
  requiredKinds: ["draw"],
  calculateAdjustment(entries, earnedCents) {
    const drawCents = sumKind(entries, "draw");
    const cents = Math.max(0, drawCents - earnedCents);
    const step =
      cents > 0
        ? [
            toDrawFigure(drawCents),
            " draw − ",
            toMoneyFigure(earnedCents),
            " earned = ",
            toDrawFigure(cents),
          ]
        : [
            "Earnings of ",
            toMoneyFigure(earnedCents),
            " cover the ",
            toDrawFigure(drawCents),
            " draw",
          ];
    return { cents, steps: [step] };
  },
};

const RECOVERY = {
  id: "drawRecovered",
  requiredKinds: ["draw", "drawBalance"],
  calculateAdjustment(entries, earnedCents) {
    const balanceCents = sumKind(entries, "drawBalance");
    const surplusCents = Math.max(0, earnedCents - sumKind(entries, "draw"));
    const repaidCents = Math.min(balanceCents, surplusCents);
    return {
      cents: 0 - repaidCents,
      steps: [
        ["Earned above the draw: ", toDrawFigure(surplusCents)],
        [
          toDrawFigure(repaidCents),
          " of the ",
          toDrawFigure(balanceCents),
          " balance is repaid, leaving ",
          toDrawFigure(balanceCents - repaidCents),
        ],
      ],
    };
  },
};

const ADJUSTMENTS_BY_DRAW_MODE = {
  none: [],
  againstCommission: [SHORTFALL],
  recoverable: [SHORTFALL, RECOVERY],
};

// The shortfall adds to gross pay; the recovery is negative.
export function calculateDrawLines({ agreement, period, entries }, wageLines) {
  return ADJUSTMENTS_BY_DRAW_MODE[agreement.drawMode].map(
    ({ id, requiredKinds, calculateAdjustment }) => {
      const inputEntries = entries.filter((entry) => requiredKinds.includes(entry.kind));
      const missing = mergeMissing([
        findMissingKinds(entries, requiredKinds),
        ...wageLines.map((line) => line.missing),
      ]);
      if (missing.length > 0) return createUncomputableLine(id, missing, inputEntries);

      const { cents, steps } = calculateAdjustment(
        inputEntries,
        sumBy(wageLines, (line) => line.cents),
      );
      return createComputedLine(
        id,
        [roundWindow(id, period, { amount: new Fraction(cents), steps })],
        inputEntries,
      );
    },
  );
}
