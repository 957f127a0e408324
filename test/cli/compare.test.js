import { spawnSync } from "node:child_process";
import { mkdtempSync, rmSync, writeFileSync } from "node:fs";
import { tmpdir } from "node:os";
import path from "node:path";
import { createTiers, ONE_WEEK } from "../fakes/payRecords";

const MARGINAL_CASE = {
  id: "marginal",
  agreement: { tierMode: "marginal", tiers: createTiers({ 0: 40, 200000: 50 }) },
  period: ONE_WEEK,
  entries: [
    { kind: "serviceSales", amountCents: 300_000 },
    { kind: "paidGross", amountCents: 1, confirmed: false },
  ],
};

function runCompare(cases) {
  const directory = mkdtempSync(path.join(tmpdir(), "chairtally-compare-"));
  const casesPath = path.join(directory, "cases.json");
  writeFileSync(casesPath, JSON.stringify(cases));
  const result = spawnSync(
    process.execPath,
    [require.resolve("tsx/cli"), require.resolve("../../dev/cli/compare"), casesPath],
    { encoding: "utf8" },
  );
  rmSync(directory, { recursive: true });
  return result;
}

test("prints each case's figures as JSON", () => {
  expect(JSON.parse(runCompare([MARGINAL_CASE]).stdout)).toEqual([
    {
      id: "marginal",
      expected: {
        hourly: 0,
        overtime: 0,
        serviceCommission: 130_000,
        retailCommission: 0,
        tips: 0,
        bonus: 0,
        drawShortfall: 0,
        drawRecovered: 0,
        gross: 130_000,
      },
      partial: false,
      difference: null,
      missing: ["paidGross"],
    },
  ]);
});

test("names an invalid entry and exits with 1", () => {
  const result = runCompare([
    { ...MARGINAL_CASE, entries: [{ kind: "serviceSales", amountCents: 12.5 }] },
  ]);
  expect(result).toMatchObject({
    status: 1,
    stderr: expect.stringContaining("entries[0]: amountCents must be an integer"),
  });
});
