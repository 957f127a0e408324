import { createHash } from "node:crypto";

// Returns the same sequence for the same `seed` string.
export function createRandom(seed) {
  let state = createHash("sha256").update(seed).digest().readUInt32BE();
  const nextFraction = () => {
    state = (Math.imul(state, 1664525) + 1013904223) >>> 0;
    return state / 2 ** 32;
  };
  const nextInteger = (minimum, maximum) =>
    minimum + Math.floor(nextFraction() * (maximum - minimum + 1));
  return {
    nextInteger,
    nextBoolean: (probability = 0.5) => nextFraction() < probability,
    pickOne: (...values) => values[nextInteger(0, values.length - 1)],
  };
}
