import { useNavigation } from "@react-navigation/native";
import { useEffect } from "react";
import { StyleSheet } from "react-native";
import Card from "../src/components/Card";
import ListRow from "../src/components/ListRow";

// The app uses no ad network, so the banner promotes Pro.
export default function AdSlot({ onLoad }) {
  const navigation = useNavigation();

  useEffect(() => {
    onLoad();
  }, [onLoad]);

  return (
    <Card style={styles.banner}>
      <ListRow
        icon="crown"
        title="Chairtally Pro"
        description="Check every paycheck, with no ads."
        onPress={() => navigation.navigate("Paywall")}
      />
    </Card>
  );
}

const styles = StyleSheet.create({
  banner: { marginHorizontal: 16, marginVertical: 8, paddingVertical: 6 },
});
