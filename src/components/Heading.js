import AppText from "./AppText";

export default function Heading({ level = 2, ...props }) {
  return <AppText role="heading" aria-level={level} variant="title" {...props} />;
}
