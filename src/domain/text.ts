/** A flag, or a base character with its marks, skin tone, tags and joined emoji. Hermes has no Intl.Segmenter. */
export const CLUSTER_PATTERN =
  /\p{Regional_Indicator}{2}|[^](?:[\p{M}\p{Emoji_Modifier}\u{E0020}-\u{E007F}]|\u200D\p{Extended_Pictographic})*/gu;

/** Cuts `text` to at most `maxLength` UTF-16 code units, without splitting an emoji or an accented letter. */
export function truncateToLength(text: string, maxLength: number): string {
  if (text.length <= maxLength) return text;
  // Three more code units (a joiner and a surrogate pair) show whether a cluster goes on.
  const clusters = text.slice(0, maxLength + 3).match(CLUSTER_PATTERN) ?? [];
  let result = '';
  for (const cluster of clusters) {
    if (result.length + cluster.length > maxLength) break;
    result += cluster;
  }
  return result;
}

/** Removes control characters too, as XML cannot hold them. */
export function collapseWhitespace(text: string): string {
  return text.replace(/[\s\p{Cc}]+/gu, ' ').trim();
}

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
