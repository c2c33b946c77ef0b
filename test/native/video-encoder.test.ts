import { range } from 'es-toolkit';
import { strFromU8 } from 'fflate';
import { PLATFORMS, type Platform } from '../../dev/phone/phone-context';
import { connectFakePhone, flushBridge } from '../support/fake-phone';

const IMAGE_PATH = '/cache/slide.png';
const OUTPUT_PATH = '/cache/video.mp4';
const RECT = { x: 0, y: 0, width: 1280, height: 720 };
const PLAN = {
  width: 1280,
  height: 720,
  frameRate: 30,
  videoBitrate: 1_500_000,
  audioBitrate: 128_000,
  durationMs: 20_000,
  layers: range(20).map(second => ({
    path: IMAGE_PATH,
    startMs: second * 1000,
    endMs: (second + 1) * 1000,
    startRect: RECT,
    endRect: RECT,
    opacity: [],
  })),
  audioTracks: [],
};

async function loadAdapter(platform: Platform) {
  const { storage } = connectFakePhone(platform);
  const { fileSystem } = jest.requireActual('@/native/file-system');
  const { encodeVideo } = jest.requireActual('@/native/video-encoder');
  await fileSystem.writeBytes(IMAGE_PATH, Uint8Array.of(1));
  const onProgress = jest.fn();
  const startEncoding = (controller = new AbortController()) =>
    encodeVideo(PLAN, OUTPUT_PATH, {
      signal: controller.signal,
      onProgress,
    });
  return { storage, fileSystem, onProgress, startEncoding };
}

function waitForNextTask() {
  return new Promise(resolve => setImmediate(resolve));
}

// The fake phone delivers its calls on real immediates.
beforeEach(() =>
  jest.useFakeTimers({
    doNotFake: ['setImmediate', 'nextTick', 'queueMicrotask'],
  }),
);
afterEach(() => jest.useRealTimers());

describe.each(PLATFORMS)('the video encoder on %s', platform => {
  it('passes the whole plan to the module', async () => {
    const { fileSystem, startEncoding } = await loadAdapter(platform);

    await startEncoding();

    const output = strFromU8(await fileSystem.readBytes(OUTPUT_PATH));
    expect(JSON.parse(output)).toEqual(PLAN);
  });

  it('polls the module’s progress during an encoding', async () => {
    const { onProgress, startEncoding } = await loadAdapter(platform);
    const encoding = startEncoding();
    await flushBridge();

    jest.advanceTimersToNextTimer();
    await encoding;

    const [[progress]] = onProgress.mock.calls;
    expect(progress).toBeGreaterThan(0);
    expect(progress).toBeLessThan(1);
  });

  it.each([
    ['succeeded', Infinity],
    ['failed', 0],
  ])('stops polling once an encoding has %s', async (_, freeByteCount) => {
    const { storage, onProgress, startEncoding } = await loadAdapter(platform);
    storage.freeByteCount = freeByteCount;
    await Promise.allSettled([startEncoding()]);

    jest.advanceTimersToNextTimer();
    await flushBridge();

    expect(onProgress).not.toHaveBeenCalled();
  });

  it('stops the module when signal aborts', async () => {
    const { startEncoding } = await loadAdapter(platform);
    const controller = new AbortController();
    const encoding = startEncoding(controller);
    await waitForNextTask();

    controller.abort();

    await expect(encoding).rejects.toMatchObject({ code: 'ECANCELED' });
  });

  it('starts the next encoding only when a cancelled one has stopped', async () => {
    const { startEncoding } = await loadAdapter(platform);
    const controller = new AbortController();
    const cancelledEncoding = startEncoding(controller);
    await waitForNextTask();

    controller.abort();
    const outcomes = await Promise.allSettled([
      cancelledEncoding,
      startEncoding(),
    ]);

    expect(outcomes).toMatchObject([
      { status: 'rejected' },
      { status: 'fulfilled' },
    ]);
  });

  it('rejects writing to a full disk with ENOSPC', async () => {
    const { storage, startEncoding } = await loadAdapter(platform);
    storage.freeByteCount = 0;

    await expect(startEncoding()).rejects.toMatchObject({ code: 'ENOSPC' });
  });
});
