import { createRandom } from "./createRandom";
import { createPayRecord, createWorkRecord } from "./createRecords";
import * as heldOut from "./layouts/heldOut";
import irregularReports from "./layouts/irregularReports";
import irregularStubs from "./layouts/irregularStubs";
import payrollStubs from "./layouts/payrollStubs";
import salesReports from "./layouts/salesReports";
import salonStubs from "./layouts/salonStubs";
import timecards from "./layouts/timecards";

const LAYOUTS_BY_TYPE = {
  payStub: { ...payrollStubs, ...salonStubs, ...irregularStubs, ...heldOut.stubs },
  salesReport: { ...salesReports, ...irregularReports, ...heldOut.salesReports },
  schedule: { ...timecards, ...heldOut.timecards },
};

export const LAYOUTS = Object.entries(LAYOUTS_BY_TYPE).flatMap(([type, layouts]) =>
  Object.entries(layouts).map(([name, draw]) => ({ type, name: name.replace("draw", ""), draw })),
);

// Returns a laid-out sheet with its entry for labels.json. The same arguments give the same result.
export function createDocument({ type, name, draw }, seed) {
  const random = createRandom(`${name} ${seed}`);
  const record = type === "payStub" ? createPayRecord(random) : createWorkRecord(random);
  const { sheet, isScreenshot = false, expect = record.expect } = draw(record, random);
  const { staffName, periodStart, periodEnd, payDate, traps } = record;
  const labels = { type, staffName, periodStart, periodEnd, payDate, expect, traps };
  return { sheet, isScreenshot, labels, random };
}
