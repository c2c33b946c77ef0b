import { describeImplausibleDates } from '@/domain/date-plausibility';
import type { CalendarDate } from '@/domain/dates';
import { getMomentChanges, type MomentEdit } from '@/domain/moment-changes';
import { validMomentFormSchema, type MomentForm } from '@/domain/moment-form';
import { getPlaceLabel } from '@/domain/place';
import { getRepinnedPlace } from '@/domain/typed-place';
import { confirmDate } from '@/stores/confirm-date';
import { confirmAction } from '@/stores/confirmation-store';

/** Asks about the doubtful parts of a valid `edit`. Returns what to save, or null to go on editing. */
export async function confirmEdit(
  edit: MomentEdit,
  today: CalendarDate,
): Promise<MomentEdit | null> {
  if (getMomentChanges(edit).dates) {
    const input = validMomentFormSchema.parse(edit.form);
    const reason = describeImplausibleDates(input, today);
    if (!(await confirmDate(reason))) return null;
  }
  return { ...edit, form: await confirmPin(edit.form) };
}

/** Dismissing the question keeps the pin. */
async function confirmPin(form: MomentForm): Promise<MomentForm> {
  const repinnedPlace = getRepinnedPlace(form);
  if (!repinnedPlace) return form;
  const isElsewhere = await confirmAction({
    title: 'Is this somewhere else?',
    message: `The pin on the map marks “${getPlaceLabel(form.pinnedPlace) ?? ''}”, and the place is now “${repinnedPlace.label.trim()}”.`,
    confirmLabel: 'Yes, remove the pin',
    cancelLabel: 'No, keep the pin',
    isDestructive: true,
  });
  return isElsewhere ? form : { ...form, place: repinnedPlace };
}
