import { act, fireEvent, screen } from '@testing-library/react-native';
import type { Place } from '@/domain/place';
import { buildJpeg, type TestStory } from './factories';
import { pressButton } from './render-app';

export const WHITBY: Place = {
  label: 'Whitby, North Yorkshire',
  lat: 54.486,
  lng: -0.615,
  source: 'search',
};

const LISBON_CASTLE = { lat: 38.7139, lng: -9.1335 };

/** In the editor, picks a photo that was taken at 38.7139° N 9.1335° W. */
export async function addLisbonPhoto(story: TestStory) {
  story.photoPicker.nextFiles = [
    await act(() =>
      buildJpeg({ location: LISBON_CASTLE, takenAt: '2004:05:12 14:30:00' }),
    ),
  ];
  await pressButton('Add photo 1');
  await screen.findByRole('button', { name: 'Photo 1' });
}

/** The test renderer has no layout pass, and a map draws nothing until it has a size. */
export async function layOutMap() {
  fireEvent(await screen.findByTestId('map'), 'layout', {
    nativeEvent: { layout: { width: 390, height: 700 } },
  });
}
