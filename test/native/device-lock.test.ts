import { PLATFORMS, type Platform } from '../../dev/phone/phone-context';
import { connectFakePhone } from '../support/fake-phone';

function loadAdapter(platform: Platform) {
  return {
    phone: connectFakePhone(platform),
    ...jest.requireActual('@/native/device-lock'),
  };
}

describe.each(PLATFORMS)('the device lock on %s', platform => {
  it.each(['verified', 'notVerified', 'noPasscode'])(
    'reports %s',
    async verification => {
      const { phone, deviceLock } = loadAdapter(platform);
      phone.deviceLock.verification = verification;

      expect(await deviceLock.verifyOwner('Unlock Heartwood')).toBe(
        verification,
      );
    },
  );

  it('rejects a result that it does not know', async () => {
    const { phone, deviceLock } = loadAdapter(platform);
    phone.deviceLock.verification = 'lockedOut';

    await expect(
      deviceLock.verifyOwner('Unlock Heartwood'),
    ).rejects.toBeDefined();
  });

  it('enables the switcher cover', () => {
    const { phone, deviceLock } = loadAdapter(platform);

    deviceLock.setSwitcherCoverEnabled(true);

    expect(phone.deviceLock.isSwitcherCoverEnabled).toBe(true);
  });
});

it('reports a system dialog on Android synchronously', () => {
  const { phone, deviceLock } = loadAdapter('android');
  phone.deviceLock.isSystemDialogOpen = true;

  expect(deviceLock.isSystemDialogOpen()).toBe(true);
});
