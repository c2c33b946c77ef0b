// The phone gets `crypto` from a native module, which the command-line VM cannot load.
const getRandomValues = (bytes: Uint8Array): Uint8Array =>
  bytes.map(() => Math.random() * 256);

Object.assign(globalThis, { crypto: { getRandomValues } });
