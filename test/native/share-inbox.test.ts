import { PHOTO_NOT_LOCAL_CODE } from '@/services/share-inbox';
import type { Platform } from '../../dev/phone/phone-context';
import { connectFakePhone } from '../support/fake-phone';

const BYTES = Uint8Array.of(1, 2, 3);
const OUTPUT_PATH = '/cache/photo';
const DESTINATION = { storyName: 'Margaret’s story' };
const DESTINATION_PATH = '/app-group/share-queue/destination.json';

function loadAdapter(platform: Platform) {
  return {
    phone: connectFakePhone(platform),
    ...jest.requireActual('@/native/file-system'),
    ...jest.requireActual('@/native/share-inbox'),
  };
}

describe('the share inbox on iOS', () => {
  it('publishes the destination in the App Group', async () => {
    const { shareInbox, fileSystem } = loadAdapter('ios');

    await shareInbox.publishDestination(DESTINATION);

    const json = new TextDecoder().decode(
      await fileSystem.readBytes(DESTINATION_PATH),
    );
    expect(JSON.parse(json)).toEqual(DESTINATION);
  });

  it('applies the last of two overlapping publications', async () => {
    const { shareInbox, fileSystem } = loadAdapter('ios');

    await Promise.all([
      shareInbox.publishDestination(DESTINATION),
      shareInbox.publishDestination(null),
    ]);

    expect(await fileSystem.getFileInfo(DESTINATION_PATH)).toBeNull();
  });

  it('receives no photos itself', async () => {
    expect(await loadAdapter('ios').shareInbox.takeSharedPhotoIds()).toEqual(
      [],
    );
  });
});

describe('the share inbox on Android', () => {
  it('keeps its queue in the documents directory', async () => {
    const { shareInbox } = loadAdapter('android');

    expect(await shareInbox.getDirectory()).toBe('/documents/share-queue');
  });

  it('copies a shared photo', async () => {
    const { phone, shareInbox, fileSystem } = loadAdapter('android');
    phone.shareIntent.sharedUris = [phone.storage.addContent(BYTES)];
    const [photoId] = await shareInbox.takeSharedPhotoIds();

    await shareInbox.copySharedPhoto(photoId, OUTPUT_PATH);

    expect(await fileSystem.readBytes(OUTPUT_PATH)).toEqual(BYTES);
  });

  it('reads the name of a shared photo', async () => {
    const { phone, shareInbox } = loadAdapter('android');
    const uri = phone.storage.addContent(BYTES);
    phone.shareIntent.fileNamesByUri[uri] = 'IMG-20190714-WA0003.jpg';

    expect(await shareInbox.readFileName(uri)).toBe('IMG-20190714-WA0003.jpg');
  });

  it('returns a shared photo once', async () => {
    const { phone, shareInbox } = loadAdapter('android');
    phone.shareIntent.sharedUris = [phone.storage.addContent(BYTES)];
    await shareInbox.takeSharedPhotoIds();

    expect(await shareInbox.takeSharedPhotoIds()).toEqual([]);
  });

  it('rejects a photo that its provider cannot open as not local', async () => {
    const { shareInbox } = loadAdapter('android');

    await expect(
      shareInbox.copySharedPhoto('content://app.provider/offline', OUTPUT_PATH),
    ).rejects.toMatchObject({ code: PHOTO_NOT_LOCAL_CODE });
  });

  it('rejects a copy to a full disk with ENOSPC', async () => {
    const { phone, shareInbox } = loadAdapter('android');
    const photoId = phone.storage.addContent(BYTES);
    phone.storage.freeByteCount = 0;

    await expect(
      shareInbox.copySharedPhoto(photoId, OUTPUT_PATH),
    ).rejects.toMatchObject({
      code: 'ENOSPC',
    });
  });
});
