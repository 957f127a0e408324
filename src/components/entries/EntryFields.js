import { ENTRY_KINDS } from "../../constants/entryKinds";
import { clampDate, formatEntryDates, getAllowedRange } from "../../core/entries/entryDates";
import {
  acceptsCommissionRate,
  acceptsDate,
  acceptsHourlyRate,
} from "../../core/entries/entryRules";
import { getToday } from "../../helpers/dates";
import ChoiceGroup from "../ChoiceGroup";
import DateField from "../DateField";
import Disclosure from "../Disclosure";
import MoneyField from "../MoneyField";
import PercentField from "../PercentField";
import KindPicker from "./KindPicker";
import ValueField from "./ValueField";

const VALUE_FIELDS = {
  money: { label: "Amount" },
  hours: { label: "Hours", hint: "Like 37.5 or 37:30" },
  count: { label: "Count" },
};
const COMMISSION_TYPES = [
  { value: "service", label: "Services" },
  { value: "retail", label: "Retail" },
  { value: null, label: "The stub doesn't say" },
];

function EntryDateFields({ form, period }) {
  const { kind, date, throughDate } = form.values;
  const datedCoverage = throughDate ? "range" : "day";
  const choices = [
    { value: "period", label: "The whole period" },
    { value: "day", label: "One day" },
    ...(throughDate ? [{ value: "range", label: formatEntryDates(form.values) }] : []),
  ];

  function selectCoverage(coverage) {
    if (coverage === "range") return;
    const day = date ?? clampDate(getToday(), getAllowedRange(period, kind));
    form.updateValues({ date: coverage === "day" ? day : null, throughDate: null });
  }

  return (
    <>
      <ChoiceGroup
        label="It covers"
        isCompact
        choices={choices}
        value={date ? datedCoverage : "period"}
        onChange={selectCoverage}
      />
      {date && !throughDate && (
        <DateField label="Date" showsWeekday {...form.getFieldProps("date")} />
      )}
    </>
  );
}

// `form` edits an EntryForm.
export default function EntryFields({ form, period, initialSide }) {
  const { values, getFieldProps, updateValues } = form;
  const { kind } = values;
  const ownRateProps = getFieldProps("ownRate");

  return (
    <>
      <KindPicker
        {...getFieldProps("kind")}
        initialSide={initialSide}
        onChange={(newKind) => updateValues({ kind: newKind, ownRate: "" })}
      />
      {kind && (
        <ValueField
          kind={kind}
          autoFocus={values.value === ""}
          {...VALUE_FIELDS[ENTRY_KINDS[kind].unit]}
          {...getFieldProps("value")}
        />
      )}
      {kind && acceptsDate(kind) && <EntryDateFields form={form} period={period} />}
      {kind === "paidCommission" && (
        <ChoiceGroup
          label="Commission on"
          isCompact
          choices={COMMISSION_TYPES}
          {...getFieldProps("commissionType")}
        />
      )}
      {(acceptsHourlyRate(kind) || acceptsCommissionRate(kind)) && (
        <Disclosure
          label="Paid at a different rate?"
          isInitiallyOpen={values.ownRate !== ""}
          hasError={Boolean(ownRateProps.error)}
        >
          {acceptsHourlyRate(kind) ? (
            <MoneyField
              label="Rate for these hours"
              hint="For training or desk time."
              {...ownRateProps}
            />
          ) : (
            <PercentField
              label="Rate for these sales"
              hint="For gift cards or extensions. They stay out of your tiers and bear no product fee."
              {...ownRateProps}
            />
          )}
        </Disclosure>
      )}
    </>
  );
}
