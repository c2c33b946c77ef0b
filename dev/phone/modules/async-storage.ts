import { z } from 'zod';
import type { AsyncStorageSpec } from '../library-specs';
import { defineAsyncMethod } from '../native-method';

const keysSchema = z.array(z.string());
const entriesSchema = z.array(
  z.object({ key: z.string(), value: z.string().nullable() }),
);

export function createAsyncStorageModule(): Pick<
  AsyncStorageSpec,
  'getValues' | 'setValues' | 'removeValues'
> {
  const values = new Map<string, string | null>();
  return {
    // A key without a row is absent from the result.
    getValues: defineAsyncMethod([z.string(), keysSchema], (name, keys) =>
      keys.flatMap(key => {
        const value = values.get(`${name}/${key}`);
        return value === undefined ? [] : [{ key, value }];
      }),
    ),
    setValues: defineAsyncMethod(
      [z.string(), entriesSchema],
      (name, entries) => {
        for (const { key, value } of entries) {
          values.set(`${name}/${key}`, value);
        }
        return entries;
      },
    ),
    removeValues: defineAsyncMethod([z.string(), keysSchema], (name, keys) => {
      for (const key of keys) values.delete(`${name}/${key}`);
    }),
  };
}
