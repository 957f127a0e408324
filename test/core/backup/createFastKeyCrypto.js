import { webcrypto } from "node:crypto";

// Real AES-GCM, but PBKDF2 runs one iteration whatever the header says.
export function createFastKeyCrypto() {
  const { subtle } = webcrypto;
  return {
    getRandomValues: (bytes) => webcrypto.getRandomValues(bytes),
    randomUUID: () => webcrypto.randomUUID(),
    subtle: {
      importKey: subtle.importKey.bind(subtle),
      encrypt: subtle.encrypt.bind(subtle),
      decrypt: subtle.decrypt.bind(subtle),
      deriveKey: (algorithm, ...rest) => subtle.deriveKey({ ...algorithm, iterations: 1 }, ...rest),
    },
  };
}
