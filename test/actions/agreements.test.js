import { loadAgreementRecords } from "../../src/actions/agreements/agreementActions";
import { loadPeriodRecords } from "../../src/actions/periods/loadPeriods";
import { findAgreementInEffect, getFirstEffectiveDate } from "../../src/core/agreement/versions";
import { createAnswerMock, createPeriodFixture } from "../fakes/createPeriodFixture";

let fixture;
beforeEach(async () => {
  fixture = await createPeriodFixture();
});

const loadLinkedAgreement = async () =>
  (await loadPeriodRecords(fixture.services, fixture)).agreement;

test("a version that starts after the period's first day does not link to it", async () => {
  await fixture.saveHourlyTerms("10", "2027-01-04");
  expect(await loadLinkedAgreement()).toBeNull();
});

test("a version dated before the linked one leaves the period alone", async () => {
  await fixture.saveHourlyTerms("10", "2027-01-03");
  await fixture.saveHourlyTerms("9", "2026-01-01");
  expect(await loadLinkedAgreement()).toMatchObject({ hourlyRateCents: 1000 });
});

test("of two versions with one effective date, the later saved is in effect", async () => {
  await fixture.saveHourlyTerms("10", "2027-01-01");
  await fixture.saveHourlyTerms("11", "2027-01-01", createAnswerMock("Keep the old terms"));
  const { agreements } = await loadAgreementRecords(fixture.services);
  expect(findAgreementInEffect(agreements, "2027-02-01")).toMatchObject({ hourlyRateCents: 1100 });
});

test("the first agreement's date covers an older saved period", () => {
  expect(getFirstEffectiveDate([{ startDate: "2020-10-18" }], "2027-01-09")).toBe("2020-10-18");
});
