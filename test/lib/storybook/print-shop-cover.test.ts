import { PDFDocument } from 'pdf-lib';
import { addMoment, createTestStory } from '../../support/factories';
import { readPdf } from '../../support/read-pdf';
import { listWorkDirectories, makeCoverFile } from '../../support/storybook';

const HARDBACK_SIZE = { width: 14.25, height: 10.75, spineWidth: 0.5 };

async function readCover(
  overrides: Parameters<typeof makeCoverFile>[1],
  text = '',
) {
  const story = await createTestStory();
  await addMoment(story, { title: 'Whitby', text });
  const { pages } = await readPdf(
    (await makeCoverFile(story, overrides)).bytes,
  );
  return pages[0];
}

it('has the dedication on the back', async () => {
  const { texts, width } = await readCover({ dedication: 'For Tom' });

  expect(texts.find(({ text }) => text === 'For Tom')?.x).toBeLessThan(
    width / 2,
  );
});

it.each([
  'Dad went first, with a rope round his middle.',
  'We always had our tea with Mrs. Pybus on a Sunday.',
])('without a dedication quotes the opening sentence "%s"', async sentence => {
  const { text } = await readCover({}, `${sentence} Then it rained.`);

  expect(text).toContain(`“${sentence}”`);
});

it('leaves no word alone on the last line of the back', async () => {
  const sentence = 'It was the coldest winter anyone could remember.';

  const { texts } = await readCover({}, sentence);

  expect(texts.map(({ text }) => text)).toContain('anyone could remember.”');
});

it.each([
  [80, 0.5, 1],
  [82, 0.2, 1],
  [82, 0.25, 2],
])(
  'with %i pages and a spine of %d inches prints the title %i times',
  async (pageCount, spineWidth, expectedCount) => {
    const { text } = await readCover({
      storyName: 'Margaret',
      pageCounts: [pageCount],
      size: { width: 12.25 + spineWidth, height: 9.25, spineWidth },
    });

    expect(text.match(/Margaret/g)).toHaveLength(expectedCount);
  },
);

it('does not quote a Private moment', async () => {
  const story = await createTestStory();
  await addMoment(story, {
    text: 'I never told anyone about the letter.',
    isPrivate: true,
  });

  const { text } = await readPdf((await makeCoverFile(story)).bytes);

  expect(text).not.toContain('letter');
});

it('names the volume on the spine', async () => {
  const { text } = await readCover({ pageCounts: [300, 280], volumeIndex: 1 });

  expect(text).toContain('Margaret’s story · Volume 2 of 2');
});

it('keeps the longest texts clear of a hardback’s wrap, hinges and barcode', async () => {
  const { texts, width } = await readCover({
    storyName: 'The long and winding story of Margaret Hale and all her kin',
    subtitle: 'For her seventieth birthday, with love from everyone at home',
    dedication: 'WITH MUCH WARM LOVE TO MUM, WHO WAS ALWAYS WITH ME\n'.repeat(
      6,
    ),
    pageCounts: [60],
    size: HARDBACK_SIZE,
  });

  const unsafeTexts = texts.filter(({ x, y, width: textWidth, fontSize }) => {
    const distances = [x, x + textWidth].map(
      edge => Math.abs(edge - width / 2) / 72,
    );
    const isBack = x < width / 2;
    return (
      Math.min(...distances) < 0.25 + 0.4 + 0.5 ||
      Math.max(...distances) > 0.25 + 5.5 ||
      y / 72 < 0.875 + (isBack ? 1.8 : 0.5) ||
      (y + fontSize) / 72 > 0.875 + 8.5
    );
  });
  expect(unsafeTexts).toEqual([]);
});

it('keeps a hardback’s wrap inside the TrimBox', async () => {
  const { bytes } = await makeCoverFile(await createTestStory(), {
    size: HARDBACK_SIZE,
  });

  const page = (await PDFDocument.load(bytes)).getPage(0);
  expect(page.getTrimBox()).toEqual({
    x: 9,
    y: 9,
    width: 14 * 72,
    height: 10.5 * 72,
  });
});

it('leaves no file when the disk is full', async () => {
  const story = await createTestStory();
  jest
    .spyOn(story.fileSystem, 'appendBytes')
    .mockRejectedValue(new Error('ENOSPC'));

  await expect(makeCoverFile(story)).rejects.toThrow('ENOSPC');

  expect(await listWorkDirectories(story)).toEqual([]);
});
