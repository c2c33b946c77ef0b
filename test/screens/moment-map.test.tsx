import { fireEvent, screen, waitFor } from '@testing-library/react-native';
import type { Place } from '@/domain/place';
import {
  addMoment,
  createTestStory,
  readMoments,
  type TestStory,
} from '../support/factories';
import { layOutMap, WHITBY } from '../support/places';
import { press, pressButton, renderApp } from '../support/render-app';

const TYPED_PLACE: Place = {
  label: 'Gran’s cottage',
  lat: null,
  lng: null,
  source: 'typed',
};

async function openDetail(place: Place | null) {
  const story = await createTestStory();
  await addMoment(story, { title: 'Our wedding day', place });
  await renderApp(story);
  await pressButton(/Our wedding day/);
  return story;
}

async function openMap(place: Place | null) {
  const story = await openDetail(place);
  await pressButton(/open the map$|add a pin$/);
  await layOutMap();
  return story;
}

/** One step is about 8 km at the opening zoom. */
function movePinSouth(stepCount: number) {
  for (let index = 0; index < stepCount; index++) {
    fireEvent(screen.getByLabelText('Pin'), 'accessibilityAction', {
      nativeEvent: { actionName: 'moveSouth' },
    });
  }
}

async function readPlace(story: TestStory) {
  const [moment] = await readMoments(story);
  return moment.place;
}

async function saveAndReadPlace(story: TestStory) {
  await pressButton('Save');
  await waitFor(() => expect(screen.queryByTestId('map')).toBeNull());
  return readPlace(story);
}

it('shows no map for a place without coordinates', async () => {
  await openDetail(TYPED_PLACE);

  await screen.findByText('Add a pin');

  expect(
    screen.queryByTestId('still-map', { includeHiddenElements: true }),
  ).toBeNull();
});

it('saves a moved pin under the same name', async () => {
  const story = await openMap(WHITBY);

  movePinSouth(3);

  expect(await saveAndReadPlace(story)).toEqual({
    label: WHITBY.label,
    lat: expect.closeTo(54.26, 1),
    lng: expect.closeTo(WHITBY.lng),
    source: 'pin',
  });
});

it('discards a moved pin when the user leaves without saving', async () => {
  const story = await openMap(WHITBY);
  movePinSouth(3);

  await pressButton('Back');
  await pressButton('Discard changes');
  await screen.findByRole('button', { name: /open the map$/ });

  expect(await readPlace(story)).toEqual(WHITBY);
});

it('saves the offered name when the user accepts it', async () => {
  const story = await openMap({
    label: 'Our first flat',
    lat: 51.586,
    lng: -0.126,
    source: 'pin',
  });
  movePinSouth(1);

  await press('switch', 'Rename to “London, England”');

  expect(await saveAndReadPlace(story)).toMatchObject({
    label: 'London, England',
  });
});

it('gives a typed place a pin and keeps its wording', async () => {
  const story = await openMap(TYPED_PLACE);

  await pressButton('Put the pin in the middle');

  expect(await saveAndReadPlace(story)).toEqual({
    label: TYPED_PLACE.label,
    lat: expect.any(Number),
    lng: expect.any(Number),
    source: 'pin',
  });
});

it('gives a pin to a moment that has no place', async () => {
  const story = await openMap(null);

  await pressButton('Put the pin in the middle');
  await pressButton('Save');

  await waitFor(async () =>
    expect(await readPlace(story)).toMatchObject({
      lat: expect.any(Number),
      source: 'pin',
    }),
  );
});
