import { StyleSheet } from "react-native";
import AppText from "./AppText";
import Caption from "./Caption";
import Column from "./Column";
import Row from "./Row";

// Three right-aligned columns of {label, text, color?}, which wrap when the text is large.
export default function FigureCells({ cells }) {
  return (
    <Row gap={0} wraps style={styles.row}>
      {cells.map(({ label, text, color }) => (
        <Column key={label} accessible style={styles.cell}>
          <Caption>{label}</Caption>
          <AppText variant="amount" color={color}>
            {text}
          </AppText>
        </Column>
      ))}
    </Row>
  );
}

const styles = StyleSheet.create({
  row: { justifyContent: "flex-end", rowGap: 4 },
  cell: { minWidth: "33%", maxWidth: "100%", alignItems: "flex-end", paddingLeft: 10 },
});
