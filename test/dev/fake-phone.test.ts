import { writeFile } from 'node:fs/promises';
import path from 'node:path';
import { listJourneyProblems } from '../../dev/check-native/run';
import { PLATFORMS } from '../../dev/phone/phone-context';
import { connectFakePhone } from '../support/fake-phone';

describe.each(PLATFORMS)('an adapter on a fake %s phone', platform => {
  it('reads back the bytes that it wrote', async () => {
    connectFakePhone(platform);
    const { fileSystem } = jest.requireActual('@/native/file-system');

    await fileSystem.writeBytes('/cache/a', Uint8Array.of(1, 2, 3));

    expect(await fileSystem.readRange('/cache/a', 1, 5)).toEqual(
      Uint8Array.of(2, 3),
    );
  });

  it('is reported for a wrong argument', async () => {
    const phone = connectFakePhone(platform);
    const { placeSearch } = jest.requireActual('@/native/place-search');

    await Promise.allSettled([(async () => placeSearch.suggestPlaces(''))()]);

    expect(phone.problems.splice(0)).toEqual([
      expect.stringContaining(
        'invalid call to HeartwoodPlaceSearch.suggestPlaces',
      ),
    ]);
  });
});

describe('the run step', () => {
  async function runScript(script: string) {
    const { rootDirectory } = connectFakePhone('ios').storage;
    const bundlePath = path.join(rootDirectory, 'ios.bundle');
    await writeFile(
      bundlePath,
      `RN$AppRegistry = { runApplication() { ${script} } };`,
    );
    return listJourneyProblems('ios', bundlePath);
  }

  it.each([
    [
      'a wrong argument, although the adapter catches the error',
      `try { nativeModuleProxy.HeartwoodImageProcessor.resizeImage('/a', '/b', 640, 80); } catch {}`,
      'invalid call to HeartwoodImageProcessor.resizeImage: ✖ Too big: expected number to be <=1',
    ],
    [
      'a method that has no fake',
      'nativeModuleProxy.ReactNativeBlobUtil.scanFile([])',
      'invalid call to ReactNativeBlobUtil.scanFile: the method has no fake',
    ],
    [
      'a module that has no fake',
      'nativeModuleProxy.Vibration',
      'native module Vibration has no fake',
    ],
    ['a console error', `nativeLoggingHook('failed', 3)`, 'console: failed'],
    [
      'an unhandled rejection',
      `Promise.reject('failed')`,
      'unhandled rejection: failed',
    ],
  ])('fails on %s', async (_, script, expectedProblem) => {
    expect(await runScript(script)).toContain(`ios: ${expectedProblem}`);
  });
});
