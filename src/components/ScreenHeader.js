import { useNavigation } from "@react-navigation/native";
import { StyleSheet, View } from "react-native";
import { useSafeAreaInsets } from "react-native-safe-area-context";
import useTheme from "../assets/theme/useTheme";
import Heading from "./Heading";
import IconButton from "./IconButton";
import Row from "./Row";

// `action` is {icon, label, onPress}.
export default function ScreenHeader({ title, action }) {
  const navigation = useNavigation();
  const { colors } = useTheme();
  const insets = useSafeAreaInsets();
  return (
    <Row
      gap={4}
      style={[
        styles.header,
        { paddingTop: insets.top + 6, backgroundColor: colors.card, borderColor: colors.border },
      ]}
    >
      <View style={styles.side}>
        {navigation.canGoBack() && (
          <IconButton icon="chevron-left" label="Back" onPress={() => navigation.goBack()} />
        )}
      </View>
      <Heading level={1} style={styles.title}>
        {title}
      </Heading>
      <View style={styles.side}>{action && <IconButton color="primaryText" {...action} />}</View>
    </Row>
  );
}

const styles = StyleSheet.create({
  header: { paddingHorizontal: 6, paddingBottom: 6, borderBottomWidth: 1 },
  side: { width: 44, minHeight: 44 },
  title: { flex: 1, textAlign: "center" },
});
