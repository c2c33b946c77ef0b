import { screen } from '@testing-library/react-native';
import { useColorScheme } from 'react-native';
import { createTestServices } from '../support/create-test-services';
import { pressButton, renderApp } from '../support/render-app';

it.each([
  ['light', '#000000'],
  ['dark', '#FFFFFF'],
] as const)(
  'in the %s scheme, Sign in with Apple has the background color %s',
  async (scheme, expectedColor) => {
    jest.mocked(useColorScheme).mockReturnValue(scheme);
    await renderApp(await createTestServices());

    await pressButton('Get started');
    await pressButton('Skip');

    expect(
      await screen.findByRole('button', { name: 'Sign in with Apple' }),
    ).toHaveStyle({ backgroundColor: expectedColor });
  },
);
