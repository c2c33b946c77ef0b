import { act, fireEvent, screen, waitFor } from '@testing-library/react-native';
import { Mutex } from 'async-mutex';
import { writeSetting } from '@/db/repositories/settings';
import type { PhotoSize } from '@/domain/photo';
import { getLastBackupSetting } from '@/lib/backup/last-backup';
import { connectICloud } from '@/lib/cloud/cloud-config';
import { createBatchKey } from '@/lib/sync/object-keys';
import { isReminderDue } from '@/lib/sync/backup-reminder';
import { findActiveStory } from '@/db/repositories/stories';
import { syncOnce } from '../../dev/cloud/sync-once';
import { simulateAppState } from '../support/app-state';
import { addCleanup } from '../support/cleanups';
import { addICloud } from '../support/cloud';
import { createTestServices } from '../support/create-test-services';
import {
  addMoment,
  addMoments,
  createTestStory,
  importTestPhoto,
  type TestStory,
} from '../support/factories';
import {
  openTab,
  pressButton,
  renderApp,
  typeText,
} from '../support/render-app';

async function openCloudSettings(phone: TestStory) {
  await renderApp(phone);
  await openTab('Settings');
  await pressButton(/^Your cloud,/);
}

describe('the first screen', () => {
  it('says that an empty iCloud holds no story', async () => {
    await renderApp(addICloud(await createTestServices()));

    expect(
      await screen.findByText(/no story in your iCloud/),
    ).toBeOnTheScreen();
  });

  it('opens the story when a retry reaches iCloud', async () => {
    const oldPhone = addICloud(await createTestStory());
    await syncOnce(oldPhone, oldPhone.store);
    const phone = addICloud(
      await createTestServices(),
      oldPhone.iCloudDrive.files,
    );
    phone.iCloudDrive.isReachable = false;
    await renderApp(phone);
    await screen.findByText(/There may still be a story/);

    phone.iCloudDrive.isReachable = true;
    await pressButton('Try again');

    expect(await screen.findByText('Add your first moment')).toBeOnTheScreen();
  });

  it('lets the user go on when iCloud cannot be reached', async () => {
    const phone = addICloud(await createTestServices());
    phone.iCloudDrive.isReachable = false;
    await renderApp(phone);

    await pressButton('Go on without it');

    expect(await screen.findByText('Start new story')).toBeOnTheScreen();
  });
});

it('finishes the running pass in a background task when the user leaves', async () => {
  const setAppState = simulateAppState();
  const phone = addICloud(await createTestStory());
  const { iCloudDrive, backgroundTask } = phone;
  const uploadMutex = new Mutex();
  const releaseUpload = await uploadMutex.acquire();
  const addFile = iCloudDrive.addFile.bind(iCloudDrive);
  const addFileSpy = jest
    .spyOn(iCloudDrive, 'addFile')
    .mockImplementation((...args) =>
      uploadMutex.runExclusive(() => addFile(...args)),
    );
  await renderApp(phone);
  await waitFor(() => expect(addFileSpy).toHaveBeenCalled());

  await setAppState('background');
  expect(backgroundTask.runningCount).toBe(1);
  releaseUpload();

  await waitFor(() => expect(backgroundTask.runningCount).toBe(0));
  expect(iCloudDrive.files.size).toBe(1);
});

describe('the status', () => {
  it('gives the time when it is up to date', async () => {
    await openCloudSettings(addICloud(await createTestStory()));

    expect(await screen.findByText(/Last checked today at/)).toBeOnTheScreen();
  });

  it('counts the changes that wait for iCloud', async () => {
    const phone = addICloud(await createTestStory());
    await syncOnce(phone, phone.store);
    await addMoments(phone, 2);
    phone.iCloudDrive.isReachable = false;

    await openCloudSettings(phone);

    expect(await screen.findByText(/^2 changes are safe/)).toBeOnTheScreen();
    expect(
      screen.getByRole('heading', { name: 'Waiting for iCloud' }),
    ).toBeOnTheScreen();
  });

  it('reads "Partly up to date" when a batch is damaged', async () => {
    const phone = addICloud(await createTestStory());
    await phone.store.writeObject(createBatchKey(), Uint8Array.of(0));

    await openCloudSettings(phone);

    expect(await screen.findByText(/couldn’t read 1 item/)).toBeOnTheScreen();
    expect(
      screen.getByRole('heading', { name: 'Partly up to date' }),
    ).toBeOnTheScreen();
  });

  it.each([
    ['Your iCloud is full', { uploadState: 'overQuota' }],
    ['Waiting for iCloud', { uploadState: 'stalled' }],
    ['Signed out of iCloud', { accountId: null }],
  ])('reads "%s" when the drive has %o', async (name, driveState) => {
    const phone = addICloud(await createTestStory());
    Object.assign(phone.iCloudDrive, driveState);

    await openCloudSettings(phone);

    expect(await screen.findByRole('heading', { name })).toBeOnTheScreen();
  });
});

describe('after the iCloud account has changed', () => {
  async function openWithChangedAccount() {
    const phone = addICloud(await createTestStory());
    await connectICloud(phone);
    phone.iCloudDrive.accountId = 'someone else';
    await openCloudSettings(phone);
    await screen.findByRole('heading', { name: 'A different iCloud account' });
    return phone.iCloudDrive;
  }

  it('uploads nothing', async () => {
    expect((await openWithChangedAccount()).files.size).toBe(0);
  });

  it('uploads once the user agrees', async () => {
    const drive = await openWithChangedAccount();

    await pressButton('Use this account');
    await pressButton('Use iCloud');

    await waitFor(() => expect(drive.files.size).toBe(1));
  });
});

it('finds a moment that sync has pulled in search', async () => {
  const otherPhone = addICloud(await createTestStory());
  await addMoment(otherPhone, { title: 'Regatta day' });
  await syncOnce(otherPhone, otherPhone.store);
  await renderApp(
    addICloud(await createTestServices(), otherPhone.iCloudDrive.files),
  );

  await openTab('Search');
  await typeText('Search your story', 'regatta');

  expect(
    await screen.findByRole('button', { name: /Regatta day/ }),
  ).toBeOnTheScreen();
});

/** Returns the iCloud files of another phone, whose only moment has a photo. */
async function uploadMomentWithPhoto() {
  const otherPhone = addICloud(await createTestStory());
  await addMoment(otherPhone, { photos: [await importTestPhoto(otherPhone)] });
  await syncOnce(otherPhone, otherPhone.store);
  return otherPhone.iCloudDrive.files;
}

it('shows a photo that downloads after its moment is on screen', async () => {
  const files = await uploadMomentWithPhoto();
  const batchFiles = [...files].filter(([name]) => name.startsWith('batches'));
  const phone = addICloud(await createTestServices(), new Map(batchFiles));
  await renderApp(phone);
  fireEvent(await screen.findByTestId('photo-thumbnail'), 'error');
  await screen.findByLabelText('Photo downloading');

  phone.iCloudDrive.files = files;
  await openTab('Settings');
  await pressButton(/^Your cloud,/);
  await pressButton('Check now');
  await pressButton('Back');
  await openTab('Timeline');

  expect(await screen.findByTestId('photo-thumbnail')).toBeOnTheScreen();
});

describe('on a new phone that is downloading a photo', () => {
  /** Returns a function that completes the download of one size, which is blocked until then. */
  async function renderDownloadingPhoto() {
    const files = await uploadMomentWithPhoto();
    const phone = addICloud(await createTestServices(), files);
    const drive = phone.iCloudDrive;
    const downloadFile = drive.downloadFile.bind(drive);
    const locks = { thumbnail: new Mutex(), full: new Mutex() };
    await locks.thumbnail.acquire();
    await locks.full.acquire();
    drive.downloadFile = (name, targetPath) => {
      if (name.startsWith('batches')) return downloadFile(name, targetPath);
      const lock = name.includes('thumbnail') ? locks.thumbnail : locks.full;
      return lock.runExclusive(() => downloadFile(name, targetPath));
    };
    // A download that stays blocked would leave its timeout's timer running.
    addCleanup(() => locks.full.cancel());
    await renderApp(phone);
    fireEvent(await screen.findByTestId('photo-thumbnail'), 'error');
    await screen.findByLabelText('Photo downloading');
    return (size: PhotoSize) => act(async () => locks[size].release());
  }

  it('shows the thumbnail before the full size arrives', async () => {
    const completeDownload = await renderDownloadingPhoto();

    await completeDownload('thumbnail');

    expect(await screen.findByTestId('photo-thumbnail')).toBeOnTheScreen();
  });

  it('does not reload the thumbnail when the full size arrives', async () => {
    const completeDownload = await renderDownloadingPhoto();
    await completeDownload('thumbnail');
    const thumbnail = await screen.findByTestId('photo-thumbnail');

    await completeDownload('full');
    await openTab('Settings');
    await screen.findByRole('button', { name: /^Your cloud, Up to date/ });
    await openTab('Timeline');

    expect(thumbnail).toBeOnTheScreen();
  });
});

describe('the reminder', () => {
  async function createWeekOldStory() {
    const phone = await createTestStory();
    await addMoments(phone, 3);
    phone.clock.advanceDays(7);
    return phone;
  }

  it('appears without a cloud or a backup, until it is dismissed', async () => {
    await renderApp(await createWeekOldStory());
    await screen.findByText('Keep a second copy');

    await pressButton('Not now');

    await waitFor(() =>
      expect(screen.queryByText('Keep a second copy')).not.toBeOnTheScreen(),
    );
  });

  it.each([
    [29, false],
    [31, true],
  ])('%i days after a backup is due: %s', async (dayCount, expectedIsDue) => {
    const { clock, database, storyId } = await createWeekOldStory();
    await database.write(transaction =>
      writeSetting(transaction, getLastBackupSetting(storyId), clock.getTime()),
    );
    const story = await database.read(findActiveStory);

    clock.advanceDays(dayCount);

    expect(
      await database.read(connection =>
        isReminderDue(connection, story, clock.getTime()),
      ),
    ).toBe(expectedIsDue);
  });
});
