import { screen, waitFor } from '@testing-library/react-native';
import { countPeople } from '@/db/repositories/people';
import { deletePerson } from '@/lib/family/delete-person';
import { addMoment, createTestStory, readMoment } from '../support/factories';
import {
  createSmallFamily,
  findButton,
  openPersonSheet,
} from '../support/family-screens';
import { press, pressButton, renderApp, typeText } from '../support/render-app';

describe('people in moments', () => {
  async function openWhoWasThere() {
    await pressButton(/^A day at the seaside/);
    await pressButton('Edit');
    await pressButton('Who was there');
  }

  async function addMrsPatel() {
    const story = await createTestStory();
    await addMoment(story);
    await renderApp(story);
    await openWhoWasThere();
    await typeText('Search by name', 'Mrs Patel');
    await pressButton('Add “Mrs Patel”');
    return story;
  }

  it('saves the people selected under "Who was there"', async () => {
    const { story, edith } = await createSmallFamily();
    const moment = await addMoment(story);
    await renderApp(story);
    await openWhoWasThere();
    await press('checkbox', 'Edith');
    await pressButton('Done');
    await pressButton('Save');
    await waitFor(async () =>
      expect((await readMoment(story, moment.id))?.personIds).toEqual([
        edith.id,
      ]),
    );
  });

  it('adds and selects someone new from "Who was there"', async () => {
    await addMrsPatel();
    expect(
      await screen.findByRole('checkbox', { name: 'Mrs Patel', checked: true }),
    ).toBeOnTheScreen();
  });

  it('leaves no new person behind when the changes are discarded', async () => {
    const story = await addMrsPatel();
    await pressButton('Done');
    await pressButton('Cancel');
    await pressButton('Discard changes');
    await findButton('Edit');
    expect(
      await story.database.read(connection =>
        countPeople(connection, story.storyId),
      ),
    ).toBe(0);
  });

  it('opens a person’s sheet from their chip', async () => {
    const { story, edith } = await createSmallFamily();
    await addMoment(story, { personIds: [edith.id] });
    await renderApp(story);
    await pressButton(/^A day at the seaside/);
    await pressButton('Edith');
    expect(await screen.findByText('1 moment with Edith')).toBeOnTheScreen();
  });

  it('shows no chip for a deleted person', async () => {
    const { story, self, edith } = await createSmallFamily();
    await addMoment(story, { personIds: [self.id, edith.id] });
    await deletePerson(story, edith.id);
    await renderApp(story);
    await pressButton(/^A day at the seaside/);
    await findButton('Margaret');
    expect(screen.queryByRole('button', { name: 'Edith' })).toBeNull();
  });

  it('filters the timeline to one person', async () => {
    const { story, edith } = await createSmallFamily();
    await addMoment(story, { title: 'With Mum', personIds: [edith.id] });
    await addMoment(story, { title: 'On my own' });
    await renderApp(story);
    await openPersonSheet('Edith');
    await pressButton('See all');
    await screen.findByRole('heading', { name: 'Moments with Edith' });
    expect(await screen.findByTestId('moment-card')).toHaveTextContent(
      /With Mum/,
    );
  });

  it('shows the ages of a decade on the timeline', async () => {
    const { story } = await createSmallFamily();
    await addMoment(story, { startDate: '1979-06-16' });
    await renderApp(story);
    expect(await screen.findByText('Age 14 to 23')).toBeOnTheScreen();
  });

  it('shows the age on a moment’s detail screen', async () => {
    const { story } = await createSmallFamily();
    await addMoment(story, { startDate: '1979-06-16' });
    await renderApp(story);
    await pressButton(/^A day at the seaside/);
    expect(
      await screen.findByText('16 June 1979 · You were 23'),
    ).toBeOnTheScreen();
  });
});
