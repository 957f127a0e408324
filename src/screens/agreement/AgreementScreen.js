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
import { addDays, getToday } from "../../helpers/dates";
import useEditForm from "../../hooks/useEditForm";
import useGuardUnsavedInput from "../../hooks/useGuardUnsavedInput";
import useLoadRecords from "../../hooks/useLoadRecords";

const TITLE = "Agreement";

function getChangeDate(agreement) {
  return agreement && agreement.effectiveFrom >= getToday()
    ? addDays(agreement.effectiveFrom, 1)
    : getToday();
}

// A version opened from a period is being corrected; otherwise the edit is a change from today.
function createInitialValues({ editedAgreement, isCorrection, periods }) {
  if (!editedAgreement) return createBlankAgreementForm(getFirstEffectiveDate(periods, getToday()));
  const effectiveFrom =
    isCorrection || periods.length === 0
      ? editedAgreement.effectiveFrom
      : getChangeDate(editedAgreement);
  return { ...toAgreementForm(editedAgreement), effectiveFrom };
}

function AgreementForm({ editedAgreement, isCorrection, periods, navigation }) {
  const form = useEditForm(() => createInitialValues({ editedAgreement, isCorrection, periods }));
  const { values, submission } = form;
  const activeTerms = getActiveTerms(values);
  const markSaved = useGuardUnsavedInput(form.isDirty);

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
          <EffectiveDateCard
            form={form}
            editedAgreement={editedAgreement}
            changeDate={getChangeDate(editedAgreement)}
          />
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
  return (
    <AgreementForm
      editedAgreement={requestedAgreement ?? agreements[0]}
      isCorrection={requestedAgreement !== null}
      periods={periods}
      navigation={navigation}
    />
  );
}
