import { screen } from '@testing-library/react-native';
import { syncOnce } from '../../dev/cloud/sync-once';
import { addICloud } from '../support/cloud';
import { createTestServices } from '../support/create-test-services';
import { addMoment, createTestStory } from '../support/factories';
import { renderApp } from '../support/render-app';

it('acceptance 2: a fresh install opens the timeline of the story that the cloud holds', async () => {
  const oldPhone = addICloud(await createTestStory());
  await addMoment(oldPhone, { title: 'Our wedding' });
  await syncOnce(oldPhone, oldPhone.store);

  await renderApp(
    addICloud(await createTestServices(), oldPhone.iCloudDrive.files),
  );

  expect(await screen.findByText('Our wedding')).toBeOnTheScreen();
  expect(screen.getByRole('heading', { name: 'My story' })).toBeOnTheScreen();
});
