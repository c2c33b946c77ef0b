import { screen, waitFor } from '@testing-library/react-native';
import { FREE_LIMITS } from '@/domain/limits';
import { addSelf } from '@/lib/family/save-person';
import { createPersonInput } from '@/domain/family/person-input';
import {
  addMoment,
  addMoments,
  createTestStory,
  readMoments,
} from '../support/factories';
import { addTestSelf, buildDate } from '../support/family-factories';
import { readNarrations } from '../support/narrations';
import {
  doublePressButton,
  press,
  pressButton,
  renderApp,
  typeText,
} from '../support/render-app';

const MAX_TAP_COUNT = 5;
const FIRST_QUESTION = 'Where were you born?';
const RECORDING_TAPS = ['Start recording', 'Finish'];

async function createStoryWithBirthYear() {
  const story = await createTestStory();
  await addTestSelf(story, { birth: buildDate('1956') });
  return story;
}

async function pressButtons(names: (string | RegExp)[]) {
  for (const name of names) await pressButton(name);
}

it.each([
  [
    'the question card',
    createStoryWithBirthYear,
    [/^Answer: /, ...RECORDING_TAPS, 'Save'],
  ],
  [
    'the menu',
    createStoryWithBirthYear,
    ['More', /^Questions/, ...RECORDING_TAPS, 'Save'],
  ],
  [
    'the menu, without a birth year',
    createTestStory,
    ['More', /^Questions/, ...RECORDING_TAPS, '1960s'],
  ],
])(
  'saves a spoken answer within five taps and no typing, from %s',
  async (_, createStory, taps) => {
    const story = await createStory();
    const existingMoment = await addMoment(story);
    await renderApp(story);

    await pressButtons(taps);
    await screen.findByText('Saved to your story');

    const moment = (await readMoments(story)).find(
      ({ id }) => id !== existingMoment.id,
    );
    const [narration] = await readNarrations(story, moment.id);
    expect(narration.recording.durationMs).toBeGreaterThan(0);
    expect(taps.length).toBeLessThanOrEqual(MAX_TAP_COUNT);
  },
);

it('saves one moment with the question’s title and the corrected year', async () => {
  const story = await createStoryWithBirthYear();
  await renderApp(story);
  await pressButtons([FIRST_QUESTION, ...RECORDING_TAPS, 'A year later']);

  await doublePressButton('Save');
  await screen.findByText('Saved to your story');

  expect(await readMoments(story)).toMatchObject([
    {
      title: 'The day I was born',
      startDate: '1957-01-01',
      isApproximate: true,
    },
  ]);
});

it.each([
  [
    'while recording',
    ['Start recording', 'Pause'],
    ['Go back to it', 'Finish', 'Save'],
  ],
  [
    'before the date is confirmed',
    [...RECORDING_TAPS, 'A year later'],
    ['Carry on writing', 'Save'],
  ],
])(
  'recovers an answer after a restart %s',
  async (_, tapsBefore, tapsAfter) => {
    const story = await createStoryWithBirthYear();
    const app = await renderApp(story);
    await pressButtons([FIRST_QUESTION, ...tapsBefore]);
    await screen.findByRole('button', { name: /^(Carry on|Save)$/ });
    app.unmount();
    await renderApp(story);

    await pressButtons(tapsAfter);
    await screen.findByRole('button', { name: 'Back' });

    const [moment] = await readMoments(story);
    expect(moment.title).toBe('The day I was born');
    expect(await readNarrations(story, moment.id)).toHaveLength(1);
  },
);

it('leaves no draft of a recording that is deleted at once', async () => {
  const story = await createStoryWithBirthYear();
  story.voiceRecorder.segmentDurationMs = 0;
  await renderApp(story);
  await pressButtons([FIRST_QUESTION, 'Start recording']);
  await screen.findByRole('button', { name: 'Pause' });

  await pressButtons(['Close', 'Delete recording']);
  await screen.findByText('Add your first moment');

  await waitFor(() =>
    expect(screen.queryByText(/You were in the middle/)).toBeNull(),
  );
});

it('asks the next question after Skip', async () => {
  await renderApp(await createTestStory());

  await pressButtons([FIRST_QUESTION, 'Skip']);

  expect(
    await screen.findByRole('heading', { name: 'The first home you remember' }),
  ).toBeOnTheScreen();
});

it('explains the free limit in place of the record button', async () => {
  const story = await createTestStory();
  await addMoments(story, FREE_LIMITS.moments);
  await renderApp(story);

  await pressButtons(['More', /^Questions/]);
  await screen.findByText('Your story is full');

  expect(screen.queryByRole('button', { name: 'Start recording' })).toBeNull();
});

it('uses the name in someone else’s story', async () => {
  const story = await createTestStory();
  const input = createPersonInput({
    id: crypto.randomUUID(),
    storyId: story.storyId,
    name: 'Edith Hale',
  });
  await addSelf(story, input, false);
  await renderApp(story);

  await pressButton(FIRST_QUESTION);

  expect(await screen.findByText('A question for Edith')).toBeOnTheScreen();
});

it('asks a question that the user added', async () => {
  await renderApp(await createTestStory());
  await pressButtons([FIRST_QUESTION, 'All questions']);
  await press('radio', 'Your own');

  await typeText('A question of your own', 'Why did we leave York?');
  await pressButtons(['Add question', 'Why did we leave York?']);

  expect(
    await screen.findByRole('heading', { name: 'Why did we leave York?' }),
  ).toBeOnTheScreen();
});
