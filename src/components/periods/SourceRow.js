import { DOCUMENT_TYPES } from "../../constants/documentTypes";
import { formatCount } from "../../helpers/numbers";
import Card from "../Card";
import ListRow from "../ListRow";
import Row from "../Row";
import StatusPill from "../StatusPill";

export default function SourceRow({ source, onPress }) {
  const { label, icon } = DOCUMENT_TYPES[source.docType];
  const status =
    source.pendingCount > 0
      ? { label: `${formatCount(source.pendingCount, "amount")} waiting`, tone: "warning" }
      : { label: "Nothing waiting", tone: "success" };
  return (
    <Card gap={6}>
      <ListRow
        icon={source.format === "spreadsheet" ? "file-spreadsheet" : icon}
        title={label}
        description={source.displayName}
        onPress={onPress}
      />
      <Row>
        <StatusPill {...status} />
      </Row>
    </Card>
  );
}
