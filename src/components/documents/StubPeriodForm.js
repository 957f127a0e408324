import { useNavigation } from "@react-navigation/native";
import {
  addDocumentToPeriod,
  createPeriodFromDocument,
} from "../../actions/documents/importDocument";
import { getAgreementIdInEffect } from "../../core/agreement/versions";
import { toPeriodForm } from "../../core/periods/periodForm";
import useEditForm from "../../hooks/useEditForm";
import useGuardUnsavedInput from "../../hooks/useGuardUnsavedInput";
import Banner from "../Banner";
import Caption from "../Caption";
import Card from "../Card";
import PeriodDateFields from "../periods/PeriodDateFields";
import Screen from "../Screen";
import SubmitButton from "../SubmitButton";

export default function StubPeriodForm({ stagedDocument, dates, agreements, periods }) {
  const navigation = useNavigation();
  const form = useEditForm(() => toPeriodForm(dates));
  const { values, submission } = form;
  const markSaved = useGuardUnsavedInput(true);
  const samePeriod = periods.find(
    ({ startDate, endDate }) => startDate === values.startDate && endDate === values.endDate,
  );
  const hasAllDates = Object.values(dates).every(Boolean);

  function openReview(periodId) {
    markSaved();
    const [historyRoute] = navigation.getState().routes;
    navigation.reset({
      index: 2,
      routes: [
        historyRoute,
        { name: "PeriodEditor", params: { periodId } },
        { name: "Review", params: { periodId, sourceId: stagedDocument.source.id } },
      ],
    });
  }

  function saveDocument() {
    if (samePeriod) {
      submission.run(addDocumentToPeriod, { stagedDocument, periodId: samePeriod.id }, () =>
        openReview(samePeriod.id),
      );
    } else {
      const agreementId = getAgreementIdInEffect(agreements, values.startDate);
      submission.run(
        createPeriodFromDocument,
        { stagedDocument, form: { ...values, agreementId } },
        (period) => openReview(period.id),
      );
    }
  }

  return (
    <Screen
      title="New period"
      footer={
        <SubmitButton
          label={samePeriod ? "Add to that period" : "Create period"}
          action={submission}
          onPress={saveDocument}
        />
      }
    >
      <Card title="Check the dates" gap={14}>
        <Caption>
          {hasAllDates
            ? "These were read from your stub."
            : "Not every date could be read from your stub. Fill in the rest."}
        </Caption>
        <PeriodDateFields
          form={form}
          otherPeriods={samePeriod ? [] : periods}
          onChangeStartDate={(startDate) => form.updateValues({ startDate })}
          onChangeEndDate={(endDate) => form.updateValues({ endDate })}
        />
        <Banner message={samePeriod && "You already have a period with these dates."} />
      </Card>
    </Screen>
  );
}
