import { mnemonicToEntropy } from '@scure/bip39';
import { wordlist } from '@scure/bip39/wordlists/english.js';
import { strToU8 } from 'fflate';
import type { CloudStore } from '@/services/cloud';
import { concatBytes } from '../bytes';
import { CloudError } from '../sync/cloud-error';
import type { CryptoKey, WebCrypto } from './web-crypto';

// A global in Node and browsers, and installed on the phone by native/polyfills.ts.
declare const crypto: WebCrypto;

// Changing a label would lock every user out of their data.
const ACCESS_TOKEN_LABEL = 'heartwood/v1/access-token';
const ENCRYPTION_KEY_LABEL = 'heartwood/v1/encryption-key';
const NONCE_BYTE_COUNT = 12;

interface Credentials {
  /** 32 bytes in lower-case hexadecimal. */
  accessToken: string;
  encryptionKey: CryptoKey;
}

export async function deriveCredentials(phrase: string): Promise<Credentials> {
  const entropy = mnemonicToEntropy(phrase, wordlist);
  const tokenBytes = await deriveSecret(entropy, ACCESS_TOKEN_LABEL);
  const keyBytes = await deriveSecret(entropy, ENCRYPTION_KEY_LABEL);
  return {
    accessToken: Array.from(tokenBytes, byte =>
      byte.toString(16).padStart(2, '0'),
    ).join(''),
    encryptionKey: await crypto.subtle.importKey(
      'raw',
      keyBytes,
      { name: 'AES-GCM' },
      false,
      ['encrypt', 'decrypt'],
    ),
  };
}

/**
 * Stores each object as nonce, ciphertext and tag. The object's key is
 * authenticated too, so a server cannot return one object in place of another.
 */
export function createEncryptedStore(
  store: CloudStore,
  encryptionKey: CryptoKey,
): CloudStore {
  return {
    listKeys: prefix => store.listKeys(prefix),
    readObject: async key => {
      const bytes = await store.readObject(key);
      return bytes && decryptObject(encryptionKey, key, bytes);
    },
    writeObject: async (key, bytes) =>
      store.writeObject(key, await encryptObject(encryptionKey, key, bytes)),
    deleteObject: key => store.deleteObject(key),
    hasListingLag: store.hasListingLag,
    getUploadQueue: () => store.getUploadQueue(),
  };
}

async function deriveSecret(
  entropy: Uint8Array,
  label: string,
): Promise<Uint8Array> {
  const inputKey = await crypto.subtle.importKey(
    'raw',
    entropy,
    { name: 'HKDF' },
    false,
    ['deriveBits'],
  );
  const secret = await crypto.subtle.deriveBits(
    {
      name: 'HKDF',
      hash: 'SHA-256',
      // RFC 5869's default salt: the input is already uniformly random.
      salt: new Uint8Array(32),
      info: strToU8(label),
    },
    inputKey,
    256,
  );
  return new Uint8Array(secret);
}

async function encryptObject(
  encryptionKey: CryptoKey,
  objectKey: string,
  plaintext: Uint8Array,
): Promise<Uint8Array> {
  const nonce = crypto.getRandomValues(new Uint8Array(NONCE_BYTE_COUNT));
  const ciphertext = await crypto.subtle.encrypt(
    { name: 'AES-GCM', iv: nonce, additionalData: strToU8(objectKey) },
    encryptionKey,
    plaintext,
  );
  return concatBytes([nonce, new Uint8Array(ciphertext)]);
}

async function decryptObject(
  encryptionKey: CryptoKey,
  objectKey: string,
  bytes: Uint8Array,
): Promise<Uint8Array> {
  const nonce = bytes.slice(0, NONCE_BYTE_COUNT);
  try {
    const plaintext = await crypto.subtle.decrypt(
      { name: 'AES-GCM', iv: nonce, additionalData: strToU8(objectKey) },
      encryptionKey,
      bytes.slice(NONCE_BYTE_COUNT),
    );
    return new Uint8Array(plaintext);
  } catch (error) {
    throw new CloudError(
      'unreadable',
      `object ${objectKey} failed authentication: ${String(error)}`,
    );
  }
}
