import { createContext, useContext } from "react";

export const QuestionContext = createContext(null);

// Returns askQuestion(question), which resolves to the chosen value and rejects with a
// CancellationError when the dialog is dismissed.
export default function useAskQuestion() {
  return useContext(QuestionContext);
}
