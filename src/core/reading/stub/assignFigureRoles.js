import { alignCells } from "../layout/alignCells";
import { isAmountLike } from "../layout/buildLabelledRows";
import { findMinimum } from "../layout/cells";
import { getHorizontalGap } from "../pageGeometry";
import { normalizeFigureText } from "../values/parseFigures";

const PRODUCT_TOLERANCE_DOLLARS = 0.02;

// Returns NaN for an unparsable figure.
export function parseMagnitude(figure) {
  return Number(normalizeFigureText(figure.text).replace(/[-−–$,%()]/g, ""));
}

function isProduct(value, firstFactor, secondFactor) {
  return value > 0 && Math.abs(firstFactor * secondFactor - value) < PRODUCT_TOLERANCE_DOLLARS;
}

// Without a header, "a b c" with a × b = c is hours and rate in either order, then the amount.
function findProduct(figures) {
  const values = figures.map(parseMagnitude);
  const index = values.findIndex((value, position) =>
    isProduct(value, values[position - 2], values[position - 1]),
  );
  if (index < 0) return null;
  const factors = figures.slice(index - 2, index);
  const rates = factors.filter(({ text }) => /\$|\.\d{4}/.test(text));
  const [rate] = rates.length === 1 ? rates : [];
  return { amount: figures[index], rate, hours: rate && factors.find((factor) => factor !== rate) };
}

// Returns the sales and the amount that a percent `rate` connects, or null.
function findCommission(figures, rate) {
  if (!rate?.text.includes("%")) return null;
  const share = parseMagnitude(rate) / 100;
  const pairs = figures.flatMap((basis) => figures.map((amount) => ({ basis, amount })));
  return (
    pairs.find(
      ({ basis, amount }) =>
        basis !== amount && isProduct(parseMagnitude(amount), parseMagnitude(basis), share),
    ) ?? null
  );
}

function inferRoles(figures) {
  const preferences = [
    (figure) => !figure.isInline,
    isAmountLike,
    ({ text }) => text.includes("$"),
  ];
  const amounts = preferences.reduce(
    (remaining, isPreferred) =>
      remaining.some(isPreferred) ? remaining.filter(isPreferred) : remaining,
    figures,
  );
  if (amounts.length <= 1) return { amount: amounts[0] };
  // A year-to-date figure is never smaller than the period's own.
  const amount = findMinimum(amounts.slice(-2), parseMagnitude) ?? amounts[0];
  return findProduct(figures) ?? { amount, isColumnInferred: true };
}

// Returns the row's {amount, hours, rate, basis} figures; each may be undefined.
export function assignFigureRoles(figures, columns) {
  const overlapsColumn = (figure) => columns.some((column) => getHorizontalGap(column, figure) < 0);
  const alignedFigures = figures
    .filter((figure) => (!figure.isInline && !figure.role) || overlapsColumn(figure))
    .sort((first, second) => first.left - second.left);
  const assignment = alignCells(alignedFigures, columns);
  const getColumn = (figure) => assignment[alignedFigures.indexOf(figure)];

  // A repeated column name belongs to the year to date, so only the first one of a role counts.
  const findFigure = (role) => {
    const column = columns.find((other) => other.role === role);
    return (
      figures.find((figure) => column && !figure.role && getColumn(figure) === column) ??
      figures.find((figure) => figure.role === role)
    );
  };
  const roles = {
    hours: findFigure("hours"),
    rate: findFigure("rate"),
    basis: findFigure("basis"),
  };
  const amountRole = ["current", "amount"].find((role) =>
    [...columns, ...figures].some((item) => item.role === role),
  );
  if (amountRole) {
    const amount = findFigure(amountRole);
    // "Amount" can head the sales, with the pay under a name such as "Commission".
    const commission = findCommission(
      figures.filter((figure) => getColumn(figure)?.role !== "yearToDate"),
      roles.rate,
    );
    return { ...roles, amount, ...(commission?.basis === amount && commission) };
  }

  const isUnassigned = (figure) =>
    !figure.role && (getColumn(figure)?.role ?? "unknown") === "unknown";
  const unassignedFigures = figures.filter(isUnassigned);
  const { hours, rate, ...inferred } =
    findCommission(unassignedFigures, roles.rate) ?? inferRoles(unassignedFigures);
  return { ...roles, ...inferred, hours: roles.hours ?? hours, rate: roles.rate ?? rate };
}
