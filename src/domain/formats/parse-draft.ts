import { differenceBy, omit, partition } from 'es-toolkit';
import { z } from 'zod';
import { isDateInputEmpty } from '../date-input';
import { isFlagSet, UNSET_FLAG } from '../enable-wins-flag';
import { getMomentChanges } from '../moment-changes';
import type { MomentForm } from '../moment-form';
import { isPlaceOfPhoto } from '../photo-autofill';
import * as v1 from './v1/draft';
import { ADDED_FIELDS, NO_NESTED_IMAGES } from './v2/contents';
import * as v2 from './v2/draft';

export type Draft = z.infer<typeof v2.draft>;

const storedDraftSchema = z.union([v2.draft, v1.draft]);

/** Format 1 does not say which fields changed, so its upgrade compares it with the moment. */
interface StoredMoment {
  /** The empty form, for a new moment. */
  storedForm: MomentForm;
  isNewerThanDraft: boolean;
}

/** Reads a draft of any format as the newest. */
export function parseDraft(json: unknown, moment: StoredMoment): Draft {
  const draft = storedDraftSchema.parse(json);
  return 'format' in draft ? draft : upgradeDraftV1(draft, moment);
}

function upgradeDraftV1(
  draft: z.infer<typeof v1.draft>,
  { storedForm, isNewerThanDraft }: StoredMoment,
): Draft {
  const { privateFlag = UNSET_FLAG, photoIds = [] } = draft.editBase ?? {};
  const photos = draft.photos.map(photo => ({
    ...photo,
    ...ADDED_FIELDS.photo,
    ...NO_NESTED_IMAGES,
  }));
  const [basePhotos, addedPhotos] = partition(photos, ({ id }) =>
    photoIds.includes(id),
  );
  const removedElsewhere = differenceBy(
    basePhotos,
    storedForm.photos,
    ({ id }) => id,
  );
  const changes = getMomentChanges({
    savedForm: {
      ...storedForm,
      // An unknown base makes the save keep the newer wording as an earlier version.
      ...(isNewerThanDraft && {
        title: draft.title === storedForm.title ? draft.title : '',
        text: draft.text === storedForm.text ? draft.text : '',
      }),
      privateFlag,
      isPrivate: isFlagSet(privateFlag),
      photos: storedForm.photos.filter(({ id }) => photoIds.includes(id)),
    },
    form: {
      ...storedForm,
      ...draft,
      photos: differenceBy(photos, removedElsewhere, ({ id }) => id),
      isDateFromPhoto:
        !draft.isDateSetByUser && !isDateInputEmpty(draft.startDate),
      isPlaceFromPhoto: isPlaceOfPhoto(draft.place, addedPhotos),
    },
  });
  return {
    format: 2,
    prompt: draft.prompt,
    // A difference from a newer moment may be the later save's, such as a moved pin.
    changes: isNewerThanDraft
      ? omit(changes, ['dates', 'place', 'categoryId', 'people'])
      : changes,
  };
}
