import { loadAgreementRecords, saveAgreement } from "../../actions/agreements/agreementActions";
import AgreementQuestion from "../../components/agreement/AgreementQuestion";
import CommissionCards from "../../components/agreement/CommissionCards";
import EffectiveDateCard from "../../components/agreement/EffectiveDateCard";
import MoreTermsCard from "../../components/agreement/MoreTermsCard";
import TermsSummaryCard from "../../components/agreement/TermsSummaryCard";
import Card from "../../components/Card";
import MoneyField from "../../components/MoneyField";
import PendingScreen from "../../components/PendingScreen";
import Screen from "../../components/Screen";
import SubmitButton from "../../components/SubmitButton";
import { showToast } from "../../components/ToastHost";
import { AGREEMENT_QUESTIONS } from "../../constants/agreementChoices";
import {
  createBlankAgreementForm,
  getActiveTerms,
  toAgreementForm,
} from "../../core/agreement/agreementForm";
import { findAgreementById, getFirstEffectiveDate } from "../../core/agreement/versions";
import { getToday } from "../../helpers/dates";
import useEditForm from "../../hooks/useEditForm";
import useGuardUnsavedInput from "../../hooks/useGuardUnsavedInput";
import useLoadRecords from "../../hooks/useLoadRecords";

const TITLE = "Agreement";

// With saved periods she must say why she is editing, since a wrong default would leave a typo in
// them or rewrite their history.
function createInitialValues({ editedAgreement, isCorrection, periods }) {
  if (!editedAgreement)
    return {
      ...createBlankAgreementForm(getFirstEffectiveDate(periods, getToday())),
      editReason: "change",
    };
  return {
    ...toAgreementForm(editedAgreement),
    editReason: isCorrection || periods.length === 0 ? "correction" : null,
  };
}

function AgreementForm({ editedAgreement, isCorrection, agreements, periods, navigation }) {
  const form = useEditForm(() => createInitialValues({ editedAgreement, isCorrection, periods }));
  const { values, submission } = form;
  const activeTerms = getActiveTerms(values);
  const markSaved = useGuardUnsavedInput(form.isDirty);

  const dateCard = (
    <EffectiveDateCard form={form} editedAgreement={editedAgreement} agreements={agreements} />
  );

  function saveTerms() {
    submission.run(saveAgreement, { form: values }, () => {
      markSaved();
      showToast("Pay terms saved");
      navigation.goBack();
    });
  }

  return (
    <Screen
      title={TITLE}
      headerAction={
        editedAgreement && {
          icon: "history",
          label: "Past versions",
          onPress: () => navigation.navigate("AgreementVersions"),
        }
      }
      footer={
        values.payStyle && (
          <SubmitButton label="Save terms" action={submission} onPress={saveTerms} />
        )
      }
    >
      {editedAgreement && dateCard}
      <Card title={AGREEMENT_QUESTIONS.payStyle.label} gap={14}>
        <AgreementQuestion form={form} name="payStyle" hidesLabel />
        {values.payStyle && activeTerms.hourly && (
          <MoneyField label="Hourly rate" {...form.getFieldProps("hourlyRate")} />
        )}
      </Card>
      {values.payStyle && (
        <>
          {activeTerms.commission && <CommissionCards form={form} activeTerms={activeTerms} />}
          <Card title="Tips">
            <AgreementQuestion form={form} name="tips" />
          </Card>
          <MoreTermsCard form={form} activeTerms={activeTerms} />
          <TermsSummaryCard values={values} />
          {!editedAgreement && dateCard}
        </>
      )}
    </Screen>
  );
}

export default function AgreementScreen({ navigation, route }) {
  const result = useLoadRecords(loadAgreementRecords, {}, { ignoresWrites: true });
  if (!result.data) return <PendingScreen title={TITLE} result={result} />;

  const { agreements, periods } = result.data;
  const requestedAgreement = findAgreementById(agreements, route.params?.agreementId);
  const editedAgreement = requestedAgreement ?? agreements[0];
  return (
    <AgreementForm
      key={editedAgreement?.id}
      editedAgreement={editedAgreement}
      isCorrection={requestedAgreement !== null}
      agreements={agreements}
      periods={periods}
      navigation={navigation}
    />
  );
}
