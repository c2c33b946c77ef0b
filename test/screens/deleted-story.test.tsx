import { act, screen, waitFor } from '@testing-library/react-native';
import { purgeDeletedRecords } from '@/lib/recently-deleted/purge';
import { deleteMoment } from '@/lib/moments/edit-moment';
import { deleteStory } from '@/lib/stories/manage-stories';
import { syncOnce } from '../../dev/cloud/sync-once';
import { backUpStory, restoreBytes } from '../support/backup';
import { addICloud } from '../support/cloud';
import { createTestServices } from '../support/create-test-services';
import { addMoment, createTestStory, readMoment } from '../support/factories';
import { pressButton, renderApp, typeText } from '../support/render-app';

/** The second phone received its story by sync. */
async function openStoryOnSecondPhone() {
  const first = addICloud(await createTestStory());
  const moment = await addMoment(first, { title: 'Our wedding' });
  await syncOnce(first, first.store);
  const second = addICloud(await createTestServices(), first.iCloudDrive.files);
  await renderApp(second);
  await screen.findByText(moment.title);
  const changeOnFirstPhone = (change: () => Promise<unknown>) =>
    act(async () => {
      await change();
      await syncOnce(first, first.store);
      second.connectivity.reconnect();
    });
  const replaceStory = () =>
    changeOnFirstPhone(async () =>
      restoreBytes(first, (await backUpStory(first)).bytes, first.storyId),
    );
  const purgeStory = () =>
    changeOnFirstPhone(async () => {
      await deleteStory(first, first.storyId);
      await purgeDeletedRecords(first, 'story', [first.storyId]);
    });
  return {
    first,
    second,
    moment,
    changeOnFirstPhone,
    replaceStory,
    purgeStory,
  };
}

async function openEditorOnSecondPhone() {
  const phones = await openStoryOnSecondPhone();
  await pressButton('Add a moment');
  await typeText('Title', 'First bicycle');
  return phones;
}

it('returns to what was typed when a replaced story is kept', async () => {
  const { replaceStory } = await openEditorOnSecondPhone();
  await replaceStory();
  await screen.findByRole('heading', { name: 'This story was replaced' });

  await pressButton('Keep this story');

  expect(await screen.findByDisplayValue('First bicycle')).toBeOnTheScreen();
});

it('opens the restored story when asked to', async () => {
  const { moment, replaceStory } = await openEditorOnSecondPhone();
  await replaceStory();

  await pressButton('Open the restored story');

  expect(await screen.findByText(moment.title)).toBeOnTheScreen();
});

it('returns to Welcome when the only story is left deleted', async () => {
  const { first, changeOnFirstPhone } = await openEditorOnSecondPhone();
  await changeOnFirstPhone(() => deleteStory(first, first.storyId));

  await pressButton('Leave it deleted');

  expect(await screen.findByText(/worth telling/)).toBeOnTheScreen();
});

it('says that the open story was deleted for good', async () => {
  const { purgeStory } = await openStoryOnSecondPhone();

  await purgeStory();

  expect(
    await screen.findByText(/deleted for good on another phone/),
  ).toBeOnTheScreen();
});

it('returns to what was typed when a purged story is kept', async () => {
  const { purgeStory } = await openEditorOnSecondPhone();
  await purgeStory();

  await pressButton('Keep this story');

  expect(await screen.findByDisplayValue('First bicycle')).toBeOnTheScreen();
});

it('saves what was typed into a moment that the other phone purged', async () => {
  const { first, second, moment, changeOnFirstPhone } =
    await openStoryOnSecondPhone();
  await pressButton(/^Our wedding/);
  await pressButton(/^Edit/);
  await typeText('Title', 'Our wedding in Leeds');
  await changeOnFirstPhone(async () => {
    await deleteMoment(first, moment.id);
    await purgeDeletedRecords(first, 'moment', [moment.id]);
  });
  await waitFor(async () =>
    expect(await readMoment(second, moment.id)).toBeNull(),
  );

  await pressButton('Save');

  expect(
    await screen.findByRole('heading', { name: 'Our wedding in Leeds' }),
  ).toBeOnTheScreen();
});
