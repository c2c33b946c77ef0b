import { test as baseTest, expect, type Page } from '@playwright/test';

/** Libraries give these warnings on the web alone, about code that is right on a phone. */
const LIBRARY_WARNINGS = [
  // react-native-web, about a prop that React Navigation and the bottom sheet pass.
  /^props\.pointerEvents is deprecated/,
  // react-native-web, about FlashList's sticky headers. On a phone they need that driver.
  /^Animated: `useNativeDriver` is not supported/,
  // @gorhom/bottom-sheet, whose findNodeHandle.web.ts takes a text field for a scroll view.
  /^could not find scrollable ref!$/,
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
