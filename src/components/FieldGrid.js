import { StyleSheet } from "react-native";
import Row from "./Row";

export const HALF_FIELD_WIDTH = 120;

export default function FieldGrid({ children }) {
  return (
    <Row gap={12} wraps style={styles.grid}>
      {children}
    </Row>
  );
}

const styles = StyleSheet.create({
  grid: { alignItems: "flex-start" },
});
