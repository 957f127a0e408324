import { AGREEMENT_QUESTIONS } from "../../constants/agreementChoices";
import ChoiceGroup from "../ChoiceGroup";

export default function AgreementQuestion({ form, name, ...props }) {
  return <ChoiceGroup {...AGREEMENT_QUESTIONS[name]} {...form.getFieldProps(name)} {...props} />;
}
