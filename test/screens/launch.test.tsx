import { screen } from '@testing-library/react-native';
import { sql } from 'drizzle-orm';
import { addMoment, createTestStory } from '../support/factories';
import { createFullDisk } from '../support/full-disk';
import { pressButton, renderApp } from '../support/render-app';

it('asks for an update when the database is from a newer version', async () => {
  const story = await createTestStory();
  await story.database.read(connection =>
    connection.run(sql`pragma user_version = 999`),
  );

  await renderApp(story);

  expect(
    await screen.findByText(/newer version of Heartwood/),
  ).toBeOnTheScreen();
});

it('opens the story when a retry succeeds after the database failed to open', async () => {
  const story = await createTestStory();
  const openSqlDriver = jest
    .fn(story.openSqlDriver)
    .mockRejectedValueOnce(new Error('unable to open database file'));
  await renderApp({ ...story, openSqlDriver });

  await pressButton('Try again');

  expect(
    await screen.findByRole('tab', { name: 'Timeline' }),
  ).toBeOnTheScreen();
});

it('reads again when Try again is pressed after a query failed', async () => {
  jest.spyOn(console, 'error').mockImplementation();
  const story = await createTestStory();
  let isFailing = true;
  async function openSqlDriver() {
    const driver = await story.openSqlDriver();
    const queryRows = (query, params) =>
      isFailing && query.includes('from "stories"')
        ? Promise.reject(new Error('disk I/O error'))
        : driver.queryRows(query, params);
    return { ...driver, queryRows };
  }
  await renderApp({ ...story, openSqlDriver });
  isFailing = false;

  await pressButton('Try again');

  expect(
    await screen.findByRole('tab', { name: 'Timeline' }),
  ).toBeOnTheScreen();
});

it('shows the story when the disk is full', async () => {
  const story = await createTestStory();
  await addMoment(story, { title: 'Our wedding' });
  await story.database.close();
  // Background work logs that it cannot write.
  jest.spyOn(console, 'error').mockImplementation();

  const { openSqlDriver } = createFullDisk(story.openSqlDriver);
  await renderApp({ ...story, openSqlDriver });

  expect(await screen.findByText('Our wedding')).toBeOnTheScreen();
});
