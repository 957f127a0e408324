import { useCallback, useState } from "react";
import { Keyboard, Modal, ScrollView, StyleSheet } from "react-native";
import useTheme from "../assets/theme/useTheme";
import { CancellationError } from "../helpers/errors";
import { QuestionContext } from "../hooks/useAskQuestion";
import AppText from "./AppText";
import Button from "./Button";
import Card from "./Card";

export default function QuestionProvider({ children }) {
  const { colors } = useTheme();
  const [requests, setRequests] = useState([]);
  const [request] = requests;

  const askQuestion = useCallback((question) => {
    Keyboard.dismiss();
    return new Promise((resolve, reject) => {
      setRequests((openRequests) => [...openRequests, { ...question, resolve, reject }]);
    });
  }, []);

  function chooseValue(value) {
    setRequests(requests.slice(1));
    request.resolve(value);
  }

  function dismissQuestion() {
    setRequests(requests.slice(1));
    request.reject(new CancellationError());
  }

  return (
    <QuestionContext value={askQuestion}>
      {children}
      {request && (
        <Modal
          transparent
          statusBarTranslucent
          navigationBarTranslucent
          aria-label={request.title}
          onRequestClose={dismissQuestion}
        >
          <ScrollView
            style={{ backgroundColor: colors.backdrop }}
            contentContainerStyle={styles.backdrop}
          >
            <Card title={request.title} gap={10} style={styles.dialog}>
              <AppText color="textMuted" style={styles.message}>
                {request.message}
              </AppText>
              {request.choices.map(({ label, value, variant = "secondary" }, index) => (
                <Button
                  key={index}
                  label={label}
                  variant={variant}
                  onPress={() => chooseValue(value)}
                />
              ))}
              <Button
                label={request.cancelLabel ?? "Cancel"}
                variant="neutral"
                onPress={dismissQuestion}
              />
            </Card>
          </ScrollView>
        </Modal>
      )}
    </QuestionContext>
  );
}

const styles = StyleSheet.create({
  backdrop: { flexGrow: 1, justifyContent: "center", paddingHorizontal: 20, paddingVertical: 60 },
  dialog: { padding: 20, borderRadius: 24 },
  message: { marginBottom: 6 },
});
