// An invented stylist at an invented salon.
import { getScheduleDates, PAY_SCHEDULES } from "../../src/core/periods/periodDates";
import { sumBy } from "../../src/helpers/collections";
import { addDays, getToday } from "../../src/helpers/dates";

export const STYLIST_NAME = "Dana Reyes";
export const SALON_NAME = "Juniper Hair Studio";
export const HOURLY_RATE_CENTS = 1200;

// Agreement form values.
export const SAMPLE_TERMS = {
  payStyle: "hourlyPlusCommission",
  hourlyRate: "12",
  tiers: [
    { to: "3000", rate: "15" },
    { to: "", rate: "25" },
  ],
  tierMode: "marginal",
  retailTiers: [{ to: "", rate: "10" }],
  tips: "cardOnly",
};

const WORKDAY_OFFSETS = [2, 3, 4, 5, 6, 9, 10, 11, 12, 13];
const SHIFT_HOURS = [7.5, 8, 6.75, 7, 8.25, 7.25, 6.5];
const SERVICES = [
  { item: "Cut and style", cents: 6500 },
  { item: "Root color", cents: 9500 },
  { item: "Balayage", cents: 18_500 },
  { item: "Blowout", cents: 4500 },
  { item: "Partial highlights", cents: 13_500 },
  { item: "Gloss", cents: 5500 },
  { item: "Full color", cents: 12_000 },
];
const PRODUCTS = [
  { item: "Shampoo", cents: 2800 },
  { item: "Hair oil", cents: 3400 },
  { item: "Curl cream", cents: 2400 },
];

const pickCyclically = (items, index) => items[index % items.length];

function createWorkday(date, seed) {
  const tickets = Array.from({ length: 3 + (seed % 3) }, (unused, index) => {
    const service = pickCyclically(SERVICES, seed * 2 + index);
    return {
      service,
      product: index === 1 ? pickCyclically(PRODUCTS, seed) : null,
      tipCents: service.cents / 5,
    };
  });
  return {
    date,
    tickets,
    hours: pickCyclically(SHIFT_HOURS, seed),
    serviceSales: sumBy(tickets, ({ service }) => service.cents),
    retailSales: sumBy(tickets, ({ product }) => (product ? product.cents : 0)),
    tipsCard: sumBy(tickets, ({ tipCents }) => tipCents),
  };
}

function calculateStub(workdays, missesUpperTier) {
  const sumField = (field) => sumBy(workdays, (workday) => workday[field]);
  const upperTierExtraCents = missesUpperTier
    ? 0
    : Math.max(0, sumField("serviceSales") - 300_000) / 10;
  return {
    hours: sumField("hours"),
    hourlyCents: sumField("hours") * HOURLY_RATE_CENTS,
    serviceCents: (sumField("serviceSales") * 15) / 100 + upperTierExtraCents,
    retailCents: sumField("retailSales") / 10,
    tipCents: sumField("tipsCard"),
  };
}

// The two latest stubs pay all services at the lower tier's rate; the earlier ones are correct.
export function createSamplePeriod(periodsAgo, today = getToday()) {
  const startDate = addDays(PAY_SCHEDULES.twoWeekly.getStartDate(today), -14 * periodsAgo);
  const workdays = WORKDAY_OFFSETS.map((offset, index) =>
    createWorkday(addDays(startDate, offset), index + periodsAgo * 4),
  );
  return {
    ...getScheduleDates("twoWeekly", startDate),
    workdays,
    stub: calculateStub(workdays, periodsAgo <= 1),
  };
}
