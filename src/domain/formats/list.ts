import { z } from 'zod';

/**
 * Accepts what `z.array(itemSchema)` accepts, but stops at the first invalid item.
 * `z.array` reports every one, which takes gigabytes for a few megabytes of input.
 */
export function createListSchema<Item>(
  itemSchema: z.ZodType<Item>,
): z.ZodType<Item[]> {
  return z.array(z.unknown()).transform((items, context) => {
    const parsedItems = [];
    for (const [index, item] of items.entries()) {
      const result = itemSchema.safeParse(item);
      if (!result.success) {
        const path = [index, ...(result.error.issues[0]?.path ?? [])];
        context.addIssue({ code: 'custom', path, message: 'invalid item' });
        return [];
      }
      parsedItems.push(result.data);
    }
    return parsedItems;
  });
}
