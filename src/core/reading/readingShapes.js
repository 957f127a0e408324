// The reader's inputs and results. All of them are plain JSON.
//
//   classifyImport({name, size})                              → ImportType      importLimits.js
//   checkPdfPageCount(pageCount)                                                importLimits.js
//   convertToPageFractions(boxes, {width, height}), MAX_PAGE_SIDE_PIXELS        pageGeometry.js
//   readPages(pages, {docType, period, options})              → Reading         readPages.js
//   parseSpreadsheet(bytes, extension)                        → Workbook        parseSpreadsheet.js
//   readSpreadsheet(workbook, {docType, period, options})     → Reading         readSpreadsheet.js
//   COLUMN_ROLE_CHOICES, an array of {value, label}                             columnRoles.js

/** @typedef {{format: "image"|"pdf"|"spreadsheet", mime: string, extension: string}} ImportType */

/**
 * @typedef {object} RecognizedPage
 * @property {number} pageNumber 1-based.
 * @property {number} width Pixels.
 * @property {number} height Pixels.
 * @property {{text: string, bbox: BoundingBox}[]} textBoxes Words or phrases, in any order.
 */

/** @typedef {{sheets: {name: string, rows: string[][]}[]}} Workbook Empty rows are kept. */

/**
 * @typedef {object} ReadingRequest
 * @property {"payStub"|"salesReport"|"schedule"|"other"|null} [docType] null proposes one. "other"
 *   is read as the type that would be proposed.
 * @property {{startDate: string, endDate: string, commissionStartDate?: string|null,
 *   commissionEndDate?: string|null}|null} [period] Dated rows outside it are excluded.
 * @property {ReadingOptions} [options]
 */

/**
 * @typedef {object} ReadingOptions The user's answers. Each one is optional.
 * @property {string|null} [staffName] One of Reading.staffNames. Absent, or not in the document,
 *   selects all staff.
 * @property {Record<number, string>} [columnRoles] Column index → a COLUMN_ROLE_CHOICES value.
 * @property {string[]} [retailCategories] Absent selects the categories that are named as retail.
 * @property {string[]} [retailItems]
 * @property {"monthFirst"|"dayFirst"} [dateOrder]
 * @property {"."|","} [decimalSeparator]
 * @property {string} [sheetName]
 */

/**
 * @typedef {object} Reading Every field is always present.
 * @property {"payStub"|"salesReport"|"schedule"|"other"} docType
 * @property {string|null} periodStart As printed, or else the first dated row.
 * @property {string|null} periodEnd
 * @property {string|null} payDate
 * @property {Candidate[]} candidates Suggestions first, in page order.
 * @property {(Check & {candidateIndex: number|null})[]} checks Document-level checks and notices,
 *   and every failed check of a candidate.
 * @property {Question[]} questions Unanswered ones only. Ask them before showing the candidates,
 *   which assume each question's first choice.
 * @property {string[]} sheetNames The workbook's sheets that are not empty.
 * @property {string[]} staffNames
 * @property {string|null} staffName The member of staffNames that options.staffName selected.
 * @property {Column[]} columns Of the largest table. Empty for a pay stub.
 * @property {boolean} isSalesUndivided Sales count as services unless they are marked as retail.
 * @property {{categories: RetailChoice[], items: RetailChoice[]}} retailChoices
 * @property {ExcludedRows[]} excludedRows
 * @property {UnreadableCell[]} unreadableCells Not counted in any total.
 */

/**
 * @typedef {object} Candidate
 * @property {string} text
 * @property {number|null} parsedCents A suggestion has only the value of its kind's unit, and
 *   neither value when `text` is unparsable. Other amounts have each value that `text` parses as.
 * @property {number|null} parsedQuantity
 * @property {BoundingBox|null} bbox null in a spreadsheet.
 * @property {number|null} pageNumber null in a spreadsheet.
 * @property {string} label May be empty for an amount that is not suggested.
 * @property {string|null} proposedKind null for an amount that is not suggested.
 * @property {CandidateDetails} details
 */

/**
 * @typedef {object} CandidateDetails
 * @property {BoundingBox|null} rowBbox The strip that holds the label and the value.
 * @property {"service"|"retail"|null} commissionType
 * @property {string|null} date The date of the report row that holds the figure.
 * @property {Check|null} check
 * @property {number[]} totalOfIndexes The candidates of one kind that this figure totals or repeats.
 *   Empty for the suggested gross, which counts beside its rows.
 * @property {string|null} likelyKind The kind to preselect when an unsuggested amount is picked.
 * @property {{date: string|null, value: number, rowNumbers: number[]}[]} [days] Spreadsheets only,
 *   in date order. `value` is cents or a quantity, and is negative where refunds exceed sales.
 */

/** @typedef {{isConsistent: boolean, message: string}} Check */

/**
 * @typedef {object} Question
 * @property {"dateOrder"|"decimalSeparator"|"sheetName"} option The ReadingOptions key to set.
 * @property {string} message
 * @property {{value: string, label: string}[]} choices
 */

/** @typedef {{index: number, header: string, sampleValues: string[], role: string}} Column */

/** @typedef {{name: string, isRetail: boolean}} RetailChoice */

/**
 * @typedef {object} ExcludedRows
 * @property {"total"|"void"|"outsidePeriod"|"otherStaff"|"noStaff"|"notSales"|"notWorked"|
 *   "otherTable"} reason
 * @property {number} count
 * @property {string} message
 */

/**
 * @typedef {object} UnreadableCell
 * @property {number} rowNumber 1-based.
 * @property {string} column The column's header.
 * @property {string} text
 * @property {string|null} kind null for a date, which leaves its whole row uncounted.
 * @property {string} message
 */
