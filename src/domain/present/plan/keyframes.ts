export interface Keyframe {
  timeMs: number;
  value: number;
}

/**
 * Interpolates linearly, and holds the first and last values outside the range.
 * `keyframes` is sorted by `timeMs`. An empty list is the constant 1.
 */
export function interpolateKeyframes(
  keyframes: Keyframe[],
  timeMs: number,
): number {
  'worklet';
  let previous: Keyframe | undefined;
  for (const next of keyframes) {
    if (next.timeMs > timeMs) {
      if (!previous) return next.value;
      const fraction =
        (timeMs - previous.timeMs) / (next.timeMs - previous.timeMs);
      return previous.value + (next.value - previous.value) * fraction;
    }
    previous = next;
  }
  return previous?.value ?? 1;
}

export function createRamp(
  startMs: number,
  durationMs: number,
  startValue: number,
  endValue: number,
): Keyframe[] {
  return [
    { timeMs: startMs, value: startValue },
    { timeMs: startMs + durationMs, value: endValue },
  ];
}

export function shiftKeyframes(
  keyframes: Keyframe[],
  offsetMs: number,
): Keyframe[] {
  return keyframes.map(({ timeMs, value }) => ({
    timeMs: timeMs + offsetMs,
    value,
  }));
}

/** Returns the curve from `startMs` to `endMs`, with times relative to `startMs` and a keyframe at each end. */
export function sliceKeyframes(
  keyframes: Keyframe[],
  startMs: number,
  endMs: number,
): Keyframe[] {
  const sampleAt = (timeMs: number): Keyframe => ({
    timeMs,
    value: interpolateKeyframes(keyframes, timeMs),
  });
  const innerKeyframes = keyframes.filter(
    ({ timeMs }) => timeMs > startMs && timeMs < endMs,
  );
  return shiftKeyframes(
    [sampleAt(startMs), ...innerKeyframes, sampleAt(endMs)],
    -startMs,
  );
}
