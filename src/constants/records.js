// Record shapes. Dates are YYYY-MM-DD strings, timestamps are ISO 8601 and ids are UUIDs.

/**
 * @typedef {object} Agreement One immutable version of the pay terms.
 * @property {string} id
 * @property {string} effectiveFrom
 * @property {string} createdAt
 * @property {number} hourlyRateCents
 * @property {{fromCents: number, toCents: number|null, ratePct: number}[]} tiers
 * @property {"flat"|"marginal"} tierMode
 * @property {"sales"|"salesPerHour"} tierBasis
 * @property {"service"|"serviceMinusFee"|"serviceThenFee"} commissionBase
 * @property {"none"|"percent"|"flatPerTicket"|"actual"} productFeeType
 * @property {number} productFeeValue A percent, or cents per ticket.
 * @property {number} retailRatePct
 * @property {{from: number, to: number|null, ratePct: number}[]} retailTiers Edges are cents, or
 *   percent under "shareOfService". When not empty, it overrides retailRatePct.
 * @property {"flat"|"marginal"} retailTierMode
 * @property {"sales"|"shareOfService"} retailTierBasis
 * @property {"hourlyPlusCommission"|"greaterOf"} payBasis
 * @property {"service"|"serviceAndRetail"} greaterOfCounts
 * @property {"period"|"week"|"day"} window
 * @property {number} workweekStart 0 (Sunday) to 6.
 * @property {"none"|"weekly"} overtime
 * @property {"none"|"againstCommission"|"recoverable"} drawMode
 * @property {boolean} tipsViaPayroll
 * @property {boolean|null} cashTipsViaPayroll null follows tipsViaPayroll.
 * @property {number} cardTipFeePct
 */

/**
 * @typedef {object} PayPeriod
 * @property {string} id
 * @property {string} startDate
 * @property {string} endDate
 * @property {string} payDate
 * @property {string|null} agreementId
 * @property {"draft"|"reported"} status "complete" is derived by the comparison, never stored.
 * @property {string} note
 * @property {string} createdAt
 * @property {string|null} commissionStartDate Set with commissionEndDate when commission is paid late.
 * @property {string|null} commissionEndDate
 * @property {boolean} noCommission This check pays no commission.
 * @property {string|null} raiseDate Dated hours from this day on earn raiseHourlyRateCents.
 * @property {number|null} raiseHourlyRateCents
 * @property {OverlapDecision[]} overlapDecisions
 */

/**
 * @typedef {object} OverlapDecision A stored answer about two origins that cover the same figures.
 * @property {string} scope A work kind, or "paid" for all kinds of a pay stub.
 * @property {string[]} originIds
 * @property {string|null} countedOriginId null when both origins count.
 * @property {boolean} isByDay The other origin still counts on days that the counted one lacks.
 */

/**
 * @typedef {object} Entry
 * @property {string} id
 * @property {string} periodId
 * @property {string} kind A key of ENTRY_KINDS.
 * @property {number|null} amountCents
 * @property {number|null} quantity
 * @property {string|null} date null for a period total. Paid kinds are undated.
 * @property {string|null} throughDate The last day of a total that spans several days.
 * @property {string|null} sourceId
 * @property {boolean} confirmed
 * @property {string|null} candidateId
 * @property {number[]|null} sourceRowNumbers The 1-based spreadsheet rows that it sums.
 * @property {number|null} rateCents The entry's own hourly rate.
 * @property {number|null} ratePct The entry's own commission rate.
 * @property {"service"|"retail"|null} commissionType Only on paidCommission.
 * @property {string} originId A source's id, a value of ORIGIN_IDS or "typedStub:<uuid>".
 * @property {string[]|null} crossCheckOf null when the entry counts. Otherwise the origins that count
 *   instead: a work entry is then a cross-check, and a paid entry belongs to a replaced stub.
 * @property {boolean} copiedFromStub A work entry created by "Use the stub's figure".
 * @property {string} createdAt
 */

/** @typedef {{x: number, y: number, w: number, h: number}} BoundingBox Fractions (0 to 1) of a page. */

/**
 * @typedef {object} SourceDocument
 * @property {string} id
 * @property {string} periodId
 * @property {string} fileUri The original file's FileStore path.
 * @property {string} mime
 * @property {"payStub"|"salesReport"|"schedule"|"other"} docType
 * @property {boolean} authorizedAck
 * @property {string} ocrText
 * @property {string} importedAt
 * @property {"pages"|"spreadsheet"} format
 * @property {string} displayName
 * @property {string} sha256 Hex digest of the original file.
 * @property {object} details The reader's document-level results and options.
 */

/**
 * @typedef {object} SourcePage An upright page image.
 * @property {string} id
 * @property {string} sourceId
 * @property {number} pageNumber 1-based.
 * @property {string} filePath A FileStore path.
 * @property {number} width Pixels.
 * @property {number} height Pixels.
 * @property {{text: string, bbox: BoundingBox}[]} textBoxes
 */

/**
 * @typedef {object} OcrCandidate
 * @property {string} id
 * @property {string} sourceId
 * @property {string} text
 * @property {number|null} parsedCents
 * @property {number|null} parsedQuantity
 * @property {BoundingBox|null} bbox null in a spreadsheet.
 * @property {number|null} pageNumber null in a spreadsheet.
 * @property {string|null} proposedKind null for an amount that is not suggested.
 * @property {"pending"|"confirmed"|"discarded"} state
 * @property {string} label The document's label for the amount.
 * @property {number} sortIndex
 * @property {object} details The reader's per-candidate results.
 */

/**
 * @typedef {object} Report
 * @property {string} id
 * @property {string} periodId
 * @property {string} inquiryText
 * @property {string[]} includedItems
 * @property {string[]} includedSourceIds
 * @property {{sourceId: string, pageNumber: number, bbox: BoundingBox}[]} redactions
 * @property {string[]} maskedFields
 * @property {string|null} exportedAt
 * @property {object} details The builder's remaining draft state.
 */
