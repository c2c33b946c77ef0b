import type { PhotoPicker } from '@/services/photos';
import { PLATFORMS, type Platform } from '../../dev/phone/phone-context';
import {
  connectFakePhone,
  loadFlagStore,
  restartApp,
} from '../support/fake-phone';

const PHOTOS = [
  { fileName: 'Whitby.jpg', bytes: Uint8Array.of(1) },
  { fileName: 'Wedding.jpg', bytes: Uint8Array.of(2) },
];

function loadPicker(): PhotoPicker {
  return jest
    .requireActual('@/native/photo-picker')
    .createPhotoPicker(loadFlagStore());
}

function loadAdapter(platform: Platform) {
  const phone = connectFakePhone(platform);
  phone.photoPicker.selection = PHOTOS;
  return {
    phone,
    picker: loadPicker(),
    ...jest.requireActual('@/native/file-system'),
  };
}

describe.each(PLATFORMS)('the photo picker on %s', platform => {
  it('returns at most maxCount photos', async () => {
    const { picker } = loadAdapter(platform);

    expect(await picker.pickPhotos(1)).toMatchObject([
      { fileName: 'Whitby.jpg' },
    ]);
  });

  it('returns no photos when the user cancels', async () => {
    const { phone, picker } = loadAdapter(platform);
    phone.photoPicker.selection = [];

    expect(await picker.pickPhotos(4)).toEqual([]);
  });

  it('copies one photo again after a first copy', async () => {
    const { picker, fileSystem } = loadAdapter(platform);
    const [photo] = await picker.pickPhotos(4);
    await picker.copyPhotoToCache(photo);

    const path = await picker.copyPhotoToCache(photo);

    expect(await fileSystem.readBytes(path)).toEqual(PHOTOS[0].bytes);
  });

  it('rejects a copy to a full disk with ENOSPC', async () => {
    const { phone, picker } = loadAdapter(platform);
    const [photo] = await picker.pickPhotos(4);
    phone.storage.freeByteCount = 0;

    await expect(picker.copyPhotoToCache(photo)).rejects.toMatchObject({
      code: 'ENOSPC',
    });
  });
});

describe('requestAccess', () => {
  it('asks for nothing on iOS', async () => {
    const { phone, picker } = loadAdapter('ios');

    expect(await picker.requestAccess()).toBe('granted');
    expect(phone.permissions.dialogCount).toBe(0);
  });

  it('asks for nothing on Android 9', async () => {
    const { phone, picker } = loadAdapter('android');
    jest.requireMock('react-native').Platform.Version = 28;

    expect(await picker.requestAccess()).toBe('granted');
    expect(phone.permissions.dialogCount).toBe(0);
  });

  it.each(['granted', 'denied'] as const)(
    'returns the answer %s on Android',
    async answer => {
      const { phone, picker } = loadAdapter('android');
      phone.permissions.answer = answer;

      expect(await picker.requestAccess()).toBe(answer);
    },
  );

  it('does not ask again after a denial and a restart', async () => {
    const { phone, picker } = loadAdapter('android');
    phone.permissions.answer = 'denied';
    await picker.requestAccess();
    restartApp(phone);

    await loadPicker().requestAccess();

    expect(phone.permissions.dialogCount).toBe(1);
  });

  it('finds a permission that was granted in the system settings', async () => {
    const { phone, picker } = loadAdapter('android');
    phone.permissions.answer = 'denied';
    await picker.requestAccess();

    phone.permissions.grantedPermissions.add(
      'android.permission.ACCESS_MEDIA_LOCATION',
    );

    expect(await picker.requestAccess()).toBe('granted');
  });
});
