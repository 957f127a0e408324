import { ActivityIndicator, StyleSheet, View } from "react-native";
import useTheme from "../assets/theme/useTheme";
import { getUserMessage } from "../helpers/errors";
import useAnnounceMessage from "../hooks/useAnnounceMessage";
import Button from "./Button";
import EmptyState from "./EmptyState";

// The loading state, or the error state when `result` ({error, reload}) has failed.
export default function PendingState({ result, headingLevel }) {
  const { colors } = useTheme();
  const message =
    result.error &&
    getUserMessage(result.error, "This couldn't be shown. Your saved records are not affected.");
  useAnnounceMessage(message);

  if (!message)
    return (
      <ActivityIndicator
        aria-label="Loading"
        size="large"
        color={colors.primaryText}
        style={styles.spinner}
      />
    );
  return (
    <View role="alert">
      <EmptyState
        icon="circle-alert"
        tone="danger"
        title="Something went wrong"
        headingLevel={headingLevel}
        message={message}
      >
        <Button label="Try again" onPress={result.reload} />
      </EmptyState>
    </View>
  );
}

const styles = StyleSheet.create({
  spinner: { marginVertical: 48 },
});
