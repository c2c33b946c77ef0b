import { connectFakePhone } from '../support/fake-phone';

function loadAdapter() {
  return {
    phone: connectFakePhone('ios'),
    ...jest.requireActual('@/native/authenticator'),
  };
}

it.each([
  { userName: 'Margaret Ellis', expectedName: 'Margaret Ellis' },
  { userName: '', expectedName: null },
])('signs in with name $expectedName', async ({ userName, expectedName }) => {
  const { phone, authenticator } = loadAdapter();
  phone.signIn.userName = userName;

  expect(await authenticator.signIn()).toEqual({ name: expectedName });
});

it('returns null when the user cancels', async () => {
  const { phone, authenticator } = loadAdapter();
  phone.signIn.outcome = 'cancelled';

  expect(await authenticator.signIn()).toBeNull();
});

it('rejects when the provider fails', async () => {
  const { phone, authenticator } = loadAdapter();
  phone.signIn.outcome = 'failed';

  await expect(authenticator.signIn()).rejects.toThrow('the provider failed');
});
