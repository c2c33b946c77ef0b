import { PLATFORMS, type Platform } from '../../dev/phone/phone-context';
import { connectFakePhone } from '../support/fake-phone';

function loadAdapter(platform: Platform) {
  const phone = connectFakePhone(platform);
  return { phone, ...jest.requireActual('@/native/message-sharer') };
}

describe.each(PLATFORMS)('shareMessage on %s', platform => {
  it('sends the text', async () => {
    const { phone, messageSharer } = loadAdapter(platform);

    await messageSharer.shareMessage('Do you remember Whitby?');

    expect(phone.shareSheet.sharedMessages).toEqual([
      'Do you remember Whitby?',
    ]);
  });

  it('resolves when the user closes the sheet', async () => {
    const { phone, messageSharer } = loadAdapter(platform);
    phone.shareSheet.isCancelled = true;

    await expect(messageSharer.shareMessage('Hello')).resolves.toBeUndefined();
  });
});
