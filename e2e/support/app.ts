import { test as baseTest, expect, type Page } from '@playwright/test';

/** Warnings of development builds that come from libraries, and not from the app. */
const LIBRARY_WARNINGS = [
  // react-native-web, about props that are right on a phone.
  /props\.pointerEvents is deprecated/,
  /`useNativeDriver` is not supported/,
  // @gorhom/bottom-sheet, when the safe area changes under an open sheet.
  /Reading from `value` during component render/,
  // @gorhom/bottom-sheet, whose web build treats a text field as a scroll view.
  /could not find scrollable ref/,
];

/** Playwright's `test`, failing on any error or warning in the console. */
export const test = baseTest.extend<{ consoleProblems: string[] }>({
  consoleProblems: [
    async ({ page }, use) => {
      const problems: string[] = [];
      page.on('pageerror', error =>
        problems.push(error.stack ?? error.message),
      );
      page.on('console', message => {
        const isProblem = ['error', 'warning'].includes(message.type());
        if (
          isProblem &&
          !LIBRARY_WARNINGS.some(pattern => pattern.test(message.text()))
        ) {
          problems.push(message.text());
        }
      });
      await use(problems);
      expect(problems).toEqual([]);
    },
    { auto: true },
  ],
});

export async function openApp(page: Page, scenario = 'demo') {
  await page.goto(`/?frame=off&scenario=${scenario}`);
  await page
    .locator('#launch-screen')
    .waitFor({ state: 'detached', timeout: 150_000 });
}

export function pressButton(page: Page, name: string | RegExp) {
  return page.getByRole('button', { name, exact: true }).click();
}

export function openTab(page: Page, name: string) {
  return page.getByRole('tab', { name }).click();
}

/** Presses the button that opens a file dialog, and answers the dialog with `files`. */
export async function chooseFiles(
  page: Page,
  buttonName: string | RegExp,
  files: { name: string; mimeType: string; buffer: Buffer }[] | string[],
) {
  const chooser = page.waitForEvent('filechooser');
  await pressButton(page, buttonName);
  await (await chooser).setFiles(files);
}
