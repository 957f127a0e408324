import FigureCells from "../FigureCells";

export function getDifferenceColor(difference) {
  if (!difference) return "text";
  return difference < 0 ? "dangerText" : "infoText";
}

// `texts` is the result of formatLineFigures(); `difference` only sets the color.
export default function LineFigures({ texts, difference }) {
  const cells = [
    { label: "Expected", text: texts.expected },
    { label: "Recorded", text: texts.recorded },
    { label: "Difference", text: texts.difference, color: getDifferenceColor(difference) },
  ];
  return <FigureCells cells={cells} />;
}
