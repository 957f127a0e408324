import { applyPercent, sumFractions, ZERO } from "./arithmetic";
import { toMoneyFigure, toPercentFigure, toSalesFigure } from "./figures";

export function createRateStep(base, ratePct) {
  return [
    toSalesFigure(base),
    " × ",
    toPercentFigure(ratePct),
    " = ",
    toMoneyFigure(applyPercent(base, ratePct)),
  ];
}

// `tiers` hold Fraction edges in cents: `from` is inclusive and `to` (null when open) exclusive.
// Returns null when no tier contains `base`.
export function applyTiers(base, tiers, tierMode) {
  if (base.equals(0)) return { amount: ZERO, tierIndex: 0, steps: [] };
  const tierIndex = tiers.findIndex(
    ({ from, to }) => base.gte(from) && (to === null || base.lt(to)),
  );
  if (tierIndex === -1) return null;

  const slices =
    tierMode === "flat"
      ? [{ index: tierIndex, size: base }]
      : tiers.slice(0, tierIndex + 1).map(({ from, to }, index) => ({
          index,
          size: (index === tierIndex ? base : to).sub(from),
        }));
  return {
    tierIndex,
    amount: sumFractions(slices.map(({ index, size }) => applyPercent(size, tiers[index].ratePct))),
    steps: slices.map(({ index, size }) => [
      tiers.length > 1 ? `Tier ${index + 1}: ` : "",
      ...createRateStep(size, tiers[index].ratePct),
    ]),
  };
}
