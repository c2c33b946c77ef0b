import { act, fireEvent, screen } from '@testing-library/react-native';
import { createRecoveryPhrase } from '@/domain/recovery-phrase';
import { connectServer } from '@/lib/cloud/cloud-config';
import { syncOnce } from '../../dev/cloud/sync-once';
import { createServerAccount, setUpServer } from '../support/cloud';
import { createTestServices } from '../support/create-test-services';
import {
  addMoment,
  createTestStory,
  type TestStory,
} from '../support/factories';
import {
  openTab,
  press,
  pressButton,
  renderApp,
  typeText,
} from '../support/render-app';

const getServer = setUpServer();

async function openCloudSettings() {
  await openTab('Settings');
  await pressButton(/^Your cloud,/);
}

function findHeading(name: string) {
  return screen.findByRole('heading', { name });
}

describe('setting up a server', () => {
  async function submitSetupCode(setupCode: string) {
    const phone = await createTestStory();
    await renderApp(phone);
    await openCloudSettings();
    await press('radio', 'A family server');
    await pressButton(/^Set it up with a setup code/);
    await typeText('Server address', getServer().url);
    await typeText('Setup code', setupCode);
    await pressButton('Continue');
    return phone;
  }

  async function answerWordCheck(getAnswer: (word: string) => string) {
    const items = await screen.findAllByLabelText(/^Word \d+: /);
    const labels = items.map(item => item.props['aria-label'].split(': '));
    await pressButton('I’ve written them down');
    await findHeading('A quick check');
    for (const [label, word] of labels) {
      const field = screen.queryByLabelText(label);
      if (field) fireEvent.changeText(field, getAnswer(word));
    }
    await pressButton('Connect');
  }

  it('syncs once the words have been checked', async () => {
    await submitSetupCode(getServer().setupCode);

    await answerWordCheck(word => ` ${word.toUpperCase()} `);

    expect(await findHeading('Up to date')).toBeOnTheScreen();
  });

  it('does not connect when the words are wrong', async () => {
    const phone = await submitSetupCode(getServer().setupCode);

    await answerWordCheck(() => 'forgot');

    expect(await screen.findAllByText(/Have another look/)).toHaveLength(3);
    expect(phone.secureStorage.secrets.size).toBe(0);
  });

  it('shows the address beside the words to write down', async () => {
    await submitSetupCode(getServer().setupCode);

    await findHeading('Write these down');

    expect(screen.getByText(getServer().url)).toBeOnTheScreen();
  });

  it('says that a wrong setup code is wrong', async () => {
    await submitSetupCode('not-the-code');

    expect(await screen.findByText(/setup code isn’t right/)).toBeOnTheScreen();
  });
});

describe('joining from a new phone', () => {
  async function joinServer(phrase: string) {
    const phone = await createTestServices();
    await renderApp(phone);
    await pressButton('Join a family server');
    await typeText('Server address', getServer().url.replace('http://', ''));
    await typeText('Your 12 words', phrase);
    await pressButton('Join');
    return phone;
  }

  it('opens the story', async () => {
    const { phrase, store } = await createServerAccount(getServer());
    const oldPhone = await createTestStory();
    await addMoment(oldPhone, { title: 'Our wedding' });
    await syncOnce(oldPhone, store);

    await joinServer(phrase);

    expect(await screen.findByText('Our wedding')).toBeOnTheScreen();
  });

  it('refuses a phrase that the server does not know', async () => {
    const phone = await joinServer(createRecoveryPhrase());

    expect(await screen.findByText(/doesn’t know these 12/)).toBeOnTheScreen();
    expect(phone.secureStorage.secrets.size).toBe(0);
  });
});

async function joinFromSettings(phone: TestStory, phrase: string) {
  await renderApp(phone);
  await openCloudSettings();
  await press('radio', 'A family server');
  await pressButton(/^Join with my 12 words/);
  await typeText('Server address', getServer().url);
  await typeText('Your 12 words', phrase);
  await pressButton('Join');
}

it('offers to open the story that arrives on a phone with its own', async () => {
  const { phrase, store } = await createServerAccount(getServer());
  const oldPhone = await createTestStory();
  await addMoment(oldPhone, { title: 'Our wedding' });
  await syncOnce(oldPhone, store);
  await joinFromSettings(await createTestStory(), phrase);
  await pressButton('Share and join');

  await pressButton('Open it');

  expect(await screen.findByText('Our wedding')).toBeOnTheScreen();
});

it('does not join when the user declines to share the phone’s stories', async () => {
  const { phrase } = await createServerAccount(getServer());
  const phone = await createTestStory();
  await joinFromSettings(phone, phrase);
  await screen.findByText(/Private moments too/);

  fireEvent.press(screen.getAllByRole('button', { name: 'Cancel' }).at(-1));

  await screen.findByRole('button', { name: 'Join', busy: false });
  expect(phone.secureStorage.secrets.size).toBe(0);
});

describe('with a connected server', () => {
  async function createConnectedPhone() {
    const account = await createServerAccount(getServer());
    const phone = await createTestStory();
    await addMoment(phone, { title: 'Our wedding' });
    await connectServer(phone, account);
    return { account, phone };
  }

  async function openConnectedSettings() {
    const { account, phone } = await createConnectedPhone();
    await renderApp(phone);
    await openCloudSettings();
    await findHeading('Up to date');
    return account;
  }

  it('shows the words again', async () => {
    const { phrase } = await openConnectedSettings();

    await pressButton('Show my 12 words');

    expect(
      await screen.findByLabelText(`Word 12: ${phrase.split(' ')[11]}`),
    ).toBeOnTheScreen();
  });

  it('keeps the story on both sides after disconnecting', async () => {
    const { store } = await openConnectedSettings();

    await pressButton('Disconnect this phone');
    await pressButton('Disconnect');
    await findHeading('On this phone only');
    await pressButton('Back');
    await openTab('Timeline');

    expect(await screen.findByText('Our wedding')).toBeOnTheScreen();
    expect(await act(() => store.listKeys('batches/'))).toHaveLength(1);
  });

  it('asks before a new set-up leaves the other phones', async () => {
    await openConnectedSettings();

    await press('radio', 'A family server');
    await pressButton(/^Set it up with a setup code/);

    expect(await findHeading('Leave your other phones?')).toBeOnTheScreen();
    expect(screen.queryByLabelText('Setup code')).toBeNull();
  });

  it('says that joining with other words forgets the current ones', async () => {
    const { phrase } = await createServerAccount(getServer());
    const { phone } = await createConnectedPhone();

    await joinFromSettings(phone, phrase);

    expect(await screen.findByText(/forget the 12 words/)).toBeOnTheScreen();
  });

  it('deletes the account after asking', async () => {
    const { store } = await openConnectedSettings();

    await pressButton('Delete my data from the server');
    await pressButton('Delete from the server');
    await findHeading('On this phone only');

    await act(() =>
      expect(store.listKeys('')).rejects.toMatchObject({ reason: 'signedOut' }),
    );
  });

  it('asks for the words when the keychain has lost them', async () => {
    const { account, phone } = await createConnectedPhone();
    phone.secureStorage.secrets.clear();
    await renderApp(phone);
    await openCloudSettings();

    await pressButton('Type my 12 words');
    await typeText('Your 12 words', account.phrase);
    await pressButton('Join');
    await pressButton('Share and join');
    await pressButton('Done');

    expect(await findHeading('Up to date')).toBeOnTheScreen();
  });
});
