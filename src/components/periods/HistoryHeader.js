import { useNavigation } from "@react-navigation/native";
import { StyleSheet } from "react-native";
import { formatDateRange } from "../../helpers/dates";
import { formatCents } from "../../helpers/money";
import useEntitlement from "../../hooks/useEntitlement";
import ActionTiles from "../ActionTiles";
import AppText from "../AppText";
import Caption from "../Caption";
import GradientHeader from "../GradientHeader";
import Heading from "../Heading";

export default function HistoryHeader({ latestRow }) {
  const navigation = useNavigation();
  const { isPro } = useEntitlement();

  const compareAction = isPro
    ? { icon: "chart-column", onPress: () => navigation.navigate("ComparePeriods") }
    : {
        icon: "lock",
        tone: "neutral",
        accessibleLabel: "Compare, locked without Pro",
        onPress: () => navigation.navigate("Paywall", { nextScreen: "ComparePeriods" }),
      };
  const actions = [
    { label: "Agreement", icon: "file-pen-line", onPress: () => navigation.navigate("Agreement") },
    { label: "Compare", ...compareAction },
    { label: "Settings", icon: "settings", onPress: () => navigation.navigate("Settings") },
  ];

  return (
    <>
      <GradientHeader style={styles.header}>
        <Heading level={1} variant="headline" color="onPrimary">
          Chairtally
        </Heading>
        {latestRow ? (
          <>
            <Caption color="onPrimary" style={styles.caption}>
              {latestRow.comparison.status === "draft" ? "Expected so far" : "Expected pay"},{" "}
              {formatDateRange(latestRow.period.startDate, latestRow.period.endDate)}
            </Caption>
            <AppText variant="display" color="onPrimary">
              {formatCents(latestRow.comparison.total.expected)}
            </AppText>
          </>
        ) : (
          <AppText color="onPrimary">Know what your paycheck should be.</AppText>
        )}
      </GradientHeader>
      <ActionTiles actions={actions} style={styles.actions} />
    </>
  );
}

const styles = StyleSheet.create({
  header: { paddingBottom: 46 },
  caption: { marginTop: 10 },
  actions: { marginTop: -26, marginHorizontal: 16 },
});
