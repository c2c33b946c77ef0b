/**
 * Returns the mean duration of `callback` in milliseconds, after one warm-up
 * run. It times all runs together, because the VM's clock counts whole milliseconds.
 */
export async function measureMeanDuration(
  callback: () => unknown,
  runCount: number,
): Promise<number> {
  await callback();
  const startTime = Date.now();
  for (let runIndex = 0; runIndex < runCount; runIndex++) await callback();
  return (Date.now() - startTime) / runCount;
}
