import { memoize } from "../values/memoize";
import { findSaleTypeRule } from "../vocabulary/reportValues";
import { findColumn, getCellText } from "./assignColumnRoles";

// Classifies each distinct category or item once, and remembers them as her retail choices.
function createNameClassifier(isRetailName) {
  const choices = [];
  const classifyName = memoize((name) => {
    const typeRule = findSaleTypeRule(name);
    const isRetail = isRetailName(name, typeRule);
    if (name) choices.push({ name, isRetail });
    return { typeRule, isRetail };
  });
  const listChoices = () => choices.sort((first, second) => (first.name < second.name ? -1 : 1));
  return { classifyName, listChoices };
}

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
  const categories = createNameClassifier(
    (name, typeRule) =>
      options.retailCategories?.includes(name) ?? typeRule?.kind === "retailSales",
  );
  const items = createNameClassifier((name) => options.retailItems?.includes(name) ?? false);
  let isSalesUndivided = false;

  // Returns null for a row that is neither a service nor retail, such as a gift card.
  function getSaleKind(row) {
    if (hasRetailColumn) return "serviceSales";
    const category = categories.classifyName(getCellText(row, categoryColumn));
    const item = items.classifyName(getCellText(row, itemColumn));
    const typeRule =
      category.typeRule ??
      typedColumns.find((column) => getCellText(row, column))?.typeRule ??
      row.heading.saleTypeRule ??
      (item.typeRule?.kind ? item.typeRule : null);
    if (!typeRule) isSalesUndivided = true;

    if (category.isRetail || item.isRetail) return "retailSales";
    const isUnmarkedRetail = category.typeRule?.kind === "retailSales";
    return !typeRule || isUnmarkedRetail ? "serviceSales" : typeRule.kind;
  }

  // Describes the rows that getSaleKind has received.
  function describeSplit() {
    const retailChoices = {
      categories: isSalesUndivided ? categories.listChoices() : [],
      items: isSalesUndivided ? items.listChoices() : [],
    };
    return { isSalesUndivided, retailChoices };
  }

  return { getSaleKind, describeSplit };
}
