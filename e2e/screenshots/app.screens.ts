import { noop } from 'es-toolkit';
import { captureScreen } from '../support/capture-screen';
import { openLifeMap } from '../support/map';

captureScreen('database-error', { scenario: 'database-error' });

captureScreen('screen-loading', { isMain: true }, async page => {
  // The request for the lazy screen's code gets no response, so its fallback stays.
  await page.route(/LifeMapScreen/, noop);
  await openLifeMap(page);
  await page.getByRole('progressbar', { name: 'Loading' }).first().waitFor();
});
