/** Formats 2000 as "2,000". */
export function formatNumber(value: number): string {
  return value.toLocaleString('en-GB');
}

/** Formats "1 moment" or "1,200 moments". */
export function formatCount(
  count: number,
  singular: string,
  plural = `${singular}s`,
): string {
  return `${formatNumber(count)} ${count === 1 ? singular : plural}`;
}

/** Joins the parts that have a value, as in "May 2004 · Lisbon". */
export function joinDetails(parts: (string | null | undefined)[]): string {
  return parts.filter(Boolean).join(' · ');
}

/** Formats "Tom, Claire and James". Hermes has no Intl.ListFormat. */
export function joinWithAnd(items: string[]): string {
  const leadingItems = items.slice(0, -1).join(', ');
  return [leadingItems, items.at(-1)].filter(Boolean).join(' and ');
}
