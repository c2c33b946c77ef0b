import { readFile } from 'node:fs/promises';
import { expect } from '@playwright/test';
import { openApp, pressButton, test, chooseFiles } from './support/app';
import { chooseBackup } from './support/backup';
import { pauseOnSlide, buildMusicFile, openShareCard } from './support/present';
async function walk(page, name, count) {
  const s = await page.context().newCDPSession(page);
  await page.getByText(/moments · /).waitFor();
  await page.screenshot({ path: `/tmp/pshots/setup-${name}.png` });
  await pauseOnSlide(page, 0);
  for (const [o, w, h, insets] of [['p', 390, 844, {top:47,bottom:34,left:0,right:0}], ['l', 844, 390, {top:0,bottom:21,left:47,right:47}]]) {
    await s.send('Emulation.setSafeAreaInsetsOverride', { insets });
    await page.waitForTimeout(300);
    await page.setViewportSize({ width: w, height: h });
    for (let i = 0; i < count; i++) {
      await page.waitForTimeout(900);
      await page.screenshot({ path: `/tmp/pshots/${name}-${o}-${String(o=='p'?i:count-i).padStart(2,'0')}.png` });
      await pressButton(page, o == 'p' ? 'Next' : 'Previous');
    }
  }
}
test('zz sparse', async ({ page }) => {
  await openApp(page, 'fresh-install');
  await pressButton(page, 'Get started');
  await chooseBackup(page, await readFile('/work/shared/samples/backups/sparse-story.zip'));
  await pressButton(page, 'Restore story');
  await pressButton(page, 'Present');
  await walk(page, 'sparse', 20);
});
test('zz demo', async ({ page }) => {
  await openApp(page);
  await pressButton(page, 'Present');
  await pressButton(page, /^Options,/);
  await page.getByRole('switch', { name: 'Opening words' }).click();
  await page.getByRole('dialog').getByRole('button', { name: 'Close' }).click();
  await walk(page, 'demo', 12);
});
