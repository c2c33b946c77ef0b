import { PLATFORMS, type Platform } from '../../dev/phone/phone-context';
import { connectFakePhone } from '../support/fake-phone';

function loadAdapter(platform: Platform) {
  return {
    phone: connectFakePhone(platform),
    ...jest.requireActual('@/native/camera'),
    ...jest.requireActual('@/native/file-system'),
  };
}

describe.each(PLATFORMS)('capturePhoto on %s', platform => {
  it('returns the path of the picture', async () => {
    const { phone, camera, fileSystem } = loadAdapter(platform);
    phone.camera.picture = Uint8Array.of(1, 2);

    const { path } = await camera.capturePhoto();

    expect(await fileSystem.readBytes(path)).toEqual(Uint8Array.of(1, 2));
  });

  it('reports a cancellation', async () => {
    const { camera } = loadAdapter(platform);

    expect(await camera.capturePhoto()).toEqual({ status: 'cancelled' });
  });

  it('reports a phone without a camera', async () => {
    const { phone, camera } = loadAdapter(platform);
    phone.camera.isAvailable = false;

    expect(await camera.capturePhoto()).toEqual({ status: 'unavailable' });
  });
});

it('capturePhoto reports a denied permission on iOS', async () => {
  const { phone, camera } = loadAdapter('ios');
  phone.photoPicker.isCameraAllowed = false;

  expect(await camera.capturePhoto()).toEqual({ status: 'denied' });
});
