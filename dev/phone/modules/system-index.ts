import type { Spec } from 'heartwood-native/src/NativeSystemIndex';
import { z } from 'zod';
import { defineAsyncMethod } from '../native-method';

/** The fields that the native decoders require. */
const itemSchema = z.object({
  id: z.string(),
  title: z.string(),
  dateText: z.string(),
  text: z.string(),
  keywords: z.array(z.string()),
  url: z.string(),
});
const itemsJsonSchema = z
  .string()
  .transform((json): unknown => JSON.parse(json))
  .pipe(z.array(itemSchema));

/** Follows SystemIndexModule.swift and SystemIndexModule.kt. */
export class FakeSystemIndex {
  isAvailable = true;
  readonly items = new Map<string, z.infer<typeof itemSchema>>();

  readonly module: Spec = {
    isAvailable: defineAsyncMethod([], () => this.isAvailable),
    upsertItems: defineAsyncMethod([itemsJsonSchema], items => {
      if (!this.isAvailable) return;
      for (const item of items) this.items.set(item.id, item);
    }),
    removeItems: defineAsyncMethod([z.array(z.string())], ids => {
      for (const id of ids) this.items.delete(id);
    }),
    clearIndex: defineAsyncMethod([], () => this.items.clear()),
  };
}
