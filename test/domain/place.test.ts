import { getCoordinates } from '@/domain/place';
import { createTypedPlace } from '@/domain/typed-place';
import { PINNED_PLACE } from '../support/editing';

it.each([
  ['Whitby Abbey, North Yorkshire', true],
  ['whitby', true],
  ['Scarborough, North Yorkshire', false],
  ['York', false],
])('createTypedPlace of "%s" keeps the pin: %s', (label, expected) => {
  const place = createTypedPlace(label, PINNED_PLACE);

  expect(getCoordinates(place) !== null).toBe(expected);
});
