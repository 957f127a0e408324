import { formatCount } from "../../helpers/numbers";
import { formatList } from "../../helpers/text";

export default function describeAdditions({ addedPeriodCount, addedAgreementCount }) {
  const phrases = [
    addedPeriodCount > 0 && formatCount(addedPeriodCount, "period"),
    addedAgreementCount > 0 && `${formatCount(addedAgreementCount, "version")} of your pay terms`,
  ];
  return formatList(phrases.filter(Boolean)) || "nothing new";
}
