export const MIN_PASSPHRASE_LENGTH = 10;

// Keyboards differ in whether they emit an accented letter as one code point or two.
const normalizePassphrase = (passphrase) => passphrase.normalize("NFC");

// Returns the field errors, which are empty for a valid pair.
export function validateNewPassphrase({ passphrase, passphraseConfirmation }) {
  const normalizedPassphrase = normalizePassphrase(passphrase);
  const fieldErrors = {};
  if (Array.from(normalizedPassphrase).length < MIN_PASSPHRASE_LENGTH) {
    fieldErrors.passphrase = `Use at least ${MIN_PASSPHRASE_LENGTH} characters.`;
  }
  if (normalizePassphrase(passphraseConfirmation) !== normalizedPassphrase) {
    fieldErrors.passphraseConfirmation = "The two passphrases don't match.";
  }
  return fieldErrors;
}

export async function deriveKey(subtle, passphrase, { salt, iterationCount }) {
  const passphraseBytes = new TextEncoder().encode(normalizePassphrase(passphrase));
  const baseKey = await subtle.importKey("raw", passphraseBytes, "PBKDF2", false, ["deriveKey"]);
  return subtle.deriveKey(
    { name: "PBKDF2", hash: "SHA-256", salt, iterations: iterationCount },
    baseKey,
    { name: "AES-GCM", length: 256 },
    false,
    ["encrypt", "decrypt"],
  );
}
