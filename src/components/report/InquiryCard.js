import Banner from "../Banner";
import Button from "../Button";
import Card from "../Card";
import TextField from "../TextField";
import useRunAction from "../../hooks/useRunAction";

const REWRITE_CONFIRMATION = {
  title: "Rewrite your message?",
  message: "Your own wording is replaced by a message made from the current figures.",
  label: "Rewrite",
};

export default function InquiryCard({ inquiry, error, onEdit, onReset }) {
  const rewrite = useRunAction();
  const confirmRewrite = () => rewrite.runDestructive(REWRITE_CONFIRMATION, onReset);
  return (
    <Card title="Your message">
      <Banner
        tone="warning"
        isAnnounced
        message={
          inquiry.isOutdated &&
          "Your figures or choices have changed since you edited this message."
        }
        links={[{ label: "Rewrite it with the current figures", onPress: confirmRewrite }]}
      />
      <TextField
        aria-label="Your message"
        multiline
        value={inquiry.text}
        error={error}
        onChange={onEdit}
        minHeight={330}
        hint={inquiry.isEdited ? null : "It follows your choices until you edit it."}
      />
      {inquiry.isEdited && !inquiry.isOutdated && (
        <Button
          label="Go back to the suggested wording"
          variant="text"
          isCompact
          onPress={confirmRewrite}
        />
      )}
    </Card>
  );
}
