import { parseCellValue } from "../values/parseFigures";
import { matchesLabel, matchWhole } from "../vocabulary/labelKeys";
import { findColumn, getCellText } from "./assignColumnRoles";

const DOUBTS = [
  {
    salesPattern: matchWhole("price"),
    otherPattern: matchWhole("qty|quantity"),
    isAffected: (text) => parseCellValue(text, "count") > 1,
    describe: (sales, other) => `${sales} is added up as printed, not multiplied by ${other}.`,
  },
  {
    salesPattern: matchWhole("price|gross.*"),
    otherPattern: matchWhole("disc(ount.*)?"),
    isAffected: (text) => Boolean(parseCellValue(text, "money")),
    describe: (sales, other) => `${sales} is added up as printed, without taking off ${other}.`,
  },
];

// Returns a failed Check for each sign that the sales column holds list prices.
export function checkSalesColumn(records, columns) {
  const salesColumn = findColumn(columns, "sales");
  return DOUBTS.flatMap(({ salesPattern, otherPattern, isAffected, describe }) => {
    const otherColumn = columns.find(({ header }) => matchesLabel(otherPattern, header));
    const isDoubtful =
      salesColumn &&
      otherColumn &&
      matchesLabel(salesPattern, salesColumn.header) &&
      records.some(({ row }) => isAffected(getCellText(row, otherColumn)));
    return isDoubtful
      ? [{ isConsistent: false, message: describe(salesColumn.header, otherColumn.header) }]
      : [];
  });
}
