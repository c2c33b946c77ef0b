import { addMoment, createTestStory } from '../../support/factories';
import {
  makeAndReadBook,
  makeBookFile,
  runReviewStorybook,
} from '../../support/storybook';

it.each([
  ['accented Latin', 'Łódź, Ærø, Øresund, façade'],
  ['Vietnamese', 'Nguyễn Thị Hồng ở Huế'],
  ['decomposed accents', 'Nguyễn'.normalize('NFD')],
  ['Greek', 'Καλημέρα, γιαγιά'],
  ['Cyrillic', 'Привет, бабушка! Їжак'],
  ['simplified Chinese', '我们全家在北京过春节'],
  ['traditional Chinese', '我們在臺灣過農曆新年'],
  ['Japanese', '祖母と京都へ行きました'],
  ['Korean', '할머니는 부산에서 태어나셨습니다'],
  ['Thai', 'คุณยายเกิดที่เชียงใหม่'],
  ['Hebrew', 'סבתא שרה עלתה לחיפה'],
  ['Arabic', 'فاطمة الزهراء عبد الله'],
  ['Devanagari', 'मेरी दादी का जन्म'],
  ['emoji', '🎂👍🏽🇬🇧👨‍👩‍👧'],
])('prints %s as selectable text', async (_, sample) => {
  const story = await createTestStory();
  await addMoment(story, { title: sample, text: sample });

  const { pages } = await makeAndReadBook(story);

  const removeSpaces = (text: string) => text.replace(/[ \u200D]/g, '');
  expect(removeSpaces(pages[1].text)).toContain(
    removeSpaces(sample.normalize()).repeat(2),
  );
});

it.each([
  ['Café Ελλάδα Россия', []],
  ['A party 🎂', ['NotoEmoji']],
  ['김민준', ['NanumMyeongjo']],
  ['שרה', ['FrankRuhlLibre']],
  ['فاطمة', ['Amiri']],
  ['लक्ष्मी', ['Martel']],
  ['สมศักดิ์', ['NotoSerifThai']],
  ['北京', ['NotoSerifSC']],
  ['京都へ', ['NotoSerifJP']],
])(
  'reads only the fallback fonts that %s needs',
  async (title, expectedFamilies) => {
    const story = await createTestStory();
    await addMoment(story, { title });
    const readAsset = jest.spyOn(story.assetReader, 'readAsset');

    await makeBookFile(story);

    const families = readAsset.mock.calls.flatMap(
      ([name]) =>
        name.match(/(?<=storybook-fonts\/)\w+(?=-Regular\.ttf)/) ?? [],
    );
    expect(families).toEqual(expectedFamilies);
  },
);

describe('a character that no bundled font covers', () => {
  async function createStoryWithGeorgian() {
    const story = await createTestStory();
    await addMoment(story, { title: 'Whitby' });
    const moment = await addMoment(story, {
      title: 'Tbilisi',
      text: 'They said დედა to us.',
    });
    return { story, momentId: moment.id };
  }

  it('is reported with its moment', async () => {
    const { story, momentId } = await createStoryWithGeorgian();

    expect(await runReviewStorybook(story)).toMatchObject({
      omissions: {
        unprintableSources: [
          {
            kind: 'moment',
            id: momentId,
            name: 'Tbilisi',
            clusters: [...'დეა'],
          },
        ],
      },
    });
  });

  it('is left out, not printed as a box', async () => {
    const { story } = await createStoryWithGeorgian();

    const { text } = await makeAndReadBook(story);

    expect(text).toMatch(/They said +to us\./);
  });
});

it('does not report tabs, carriage returns or invisible characters', async () => {
  const story = await createTestStory();
  await addMoment(story, { text: 'One\ttwo\r\nthree\u200B\u00ADfour\u0007' });

  const { text } = await makeAndReadBook(story);

  expect(text).toContain('One two threefour');
});
