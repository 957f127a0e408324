import AppText from "../../components/AppText";
import Card from "../../components/Card";
import Screen from "../../components/Screen";
import { LEGAL_SECTIONS } from "../../constants/legalText";

export default function PrivacyTermsScreen() {
  return (
    <Screen title="Privacy and terms">
      {LEGAL_SECTIONS.map(({ title, paragraphs }) => (
        <Card key={title} title={title}>
          {paragraphs.map((paragraph) => (
            <AppText key={paragraph}>{paragraph}</AppText>
          ))}
        </Card>
      ))}
    </Screen>
  );
}
