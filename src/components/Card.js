import { StyleSheet, View } from "react-native";
import useTheme from "../assets/theme/useTheme";
import Heading from "./Heading";
import Touchable from "./Touchable";

export default function Card({ title, gap = 12, style, children, ...props }) {
  const { colors } = useTheme();
  const Container = props.onPress ? Touchable : View;
  return (
    <Container
      style={[
        styles.card,
        { gap, backgroundColor: colors.card, borderColor: colors.border },
        style,
      ]}
      {...props}
    >
      {title && <Heading>{title}</Heading>}
      {children}
    </Container>
  );
}

const styles = StyleSheet.create({
  card: { padding: 14, borderRadius: 16, borderWidth: 1 },
});
