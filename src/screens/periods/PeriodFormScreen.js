import { loadAgreementRecords } from "../../actions/agreements/agreementActions";
import { createPeriod, updatePeriod } from "../../actions/periods/periodActions";
import Card from "../../components/Card";
import ChoiceGroup from "../../components/ChoiceGroup";
import PendingScreen from "../../components/PendingScreen";
import PeriodDateFields from "../../components/periods/PeriodDateFields";
import PeriodOptionsCard from "../../components/periods/PeriodOptionsCard";
import PeriodTermsCard from "../../components/periods/PeriodTermsCard";
import Screen from "../../components/Screen";
import SubmitButton from "../../components/SubmitButton";
import { getAgreementIdInEffect } from "../../core/agreement/versions";
import { getFollowingDates, getScheduleDates, PAY_SCHEDULES } from "../../core/periods/periodDates";
import { toPeriodForm } from "../../core/periods/periodForm";
import { addDays, countDaysBetween, getToday } from "../../helpers/dates";
import useEditForm from "../../hooks/useEditForm";
import useGuardUnsavedInput from "../../hooks/useGuardUnsavedInput";
import useLoadRecords from "../../hooks/useLoadRecords";

const SCHEDULE_CHOICES = Object.entries(PAY_SCHEDULES).map(([value, { label }]) => ({
  value,
  label,
}));

function getCurrentScheduleDates(scheduleId) {
  return {
    scheduleId,
    ...getScheduleDates(scheduleId, PAY_SCHEDULES[scheduleId].getStartDate(getToday())),
  };
}

function PeriodForm({ title, period, periods, agreements, navigation }) {
  const addAgreementId = (dates) => ({
    ...dates,
    agreementId: getAgreementIdInEffect(agreements, dates.startDate),
  });
  const getNewDates = () =>
    periods.length > 0 ? getFollowingDates(periods[0]) : getCurrentScheduleDates("twoWeekly");
  const form = useEditForm(() => toPeriodForm(period ?? addAgreementId(getNewDates())));
  const { values, updateValues, submission } = form;
  const markSaved = useGuardUnsavedInput(form.isDirty);

  // The end follows the start only until she sets the end herself.
  const followsSchedule =
    PAY_SCHEDULES[values.scheduleId]?.getEndDate(values.startDate) === values.endDate;
  function changeStartDate(startDate) {
    updateValues(
      addAgreementId(
        followsSchedule ? getScheduleDates(values.scheduleId, startDate) : { startDate },
      ),
    );
  }

  // A new period's pay date keeps its distance from the end.
  function changeEndDate(endDate) {
    const payDate = period
      ? values.payDate
      : addDays(endDate, countDaysBetween(values.endDate, values.payDate));
    updateValues({ endDate, payDate });
  }

  function savePeriod() {
    submission.run(
      period ? updatePeriod : createPeriod,
      { periodId: period?.id, form: values },
      (createdPeriod) => {
        markSaved();
        if (period) navigation.goBack();
        else navigation.replace("PeriodEditor", { periodId: createdPeriod.id });
      },
    );
  }

  return (
    <Screen
      title={title}
      footer={<SubmitButton label="Save period" action={submission} onPress={savePeriod} />}
    >
      <Card gap={14}>
        {values.scheduleId && (
          <ChoiceGroup
            label="How often are you paid?"
            isCompact
            choices={SCHEDULE_CHOICES}
            value={followsSchedule ? values.scheduleId : null}
            onChange={(scheduleId) =>
              updateValues(addAgreementId(getCurrentScheduleDates(scheduleId)))
            }
          />
        )}
        <PeriodDateFields
          form={form}
          otherPeriods={periods.filter(({ id }) => id !== period?.id)}
          onChangeStartDate={changeStartDate}
          onChangeEndDate={changeEndDate}
        />
      </Card>
      <PeriodTermsCard form={form} agreements={agreements} />
      <PeriodOptionsCard form={form} agreements={agreements} />
    </Screen>
  );
}

export default function PeriodFormScreen({ navigation, route }) {
  const periodId = route.params?.periodId;
  const title = periodId ? "Edit period" : "New period";
  const result = useLoadRecords(loadAgreementRecords, {}, { ignoresWrites: true });
  if (!result.data) return <PendingScreen title={title} result={result} />;

  const period = result.data.periods.find(({ id }) => id === periodId);
  return <PeriodForm title={title} period={period} navigation={navigation} {...result.data} />;
}
