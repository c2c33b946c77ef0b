const UNITS = ['KB', 'MB', 'GB', 'TB'];

/** Formats "12 KB" or "1.4 GB", in the decimal units that phones show. */
export function formatByteCount(byteCount: number): string {
  let value = byteCount / 1000;
  let unitIndex = 0;
  while (Math.round(value) >= 1000 && unitIndex < UNITS.length - 1) {
    value /= 1000;
    unitIndex++;
  }
  const roundedValue = Number(value.toFixed(value < 10 ? 1 : 0));
  return [roundedValue, UNITS[unitIndex]].join(' ');
}
