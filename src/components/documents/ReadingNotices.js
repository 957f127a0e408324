import { isFromAnotherPeriod, wasReadForOtherDates } from "../../core/documents/sourceDates";
import { formatDate, formatDateRange } from "../../helpers/dates";
import { formatCount } from "../../helpers/numbers";
import Banner from "../Banner";

const MAX_LISTED_CELLS = 10;

function describeDocumentDates({ periodStart, periodEnd }, period) {
  const documentDates = periodStart
    ? `covers ${formatDateRange(periodStart, periodEnd)}`
    : `ends on ${formatDate(periodEnd)}`;
  return `It ${documentDates}, and this period is ${formatDateRange(period.startDate, period.endDate)}. Check that before you confirm anything.`;
}

function describeUnreadableCells(cells) {
  const messages = cells.slice(0, MAX_LISTED_CELLS).map(({ message }) => message);
  if (cells.length > MAX_LISTED_CELLS)
    messages.push(`And ${cells.length - MAX_LISTED_CELLS} more.`);
  return messages.join("\n");
}

export default function ReadingNotices({ review: { period, source, candidates }, onReread }) {
  const { checks = [], excludedRows = [], unreadableCells = [] } = source.details;
  // A row's own check is shown on its card. The check of gross pay concerns every row.
  const rowMessages = candidates
    .filter(({ proposedKind }) => proposedKind !== "paidGross")
    .map(({ details }) => details.check?.message);
  const documentChecks = checks.filter(({ message }) => !rowMessages.includes(message));
  return (
    <>
      {isFromAnotherPeriod(source, period) && (
        <Banner
          tone="warning"
          isAnnounced
          title="This document looks like it's from another period"
          message={describeDocumentDates(source.details, period)}
        />
      )}
      {wasReadForOtherDates(source, period) && (
        <Banner
          tone="warning"
          message="This period's dates have changed since the document was read."
          links={[{ label: "Read it again", onPress: onReread }]}
        />
      )}
      <Banner
        tone="warning"
        title={`Not counted: ${formatCount(unreadableCells.length, "cell")} that couldn't be read`}
        message={describeUnreadableCells(unreadableCells)}
      />
      {documentChecks.map(({ isConsistent, message }, index) => (
        <Banner key={index} tone={isConsistent ? "success" : "warning"} message={message} />
      ))}
      <Banner message={excludedRows.map(({ message }) => message).join("\n")} />
    </>
  );
}
