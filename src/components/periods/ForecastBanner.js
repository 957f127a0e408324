import { useMemo } from "react";
import { forecastPeriod } from "../../core/pay/forecast";
import { getToday } from "../../helpers/dates";
import Banner from "../Banner";

export default function ForecastBanner({ records }) {
  const sentences = useMemo(() => {
    const { status, total } = records.comparison;
    return status === "draft" && total.recorded === null ? forecastPeriod(records, getToday()) : [];
  }, [records]);
  return (
    <Banner
      tone="success"
      icon="trending-up"
      title={getToday() <= records.period.payDate ? "Before payday" : "From what you've logged"}
      message={sentences.join("\n")}
    />
  );
}
