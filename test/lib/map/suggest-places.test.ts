import { MAX_PLACE_LABEL_LENGTH } from '@/domain/place';
import { suggestPlaces, SUGGESTION_TIMEOUT_MS } from '@/lib/map/suggest-places';
import type { PlaceSearch } from '@/services/place-search';

const WHITBY = { label: 'Whitby', lat: 54.486, lng: -0.615 };

function suggestFrom(geocoder: PlaceSearch['suggestPlaces']) {
  return suggestPlaces(
    { placeSearch: { providerName: 'Apple', suggestPlaces: geocoder } },
    'Whit',
  );
}

afterEach(() => jest.useRealTimers());

describe('suggestPlaces', () => {
  it('lists a repeated label once', async () => {
    expect(await suggestFrom(async () => [WHITBY, WHITBY])).toEqual([
      { ...WHITBY, source: 'search' },
    ]);
  });

  it('shortens a label to what a moment can store', async () => {
    const [place] = await suggestFrom(async () => [
      { ...WHITBY, label: 'a'.repeat(500) },
    ]);

    expect(place.label).toHaveLength(MAX_PLACE_LABEL_LENGTH);
  });

  it('returns null when the geocoder refuses', async () => {
    expect(
      await suggestFrom(() => Promise.reject(new Error('throttled'))),
    ).toBeNull();
  });

  it('returns null when the geocoder does not answer before the timeout', async () => {
    jest.useFakeTimers();

    const places = suggestFrom(() => new Promise(() => {}));
    await jest.advanceTimersByTimeAsync(SUGGESTION_TIMEOUT_MS);

    expect(await places).toBeNull();
  });
});
