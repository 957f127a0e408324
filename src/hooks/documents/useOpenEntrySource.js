import { useNavigation } from "@react-navigation/native";

// Opens the page at an imported entry's position, or the review of its spreadsheet.
export default function useOpenEntrySource(sources) {
  const navigation = useNavigation();
  return function openEntrySource({ periodId, sourceId, candidateId }) {
    const { format } = sources.find(({ id }) => id === sourceId);
    navigation.navigate(format === "pages" ? "DocumentPage" : "Review", {
      periodId,
      sourceId,
      candidateId,
    });
  };
}
