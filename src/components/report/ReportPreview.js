import { Image, StyleSheet } from "react-native";
import lightTheme from "../../assets/theme/lightTheme";
import { ThemeContext } from "../../assets/theme/useTheme";
import { REPORT_TEXT } from "../../constants/reportText";
import AppText from "../AppText";
import Caption from "../Caption";
import Card from "../Card";
import Column from "../Column";
import LineFigures from "../comparison/LineFigures";
import Divider from "../Divider";
import Heading from "../Heading";

function PreviewRow({ label, figures, notes, isPart }) {
  return (
    <Column gap={4} style={isPart && styles.part}>
      {!isPart && <Divider />}
      <AppText variant={isPart ? "label" : "strong"}>
        {isPart ? `${label}: ${figures.expected}` : label}
      </AppText>
      {!isPart && <LineFigures texts={figures} />}
      {notes.map((note, index) => (
        <Caption key={index}>{note}</Caption>
      ))}
    </Column>
  );
}

// The PDF's table is too wide for a phone, so each of its rows is listed.
function PreviewTable({ table: [headers, ...rows] }) {
  return rows.map(([heading, ...cells]) => (
    <Column key={heading}>
      <AppText variant="label">{heading}</AppText>
      <Caption>
        {cells.flatMap((cell, index) => (cell ? `${headers[index + 1]}: ${cell}` : [])).join(" · ")}
      </Caption>
    </Column>
  ));
}

export default function ReportPreview({
  reportDocument: { subtitle, inquiryText, rows, terms, evidence },
  pages,
  capturesByPageId,
}) {
  function renderCapture({ title, pageId }) {
    const { width, height } = pages.find(({ id }) => id === pageId);
    return (
      <Image
        accessible
        aria-label={title}
        source={{ uri: capturesByPageId[pageId] }}
        style={[styles.capture, { aspectRatio: width / height }]}
      />
    );
  }

  return (
    <ThemeContext value={lightTheme}>
      <Card style={styles.paper}>
        <Column>
          <Heading variant="headline">{REPORT_TEXT.title}</Heading>
          <Caption>{subtitle}</Caption>
        </Column>
        <Divider />
        <AppText>{inquiryText}</AppText>
        {rows.length > 0 && <Heading>{REPORT_TEXT.linesHeading}</Heading>}
        {rows.map((row, index) => (
          <PreviewRow key={index} {...row} />
        ))}
        {terms.length > 0 && <Heading>{REPORT_TEXT.termsHeading}</Heading>}
        {terms.map((term) => (
          <AppText key={term}>{term}</AppText>
        ))}
        <Divider />
        <Caption>{REPORT_TEXT.disclaimer}</Caption>
      </Card>
      {evidence.map((item) => (
        <Card key={item.title} title={item.title} style={styles.paper}>
          {item.table ? <PreviewTable table={item.table} /> : renderCapture(item)}
        </Card>
      ))}
    </ThemeContext>
  );
}

const styles = StyleSheet.create({
  paper: { borderRadius: 4 },
  part: { paddingLeft: 12 },
  capture: { width: "100%" },
});
