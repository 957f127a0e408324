import { memoize } from "../values/memoize";
import { findSaleTypeRule } from "../vocabulary/reportValues";
import { findColumn, getCellText } from "./assignColumnRoles";

const listChoices = (names, isRetail) =>
  [...names]
    .filter(Boolean)
    .sort()
    .map((name) => ({ name, isRetail: isRetail(name) }));

const NAME_HEADER_PATTERN = /^(service|product)(?=[ _]?(name)?$)/i;

// A "Product" column lists retail only in a file that also has a "Service" column.
export function namesBothSaleTypes(headers) {
  return new Set(headers.map(findHeaderTypeRule).filter(Boolean)).size === 2;
}

function findHeaderTypeRule(header) {
  return findSaleTypeRule(NAME_HEADER_PATTERN.exec(header)?.[0] ?? "");
}

// Assigns a kind to each row of a column that holds services and retail together.
export function createSalesSplitter(columns, { options, namesBothSaleTypes: hasTypedColumns }) {
  const typedColumns = columns
    .map((column) => ({ ...column, typeRule: findHeaderTypeRule(column.header) }))
    .filter(({ typeRule }) => hasTypedColumns && typeRule);
  const categoryColumn = findColumn(columns, "category");
  const itemColumn = findColumn(columns, "item");
  const hasRetailColumn = Boolean(findColumn(columns, "retailSales"));
  const findTypeRule = memoize(findSaleTypeRule);
  const retailItems = new Set(options.retailItems);
  const isRetailItem = (item) => retailItems.has(item);
  const isRetailCategory = memoize(
    (category) =>
      options.retailCategories?.includes(category) ??
      findTypeRule(category)?.kind === "retailSales",
  );
  const categories = new Set();
  const items = new Set();
  let isSalesUndivided = false;

  // Returns null for a row that is neither a service nor retail, such as a gift card.
  function getSaleKind(row) {
    if (hasRetailColumn) return "serviceSales";
    const category = getCellText(row, categoryColumn);
    const item = getCellText(row, itemColumn);
    const itemRule = findTypeRule(item);
    const typeRule =
      findTypeRule(category) ??
      typedColumns.find((column) => getCellText(row, column))?.typeRule ??
      row.heading.saleTypeRule ??
      (itemRule?.kind ? itemRule : null);
    categories.add(category);
    items.add(item);
    if (!typeRule) isSalesUndivided = true;

    if (isRetailCategory(category) || isRetailItem(item)) return "retailSales";
    const isUnmarkedRetail = findTypeRule(category)?.kind === "retailSales";
    return !typeRule || isUnmarkedRetail ? "serviceSales" : typeRule.kind;
  }

  // Describes the rows that getSaleKind has received.
  function describeSplit() {
    const retailChoices = {
      categories: isSalesUndivided ? listChoices(categories, isRetailCategory) : [],
      items: isSalesUndivided ? listChoices(items, isRetailItem) : [],
    };
    return { isSalesUndivided, retailChoices };
  }

  return { getSaleKind, describeSplit };
}
