import Banner from "./Banner";

// `action` is the result of useRunAction().
export default function ActionError({ action }) {
  return <Banner tone="danger" message={action.errorMessage} />;
}
