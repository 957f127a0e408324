import { validateNewPassphrase } from "../../../src/core/backup/passphrase";

const validatePair = (passphrase, passphraseConfirmation = passphrase) =>
  validateNewPassphrase({ passphrase, passphraseConfirmation });

test.each(["a", "💇", "e\u0301"])("nine of %s are too few", (character) => {
  expect(validatePair(character.repeat(9))).toEqual({ passphrase: "Use at least 10 characters." });
});

test.each(["a", "💇", "e\u0301"])("ten of %s are enough", (character) => {
  expect(validatePair(character.repeat(10))).toEqual({});
});

test("a trailing space makes the confirmation differ", () => {
  expect(validatePair("ten letters", "ten letters ")).toEqual({
    passphraseConfirmation: "The two passphrases don't match.",
  });
});

test("composed and decomposed accents match", () => {
  expect(validatePair("caf\u00e9 au lait", "cafe\u0301 au lait")).toEqual({});
});
