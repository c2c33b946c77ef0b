import { types } from 'node:util';
import { z } from 'zod';
import type { QuickBase64Spec } from '../library-specs';
import { defineMethod } from '../native-method';

const arrayBufferSchema = z
  .unknown()
  .pipe(z.custom<ArrayBuffer>(types.isArrayBuffer, 'expected an ArrayBuffer'));

export const quickBase64Module: QuickBase64Spec = {
  base64FromArrayBuffer: defineMethod(
    [arrayBufferSchema, z.boolean()],
    (buffer, isUrlSafe) =>
      Buffer.from(buffer).toString(isUrlSafe ? 'base64url' : 'base64'),
  ),
  base64ToArrayBuffer: defineMethod(
    [z.string(), z.boolean()],
    base64 => new Uint8Array(Buffer.from(base64, 'base64')).buffer,
  ),
};
