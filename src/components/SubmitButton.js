import ActionError from "./ActionError";
import Button from "./Button";

// The error is repeated here because its field may be scrolled out of view.
export default function SubmitButton({ action, ...props }) {
  return (
    <>
      <ActionError action={action} />
      <Button isPending={action.isPending} {...props} />
    </>
  );
}
