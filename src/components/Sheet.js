import BottomSheet, { BottomSheetScrollView } from "@gorhom/bottom-sheet";
import { usePreventRemove } from "@react-navigation/native";
import { Pressable, StyleSheet, View } from "react-native";
import { useSafeAreaInsets } from "react-native-safe-area-context";
import useTheme from "../assets/theme/useTheme";
import useConfirmDiscard from "../hooks/useConfirmDiscard";
import useServices from "../hooks/useServices";
import Heading from "./Heading";
import IconButton from "./IconButton";
import Row from "./Row";
import { TextInputContext } from "./TextField";

const ANIMATION = { duration: 200 };

// The library's own background and handle are announced as sliders, so both are replaced.
function SheetBackground({ style }) {
  const { colors } = useTheme();
  return <View style={[style, styles.background, { backgroundColor: colors.card }]} />;
}

function SheetHandle() {
  const { colors } = useTheme();
  return <View style={[styles.handle, { backgroundColor: colors.inputBorder }]} />;
}

export default function Sheet({ title, isDirty = false, onClose, children }) {
  const { colors } = useTheme();
  const insets = useSafeAreaInsets();
  const { SheetTextInput } = useServices();
  const confirmDiscard = useConfirmDiscard();

  async function requestClose() {
    if (!isDirty || (await confirmDiscard())) onClose();
  }
  // The back key and the back swipe close the sheet instead of its screen.
  usePreventRemove(true, requestClose);

  return (
    <View role="dialog" aria-modal aria-label={title} style={StyleSheet.absoluteFill}>
      <Pressable
        aria-hidden
        tabIndex={-1}
        onPress={requestClose}
        style={[StyleSheet.absoluteFill, { backgroundColor: colors.backdrop }]}
      />
      <BottomSheet
        accessible={false}
        accessibilityRole={null}
        accessibilityLabel={null}
        animationConfigs={ANIMATION}
        backgroundComponent={SheetBackground}
        handleComponent={SheetHandle}
        topInset={insets.top + 16}
        enableContentPanningGesture={false}
        enablePanDownToClose={!isDirty}
        keyboardBlurBehavior="restore"
        onClose={onClose}
      >
        <BottomSheetScrollView keyboardShouldPersistTaps="handled">
          <View style={[styles.content, { paddingBottom: insets.bottom + 16 }]}>
            <Row style={styles.header}>
              <Heading style={styles.title}>{title}</Heading>
              <IconButton icon="x" label="Close" onPress={requestClose} />
            </Row>
            <TextInputContext value={SheetTextInput}>{children}</TextInputContext>
          </View>
        </BottomSheetScrollView>
      </BottomSheet>
    </View>
  );
}

const styles = StyleSheet.create({
  background: { borderTopLeftRadius: 24, borderTopRightRadius: 24, pointerEvents: "none" },
  handle: { alignSelf: "center", width: 40, height: 4, marginVertical: 8, borderRadius: 2 },
  content: { gap: 14, paddingHorizontal: 16 },
  header: { marginRight: -10, marginBottom: -8 },
  title: { flex: 1 },
});
