import AppText from "../AppText";
import IconButton from "../IconButton";
import Row from "../Row";

export default function PageStepper({ pageNumber, pageCount, onChange }) {
  if (pageCount === 1) return null;
  return (
    <Row gap={0}>
      <IconButton
        icon="chevron-left"
        label="Previous page"
        disabled={pageNumber === 1}
        onPress={() => onChange(pageNumber - 1)}
      />
      <AppText variant="label">
        {pageNumber} of {pageCount}
      </AppText>
      <IconButton
        icon="chevron-right"
        label="Next page"
        disabled={pageNumber === pageCount}
        onPress={() => onChange(pageNumber + 1)}
      />
    </Row>
  );
}
