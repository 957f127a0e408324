import { useEffect } from "react";
import { StyleSheet, View } from "react-native";
import useTheme from "../../src/assets/theme/useTheme";
import Caption from "../../src/components/Caption";
import { getSwitch } from "../switches";

const SLOW_LOAD_MS = 5000;

export default function AdSlot({ onLoad }) {
  const { colors } = useTheme();

  useEffect(() => {
    const timer = setTimeout(onLoad, getSwitch("ad") === "slow" ? SLOW_LOAD_MS : 0);
    return () => clearTimeout(timer);
  }, [onLoad]);

  if (getSwitch("ad") === "throwing") throw new Error('The ad switch is "throwing"');
  return (
    <View style={[styles.banner, { backgroundColor: colors.neutralTint }]}>
      <Caption>Banner ad</Caption>
    </View>
  );
}

const styles = StyleSheet.create({
  banner: { minHeight: 50, alignItems: "center", justifyContent: "center" },
});
