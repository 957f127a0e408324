import useAskQuestion from "./useAskQuestion";

const DISCARD_QUESTION = {
  title: "Discard your changes?",
  message: "What you've entered here hasn't been saved.",
  choices: [{ label: "Discard", value: true, variant: "danger" }],
  cancelLabel: "Keep editing",
};

// Returns a function that resolves to whether the unsaved input may be discarded.
export default function useConfirmDiscard() {
  const askQuestion = useAskQuestion();
  return () => askQuestion(DISCARD_QUESTION).catch(() => false);
}
