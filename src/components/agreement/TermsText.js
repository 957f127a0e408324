import { describeTerms } from "../../core/agreement/describeTerms";
import { formatSentence } from "../../core/pay/formatSentence";
import AppText from "../AppText";

export default function TermsText({ agreement, includesTips }) {
  return (
    <AppText>{describeTerms(agreement, { includesTips }).map(formatSentence).join(" ")}</AppText>
  );
}
