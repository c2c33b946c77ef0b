import { act, fireEvent, screen, waitFor } from '@testing-library/react-native';
import type { Place } from '@/domain/place';
import {
  addMoment,
  createTestStory,
  readMoments,
  type TestStory,
} from '../support/factories';
import { addLisbonPhoto, WHITBY } from '../support/places';
import { pressButton, renderApp, typeText } from '../support/render-app';

async function openEditor(place: Place | null = null) {
  const story = await createTestStory();
  await addMoment(story, { title: 'Our wedding day', place });
  await renderApp(story);
  await pressButton(/Our wedding day/);
  await pressButton(/^Edit/);
  await screen.findByLabelText('Place');
  return story;
}

async function saveAndReadPlace(story: TestStory, answer?: string) {
  await pressButton('Save');
  if (answer) await pressButton(answer);
  await waitFor(() => expect(screen.queryByLabelText('Place')).toBeNull());
  const [moment] = await readMoments(story);
  return moment.place;
}

it('saves a chosen suggestion with its coordinates', async () => {
  const story = await openEditor();

  await typeText('Place', 'Whit');
  await pressButton(WHITBY.label);

  expect(await saveAndReadPlace(story)).toEqual(WHITBY);
});

it('says who the suggestions come from', async () => {
  await openEditor();

  await typeText('Place', 'Whit');

  expect(
    await screen.findByText('Suggestions come from Apple.'),
  ).toBeOnTheScreen();
});

it('sends only the text at which typing paused', async () => {
  const story = await openEditor();

  for (const text of ['Wh', 'Whi', 'Whit'])
    fireEvent.changeText(screen.getByLabelText('Place'), text);
  await screen.findByRole('button', { name: WHITBY.label });

  expect(story.placeSearch.receivedTexts).toEqual(['Whit']);
});

it('drops a reply that arrives after a newer one', async () => {
  const story = await openEditor();
  let sendLateReply;
  jest
    .spyOn(story.placeSearch, 'suggestPlaces')
    .mockImplementationOnce(
      () => new Promise(resolve => (sendLateReply = resolve)),
    );
  await typeText('Place', 'Whit');
  await waitFor(() => expect(sendLateReply).toBeDefined());
  await typeText('Place', 'Lisb');
  await screen.findByRole('button', { name: 'Lisbon, Portugal' });

  await act(async () => sendLateReply([WHITBY]));

  expect(screen.queryByRole('button', { name: WHITBY.label })).toBeNull();
});

it('keeps the typed text without coordinates when offline', async () => {
  const story = await openEditor();
  story.placeSearch.isOffline = true;

  await typeText('Place', 'Whitby');
  await screen.findByText(/Suggestions aren’t available/);

  expect(await saveAndReadPlace(story)).toEqual({
    label: 'Whitby',
    lat: null,
    lng: null,
    source: 'typed',
  });
});

it('keeps the pin when a word is added to the name', async () => {
  const story = await openEditor(WHITBY);
  const label = `Harbour, ${WHITBY.label}`;

  await typeText('Place', label);

  expect(await saveAndReadPlace(story)).toEqual({ ...WHITBY, label });
});

it.each([
  ['Yes, remove the pin', null],
  ['No, keep the pin', WHITBY.lat],
])('follows "%s" when another name is typed', async (answer, lat) => {
  const story = await openEditor(WHITBY);

  await typeText('Place', 'York');

  expect(await saveAndReadPlace(story, answer)).toMatchObject({
    label: 'York',
    lat,
  });
});

it('keeps the pin under a new wording on request', async () => {
  const story = await openEditor(WHITBY);

  await typeText('Place', 'St Mary’s church');
  await pressButton('Keep the pin where it was');

  expect(await saveAndReadPlace(story)).toEqual({
    ...WHITBY,
    label: 'St Mary’s church',
  });
});

it('removes the place', async () => {
  const story = await openEditor(WHITBY);

  await pressButton('Remove the place');

  expect(await saveAndReadPlace(story)).toBeNull();
});

it('says when the place came from a photo', async () => {
  const story = await openEditor();

  await addLisbonPhoto(story);

  expect(await screen.findByText('From your photo')).toBeOnTheScreen();
});

it('leaves a filled place alone when a photo has a location', async () => {
  const story = await openEditor(WHITBY);

  await addLisbonPhoto(story);

  expect(await saveAndReadPlace(story)).toEqual(WHITBY);
});

it('clears the place that a removed photo filled', async () => {
  const story = await openEditor();
  await addLisbonPhoto(story);
  await screen.findByText('From your photo');

  await pressButton('Photo 1');
  await pressButton('Remove');

  expect(await saveAndReadPlace(story)).toBeNull();
});

it('keeps a saved place when a photo is removed', async () => {
  const place = { ...WHITBY, source: 'photo' } as const;
  const story = await openEditor(place);
  await addLisbonPhoto(story);

  await pressButton('Photo 1');
  await pressButton('Remove');

  expect(await saveAndReadPlace(story)).toEqual(place);
});

it('stops saying "From your photo" once that photo is removed', async () => {
  const story = await openEditor();
  await addLisbonPhoto(story);
  await screen.findByText('From your photo');
  await saveAndReadPlace(story);
  await pressButton(/^Edit/);

  await pressButton('Photo 1');
  await pressButton('Remove');

  expect(screen.queryByText('From your photo')).toBeNull();
});

it('clears the place that a removed photo filled before a restart', async () => {
  const story = await openEditor();
  await addLisbonPhoto(story);
  await screen.findByText('From your photo');
  screen.unmount();
  await renderApp(story);
  await pressButton('Carry on writing');

  await pressButton('Photo 1');
  await pressButton('Remove');

  await waitFor(() =>
    expect(screen.getByLabelText('Place')).toHaveDisplayValue(''),
  );
});
