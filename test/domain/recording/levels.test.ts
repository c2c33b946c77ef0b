import {
  createWaveform,
  findChunkEnd,
  isSilent,
} from '@/domain/recording/levels';

it('ends a chunk in a pause rather than in the gap between two words', () => {
  const levels = new Array(1200).fill(0.4).fill(0, 350, 353).fill(0, 450, 451);

  expect(findChunkEnd(levels, { startMs: 0, durationMs: 120_000 })).toBe(
    35_150,
  );
});

it('counts a recording with only two taps as silent', () => {
  expect(isSilent([0.6, ...new Array(100).fill(0.002), 0.6])).toBe(true);
});

it('scales the waveform of a soft voice to full height', () => {
  expect(Math.max(...createWaveform([0.01, 0.04, 0.02]))).toBe(1);
});
