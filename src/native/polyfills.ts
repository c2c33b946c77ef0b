import { TextDecoder } from '@exodus/bytes/encoding-lite.js';
import { install as installCryptoAndBuffer } from 'react-native-quick-crypto';

// Hermes has no `crypto`, `Buffer` or `TextDecoder`. index.js imports this file first.
installCryptoAndBuffer();
Object.assign(globalThis, { TextDecoder });
