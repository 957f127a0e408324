import { getRandomValues, randomUUID } from "expo-crypto";
import { subtle } from "react-native-quick-crypto";
import { crypto } from "../../phone/crypto";

jest.mock("react-native-quick-crypto", () => ({ subtle: {} }));

// expo-crypto's getRandomBytes falls back to Math.random in development builds.
test("takes randomness from expo-crypto's native generator", () => {
  expect(crypto.getRandomValues).toBe(getRandomValues);
  expect(crypto.randomUUID).toBe(randomUUID);
});

test("getRandomValues returns its argument, as WebCrypto does", () => {
  const bytes = new Uint8Array(2048);
  expect(crypto.getRandomValues(bytes)).toBe(bytes);
});

test("takes subtle from the library, since Hermes has no global crypto", () => {
  expect(crypto.subtle).toBe(subtle);
});
