import {
  fireEvent,
  screen,
  waitFor,
  within,
} from '@testing-library/react-native';
import { pressButton } from './render-app';

export function getCurrentSlide() {
  return within(screen.getByTestId('current-slide'));
}

export function waitForSlide(text: string) {
  return waitFor(() => getCurrentSlide().getByText(text));
}

/** Shows the controls first, as they hide while the slideshow plays. */
async function pressControl(name: string) {
  fireEvent.press(await screen.findByTestId('slideshow-surface'));
  await pressButton(name);
}

/** Presses `buttonName`, and pauses on the cover card. */
export async function startPaused(buttonName = 'Start') {
  await pressButton(buttonName);
  await pressControl('Pause');
}

/** Steps to the next slide, and waits until it shows `text`. */
export async function advanceTo(text: string) {
  await pressControl('Next');
  await waitForSlide(text);
}
