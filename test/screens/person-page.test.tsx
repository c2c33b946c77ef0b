import { screen } from '@testing-library/react-native';
import { savePerson } from '@/lib/family/save-person';
import { addMoment } from '../support/factories';
import { buildDate } from '../support/family-factories';
import {
  createSmallFamily,
  findButton,
  openPersonSheet,
} from '../support/family-screens';
import { press, pressButton, renderApp } from '../support/render-app';

/** Opens Edith's page, in a story with one moment of 1987 that names her. */
async function openEdithsPage({ isTagged }: { isTagged: boolean }) {
  const { story, edith } = await createSmallFamily();
  await savePerson(story, {
    ...edith,
    birth: buildDate('1929-04-18'),
    death: buildDate('2016-01-23'),
  });
  await addMoment(story, {
    title: 'Tea with Edith',
    personIds: isTagged ? [edith.id] : [],
  });
  await renderApp(story);
  await openPersonSheet('Edith');
  await pressButton('More about Edith');
}

describe('the portrait page', () => {
  it('gives the date of death in full, with the age', async () => {
    await openEdithsPage({ isTagged: false });
    expect(
      await screen.findByText('Died 23 January 2016 · aged 86'),
    ).toBeOnTheScreen();
  });

  it('tags a moment that names the person, and shows their age in it', async () => {
    await openEdithsPage({ isTagged: false });

    await pressButton(/^1 moment mentions Edith/);
    await press('checkbox', 'Tea with Edith');
    await pressButton('Add Edith to 1 moment');

    expect(
      await findButton('Tea with Edith, 1987, Edith was 58'),
    ).toBeOnTheScreen();
  });

  it('heads the decades of "See all" with the person’s own ages', async () => {
    await openEdithsPage({ isTagged: true });
    await pressButton('See all');
    expect(await screen.findByText('Edith, age 51 to 60')).toBeOnTheScreen();
  });
});
