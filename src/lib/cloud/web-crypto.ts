// The part of the Web Crypto API that encryption.ts uses. src/ has no DOM types.

export interface CryptoKey {
  readonly type: string;
}

interface AesGcmParams {
  name: 'AES-GCM';
  iv: Uint8Array;
  additionalData: Uint8Array;
}

type CipherOperation = (
  algorithm: AesGcmParams,
  key: CryptoKey,
  data: Uint8Array,
) => Promise<ArrayBuffer>;

export interface WebCrypto {
  getRandomValues(bytes: Uint8Array): Uint8Array;
  subtle: {
    importKey(
      format: 'raw',
      keyData: Uint8Array,
      algorithm: { name: 'AES-GCM' | 'HKDF' },
      isExtractable: boolean,
      usages: ('encrypt' | 'decrypt' | 'deriveBits')[],
    ): Promise<CryptoKey>;
    deriveBits(
      algorithm: {
        name: 'HKDF';
        hash: 'SHA-256';
        salt: Uint8Array;
        info: Uint8Array;
      },
      key: CryptoKey,
      bitCount: number,
    ): Promise<ArrayBuffer>;
    encrypt: CipherOperation;
    decrypt: CipherOperation;
  };
}
