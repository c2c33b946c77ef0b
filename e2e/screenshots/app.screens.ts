import { noop } from 'es-toolkit';
import { captureScreen } from '../support/capture-screen';

captureScreen('database-error', { scenario: 'database-error' });

captureScreen('screen-loading', { isMain: true }, async page => {
  const card = page.getByTestId('moment-card').first();
  await card.waitFor();
  // The moment's query gets no response, so its skeleton stays.
  await page.route('**/device/call', noop);
  await card.click();
  await page.getByRole('button', { name: 'Back' }).waitFor();
});
