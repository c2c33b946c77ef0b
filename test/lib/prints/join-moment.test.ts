import { LimitReachedError } from '@/domain/limits';
import { joinMoment, separatePrint } from '@/lib/prints/join-moment';
import { readMoments } from '../../support/factories';
import {
  openPrintState,
  savePrint,
  startSession,
} from '../../support/scan-session';

describe('joinMoment', () => {
  it('adds a print once, however often it is called', async () => {
    const story = await startSession({ isPremium: true });
    const { id } = await savePrint(story, 0);
    const { photos } = (await openPrintState(story, 1)).form;

    await joinMoment(story, id, photos);
    await joinMoment(story, id, photos);

    expect(await readMoments(story)).toMatchObject([{ photos: [{}, {}] }]);
  });

  it('is refused in a free story', async () => {
    const story = await startSession();
    const { id } = await savePrint(story, 0);
    const { photos } = (await openPrintState(story, 1)).form;

    await expect(joinMoment(story, id, photos)).rejects.toThrow(
      LimitReachedError,
    );
  });
});

describe('separatePrint', () => {
  async function joinPrints(fields) {
    const story = await startSession({ isPremium: true });
    const { id } = await savePrint(story, 0, fields);
    const [photo] = (await openPrintState(story, 1)).form.photos;
    await joinMoment(story, id, [photo]);
    const key = { storyId: story.storyId, printIndex: 1 };
    return { story, separate: () => separatePrint(story, key, photo) };
  }

  it('gives a joined print one moment of its own, however often it is called', async () => {
    const { story, separate } = await joinPrints();

    await separate();
    await separate();

    const moments = await readMoments(story);
    expect(
      moments.map(({ title, photos }) => [title, photos.length]).sort(),
    ).toEqual([
      ['A photograph from 1962', 1],
      ['Filey', 1],
    ]);
  });

  it('keeps a print of a Private moment Private', async () => {
    const { story, separate } = await joinPrints({ isPrivate: true });

    await separate();

    expect((await openPrintState(story, 1)).form.isPrivate).toBe(true);
  });
});
