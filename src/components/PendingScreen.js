import PendingState from "./PendingState";
import Screen from "./Screen";

export default function PendingScreen({ title, result }) {
  return (
    <Screen title={title}>
      <PendingState result={result} />
    </Screen>
  );
}
