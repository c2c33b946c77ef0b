import { z } from 'zod';
import { MAX_NARRATION_LENGTH, type Narration } from './narration';
import { formatNumber } from './text';

export const MAX_NARRATOR_NAME_LENGTH = 80;

export const narrationFormSchema = z.object({
  /** Empty for the storyteller. */
  narratorName: z
    .string()
    .max(
      MAX_NARRATOR_NAME_LENGTH,
      `Keep the name to ${MAX_NARRATOR_NAME_LENGTH} characters.`,
    ),
  text: z.string().max(MAX_NARRATION_LENGTH, {
    // A function keeps the locale data of formatNumber from loading at import.
    error: () =>
      `Keep this to ${formatNumber(MAX_NARRATION_LENGTH)} characters. The rest can follow under “Write more”.`,
  }),
});
export type NarrationForm = z.infer<typeof narrationFormSchema>;

/** `savedForm` is what the user started from. */
export interface NarrationEdit {
  savedForm: NarrationForm;
  form: NarrationForm;
}

interface NarrationChanges {
  narratorName?: string;
  text?: { base: string; value: string };
}

export function toNarrationForm(narration: Narration | null): NarrationForm {
  return {
    narratorName: narration?.narratorName ?? '',
    text: narration?.text ?? '',
  };
}

export function getNarrationChanges({
  savedForm,
  form,
}: NarrationEdit): NarrationChanges {
  const { narratorName, text } = form;
  return {
    ...(narratorName !== savedForm.narratorName && { narratorName }),
    ...(text !== savedForm.text && {
      text: { base: savedForm.text, value: text },
    }),
  };
}

/** Fields without a change follow `storedForm`, which may be newer than `changes`. */
export function applyNarrationChanges(
  storedForm: NarrationForm,
  { narratorName = storedForm.narratorName, text }: NarrationChanges,
): NarrationEdit {
  return {
    savedForm: { ...storedForm, text: text?.base ?? storedForm.text },
    form: { narratorName, text: text?.value ?? storedForm.text },
  };
}
