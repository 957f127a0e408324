import { createFakeBilling } from "../../dev/services/createFakeBilling";
import { createPeriod, deletePeriod } from "../../src/actions/periods/periodActions";
import { startApp } from "../../src/actions/startApp";
import { cacheEntitlement, refreshEntitlement } from "../../src/actions/subscription/entitlement";
import { PRODUCT_IDS } from "../../src/constants/products";
import { isProActive } from "../../src/core/subscription/isProActive";
import { PERIOD_FORM } from "../fakes/createPeriodFixture";
import { createSqlConnection } from "../fakes/createSqlConnection";
import { createTestServices } from "../fakes/createTestServices";

const PRO_ENTITLEMENT = {
  isPro: true,
  productId: PRODUCT_IDS.monthly,
  expiresAt: "2027-03-01T00:00:00.000Z",
};

const createServicesWithStore = (mode) =>
  createTestServices({ billing: createFakeBilling({ getMode: () => mode }) });

test.each([
  ["2027-03-08T00:00:00.000Z", true],
  ["2027-03-08T00:00:00.001Z", false],
])("at %s, Pro that expired on March 1 is active: %s", (now, isActive) => {
  expect(isProActive(PRO_ENTITLEMENT, Date.parse(now))).toBe(isActive);
});

test("a failed check keeps the cache", async () => {
  const services = await createServicesWithStore("unavailable");
  const cachedEntitlement = await cacheEntitlement(services, PRO_ENTITLEMENT);
  expect(await refreshEntitlement(services)).toEqual(cachedEntitlement);
});

test("a store that answers not subscribed ends Pro at once", async () => {
  const services = await createServicesWithStore("lapsed");
  await cacheEntitlement(services, PRO_ENTITLEMENT);
  expect(await refreshEntitlement(services)).toMatchObject({ isPro: false });
});

test("a slow check does not undo a purchase made meanwhile", async () => {
  const services = await createTestServices();
  services.billing = {
    async getEntitlement() {
      await cacheEntitlement(services, PRO_ENTITLEMENT);
      return { isPro: false, productId: null, expiresAt: null };
    },
  };
  expect(await refreshEntitlement(services)).toMatchObject(PRO_ENTITLEMENT);
});

test("start-up does not call the store", async () => {
  const billing = { getEntitlement: jest.fn() };
  await startApp(await createTestServices({ billing, openSqlConnection: createSqlConnection }));
  expect(billing.getEntitlement).not.toHaveBeenCalled();
});

test("deleting the free period gives no other", async () => {
  const services = await createTestServices();
  const period = await createPeriod(services, { form: PERIOD_FORM });
  await deletePeriod(services, { periodId: period.id });
  await expect(createPeriod(services, { form: PERIOD_FORM })).rejects.toThrow(
    "free pay period is used",
  );
});

test("a refused period does not use the free one", async () => {
  const services = await createTestServices();
  await expect(
    createPeriod(services, { form: { ...PERIOD_FORM, endDate: "2026-01-01" } }),
  ).rejects.toThrow("end date");
  await expect(createPeriod(services, { form: PERIOD_FORM })).resolves.toMatchObject({
    status: "draft",
  });
});
