import { act, fireEvent, render, screen } from '@testing-library/react-native';
import { useConfirmationStore } from '@/stores/confirmation-store';
import { useOpenedUrlStore } from '@/stores/opened-url-store';
import { usePremiumStore } from '@/stores/premium-store';
import type { Services } from '@/services/services';
import { App } from '../../App';

/** Launches the whole app. It opens its own connection, so arrange data first. */
export async function renderApp(services: Services) {
  for (const store of [
    useConfirmationStore,
    useOpenedUrlStore,
    usePremiumStore,
  ]) {
    store.setState(store.getInitialState());
  }
  const app = render(<App services={services} />);
  await screen.findAllByRole('heading');
  return app;
}

export async function press(role: string, name: string | RegExp) {
  const element = await screen.findByRole(role, { name, disabled: false });
  await act(async () => fireEvent.press(element));
}

export function pressButton(name: string | RegExp) {
  return press('button', name);
}

/** Both presses arrive before the next render, as on a slow phone. */
export async function doublePressButton(name: string | RegExp) {
  const element = await screen.findByRole('button', { name, disabled: false });
  await act(async () => {
    fireEvent.press(element);
    fireEvent.press(element);
  });
}

export function openTab(name: string) {
  return press('tab', name);
}

export async function typeText(label: string, text: string) {
  fireEvent.changeText(await screen.findByLabelText(label), text);
}
