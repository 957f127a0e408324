import { readFileSync } from "node:fs";
import { compareCase } from "./compareCase";

function readCases(casesPath) {
  if (!casesPath) throw new Error("Usage: npm run -s compare -- CASES.json");
  const cases = JSON.parse(new TextDecoder().decode(readFileSync(casesPath)));
  if (!Array.isArray(cases)) throw new TypeError(`${casesPath} must hold a JSON array of cases`);
  return cases;
}

try {
  const results = readCases(process.argv[2]).map(compareCase);
  console.log(JSON.stringify(results, null, 2));
  for (const { id, error } of results.filter((result) => result.error)) {
    console.error(`Case ${id}: ${error}`);
    process.exitCode = 1;
  }
} catch (error) {
  console.error(error.message);
  process.exitCode = 1;
}
