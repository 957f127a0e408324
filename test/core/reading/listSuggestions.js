// Returns each suggestion as "kind value".
export function listSuggestions({ candidates }) {
  return candidates
    .filter(({ proposedKind }) => proposedKind)
    .map(
      ({ proposedKind, parsedCents, parsedQuantity }) =>
        `${proposedKind} ${parsedCents ?? parsedQuantity}`,
    );
}
