import { screen, waitFor, within } from '@testing-library/react-native';
import { pressButton } from './render-app';

export function getCurrentSlide() {
  return within(screen.getByTestId('current-slide'));
}

export function waitForSlide(text: string) {
  return waitFor(() => getCurrentSlide().getByText(text));
}

/** Presses `buttonName`, and pauses on the cover card. */
export async function startPaused(buttonName = 'Start') {
  await pressButton(buttonName);
  await pressButton('Pause');
}

/** Steps to the next slide, and waits until it shows `text`. */
export async function advanceTo(text: string) {
  await pressButton('Next');
  await waitForSlide(text);
}
