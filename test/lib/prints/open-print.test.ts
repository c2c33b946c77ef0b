import { readDraftForms, saveDraft } from '@/lib/moments/drafts';
import { deleteMoment } from '@/lib/moments/edit-moment';
import { openPrint } from '@/lib/prints/open-print';
import { setPrintIndex } from '@/lib/prints/set-print-index';
import {
  openPrintState,
  savePrint,
  startSession,
  turnPrint,
} from '../../support/scan-session';

describe('a print', () => {
  it('has neither the date nor the place of the camera', async () => {
    const { form } = await openPrintState(await startSession(), 0);

    expect(form).toMatchObject({
      startDate: { year: '' },
      place: null,
      photos: [{ takenAt: null, exifLat: null, exifLng: null }],
    });
  });

  it('starts with the date of the previous print', async () => {
    const story = await startSession();
    const dates = { precision: 'month', isSeasonal: true, isApproximate: true };
    await savePrint(story, 0, dates);

    expect((await openPrintState(story, 1)).form).toMatchObject({
      ...dates,
      startDate: { month: 7, year: '1962' },
    });
  });

  it('reopens with what was typed', async () => {
    const story = await startSession();
    const { savedForm, form } = await openPrintState(story, 0);
    await saveDraft(story, { savedForm, form: { ...form, title: 'Filey' } });

    expect((await openPrintState(story, 0)).form).toEqual({
      ...form,
      title: 'Filey',
    });
  });

  it('is not offered as a draft of its own', async () => {
    const story = await startSession();
    await openPrintState(story, 0);

    expect(
      await story.database.read(connection =>
        readDraftForms(connection, story.storyId),
      ),
    ).toEqual([]);
  });

  it('is cut again when it is turned before it is saved', async () => {
    const { width, height, adjusted } = await turnPrint(
      await startSession(),
      0,
    );

    expect([height > width, adjusted]).toEqual([true, null]);
  });

  it('keeps its photo when it is turned after it is saved', async () => {
    const story = await startSession();
    const { photos } = await savePrint(story, 0);

    expect(await turnPrint(story, 0)).toMatchObject({
      id: photos[0].id,
      adjusted: { adjustment: { quarterTurns: 1 } },
    });
  });
});

describe('a print whose picture is deleted', () => {
  function leaveFirstPrint(story) {
    return setPrintIndex(story, { storyId: story.storyId, printIndex: 1 });
  }

  it('can still be turned', async () => {
    const story = await startSession();
    await openPrintState(story, 0);
    await leaveFirstPrint(story);

    expect(await turnPrint(story, 0)).toMatchObject({
      adjusted: { adjustment: { quarterTurns: 1 } },
    });
  });

  it('opens as null once its moment is deleted too', async () => {
    const story = await startSession();
    const { id } = await savePrint(story, 0);
    await leaveFirstPrint(story);

    await deleteMoment(story, id);

    expect(
      await openPrint(story, { storyId: story.storyId, printIndex: 0 }),
    ).toBeNull();
  });
});
