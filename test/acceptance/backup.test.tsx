import { screen, waitFor } from '@testing-library/react-native';
import { updateRecords } from '@/db/records';
import { isPrivate } from '@/domain/moment';
import {
  createSmallStory,
  readActiveRecords,
  readDeviceState,
} from '../support/backup';
import { createTestServices } from '../support/create-test-services';
import {
  addMoment,
  createTestStory,
  importTestPhoto,
} from '../support/factories';
import { openTab, pressButton, renderApp } from '../support/render-app';

it('acceptance 10: a backup restored on a new install keeps Private flags, exclusions and locations', async () => {
  const story = await createTestStory();
  const photo = await importTestPhoto(story);
  const place = {
    label: 'Whitby',
    lat: 54.486,
    lng: -0.615,
    source: 'pin',
  } as const;
  await addMoment(story, { title: 'The pier', place, photos: [photo] });
  await addMoment(story, { startDate: '1999-01-01', isPrivate: true });
  await story.database.write(transaction =>
    updateRecords(transaction, 'photo', [photo.id], {
      excludeFromPresent: true,
    }),
  );
  const firstApp = await renderApp(story);
  await openTab('Settings');
  await pressButton(/^Back up to a file/);
  await pressButton('Make backup');
  await pressButton('Save');
  await screen.findByText('Your backup is done');
  firstApp.unmount();
  const newPhone = await createTestServices();
  newPhone.filePicker.nextFile = story.fileExporter.exportedFiles[0];

  await renderApp(newPhone);
  await pressButton('Get started');
  await pressButton('Restore from backup file');
  await pressButton('Choose a backup file');
  await pressButton('Restore story');

  await screen.findByText('The pier');
  const { moments } = await readActiveRecords(newPhone);
  expect(moments.map(isPrivate)).toEqual([false, true]);
  expect(moments).toMatchObject([
    { place, photos: [{ excludeFromPresent: true, status: 'local' }] },
    { place: null },
  ]);
});

it('acceptance 11: sharing a photo that is still downloading shows the downloading message', async () => {
  const story = await createTestStory();
  story.shareInbox.sharedPaths = ['/cache/only-in-the-cloud.jpg'];

  await renderApp(story);

  expect(
    await screen.findByText('Photo still downloading — try again shortly'),
  ).toBeOnTheScreen();
});

it('acceptance 12: an invalid backup shows the error and changes nothing', async () => {
  const story = await createSmallStory();
  story.filePicker.nextFile = {
    fileName: 'backup.zip',
    bytes: Buffer.from('Dear Edith'),
  };
  await renderApp(story);
  await openTab('Settings');
  await pressButton('Restore from backup file');
  const expectedState = await readDeviceState(story);

  await pressButton('Choose a backup file');

  await waitFor(() =>
    expect(screen.getByText('This backup can’t be read')).toBeOnTheScreen(),
  );
  expect(screen.getByText(/^It isn’t a zip file/)).toBeOnTheScreen();
  expect(await readDeviceState(story)).toEqual(expectedState);
});
