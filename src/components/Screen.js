import { KeyboardAvoidingView, ScrollView, StyleSheet, View } from "react-native";
import { useSafeAreaInsets } from "react-native-safe-area-context";
import useTheme from "../assets/theme/useTheme";
import ScreenHeader from "./ScreenHeader";

// Without a `title`, the screen draws its own header. `sheet` is the open Sheet, if any.
export default function Screen({
  title,
  headerAction,
  footer,
  sheet,
  isScrollable = true,
  children,
}) {
  const { colors } = useTheme();
  const insets = useSafeAreaInsets();
  const isCovered = Boolean(sheet);
  const contentPadding = { paddingBottom: footer ? 16 : insets.bottom + 24 };
  const footerStyle = {
    paddingBottom: insets.bottom + 12,
    backgroundColor: colors.card,
    borderColor: colors.border,
  };

  return (
    <View style={[styles.screen, { backgroundColor: colors.page }]}>
      <KeyboardAvoidingView
        behavior="padding"
        enabled={!isCovered}
        aria-hidden={isCovered}
        inert={isCovered}
        style={styles.screen}
      >
        {title && <ScreenHeader title={title} action={headerAction} />}
        {isScrollable ? (
          <ScrollView
            tabIndex={0}
            keyboardShouldPersistTaps="handled"
            contentContainerStyle={[styles.content, contentPadding]}
          >
            {children}
          </ScrollView>
        ) : (
          <View style={styles.screen}>{children}</View>
        )}
        {footer && <View style={[styles.footer, footerStyle]}>{footer}</View>}
      </KeyboardAvoidingView>
      {sheet}
    </View>
  );
}

const styles = StyleSheet.create({
  screen: { flex: 1, overflow: "hidden" },
  content: { padding: 16, gap: 12 },
  footer: { gap: 10, paddingHorizontal: 16, paddingTop: 12, borderTopWidth: 1 },
});
