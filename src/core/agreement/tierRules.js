// Returns the first violation in `tiers` ({from, to}[]) as {index, message}, or null.
export function findTierError(tiers) {
  for (const [index, { from, to }] of tiers.entries()) {
    if (from !== (index === 0 ? 0 : tiers[index - 1].to)) {
      return { index, message: "Tiers start at zero, and each starts where the one before ends." };
    }
    if (to === null && index < tiers.length - 1) {
      return { index, message: "Enter where this tier ends. Only the last tier can be open." };
    }
    if (to !== null && to <= from) {
      return { index, message: "A tier must end above where it starts." };
    }
  }
  return null;
}
