import { act } from '@testing-library/react-native';
import { showNotice } from '@/stores/notices';
import { createTestServices } from '../support/create-test-services';
import { doublePressButton, renderApp } from '../support/render-app';

it('runs the action of a notice once on a double tap', async () => {
  const onPress = jest.fn();
  await renderApp(await createTestServices());
  act(() => showNotice('Moment deleted', { label: 'Undo', onPress }));

  await doublePressButton('Undo');

  expect(onPress).toHaveBeenCalledTimes(1);
});
