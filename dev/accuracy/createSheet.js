const LINE_HEIGHT = 1.2;

// Lays out texts on a page. A text of several lines has "\n" in it.
export function createSheet(random, { width = 1400, isDark = false, size } = {}) {
  const fontSize = size ?? random.nextInteger(18, 22);
  const rowHeight = (fontSize * random.nextInteger(15, 21)) / 10;
  const isUpperCase = !isDark && random.nextBoolean(0.2);
  const figureAlignment = random.pickOne("right", "right", "right", "center", "left");
  const wrappedRowAlignment = random.pickOne(0, 0.5, 1);
  const hasRules = random.nextBoolean();
  const sheet = { width, isDark, rowHeight, texts: [], bands: [], y: 70 };

  function positionText(text, x, y, style) {
    String(text ?? "")
      .split("\n")
      .forEach((line, index) => {
        if (!line) return;
        const lineY = y + index * fontSize * LINE_HEIGHT;
        sheet.texts.push({
          text: isUpperCase ? line.toUpperCase() : line,
          x,
          y: lineY,
          size: fontSize,
          align: "left",
          ...style,
        });
      });
  }

  sheet.addGap = (rowCount = 1) => {
    sheet.y += rowHeight * rowCount;
  };

  sheet.addText = (text, { x = 60, scale = 1, ...style } = {}) => {
    positionText(text, x, sheet.y, { size: fontSize * scale, isBold: scale > 1, ...style });
    sheet.addGap(scale);
  };

  // The first `textColumnCount` columns are left-aligned; the rest hold figures.
  sheet.addTable = (
    widths,
    rows,
    { x = 60, headerCount = 1, textColumnCount = 1, align = figureAlignment } = {},
  ) => {
    const tableWidth = widths.reduce((sum, columnWidth) => sum + columnWidth);
    rows.forEach((cells, rowIndex) => {
      const getExtraHeight = (text) =>
        (String(text).split("\n").length - 1) * fontSize * LINE_HEIGHT;
      const extraHeight = Math.max(...cells.map(getExtraHeight));
      const isHeader = rowIndex < headerCount;
      if (hasRules)
        sheet.bands.push({
          x,
          y: sheet.y - rowHeight / 2,
          w: tableWidth,
          h: isHeader ? rowHeight + extraHeight : 1,
        });
      let left = x;
      cells.forEach((text, index) => {
        const cellAlign = index < textColumnCount ? "left" : align;
        const offset = { left: 12, center: widths[index] / 2, right: widths[index] - 12 }[
          cellAlign
        ];
        const y = sheet.y + (extraHeight - getExtraHeight(text)) * wrappedRowAlignment;
        positionText(text, left + offset, y, {
          align: cellAlign,
          isBold: isHeader,
          maxWidth: widths[index] - 24,
        });
        left += widths[index];
      });
      sheet.y += rowHeight + extraHeight;
    });
  };

  // Each function of `columns` starts at the same height.
  sheet.addSideBySide = (...columns) => {
    const top = sheet.y;
    const bottoms = columns.map((addColumn) => {
      sheet.y = top;
      addColumn();
      return sheet.y;
    });
    sheet.y = Math.max(...bottoms) + rowHeight;
  };

  sheet.addTiles = (tiles, { isLabelBelow = false, align = "left" } = {}) => {
    const tileWidth = (width - 120) / tiles.length;
    tiles.forEach(([label, value], index) => {
      const x = 60 + tileWidth * (index + (align === "center" ? 0.5 : 0));
      const [labelY, valueY] = isLabelBelow ? [fontSize * 1.8, 0] : [0, fontSize * 1.8];
      positionText(label, x, sheet.y + labelY, { align });
      positionText(value, x, sheet.y + valueY, { align, size: fontSize * 1.5, isBold: true });
    });
    sheet.y += fontSize * 5.5;
  };

  return sheet;
}

// Maps records to table rows of the named fields; "" is an empty cell.
export function selectFields(records, ...fieldNames) {
  return records.map((record) => fieldNames.map((name) => record[name] ?? ""));
}
