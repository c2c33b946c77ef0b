import { clamp, range } from 'es-toolkit';
import { getYear } from '../dates';
import type { MomentEdit } from '../moment-changes';
import { createEmptyMomentForm } from '../moment-form';
import type { Person } from '../person';
import { findLifeStage, type Prompt } from './prompts';

const MAX_ASSUMED_AGE = 100;

export interface Lifespan {
  birthYear: number | null;
  /** The year of death, or the current year. */
  lastYear: number;
}

export interface Answer {
  momentId: string;
  storyId: string;
  prompt: Prompt;
  /** An approximate year. Null while it is unknown. */
  year: number | null;
}

export function getLifespan(
  self: Pick<Person, 'birth' | 'death'> | null,
  currentYear: number,
): Lifespan {
  const lastYear = Math.min(
    self?.death ? getYear(self.death.date) : currentYear,
    currentYear,
  );
  const birthYear = self?.birth ? getYear(self.birth.date) : null;
  const isValid = birthYear !== null && birthYear <= lastYear;
  return { birthYear: isValid ? birthYear : null, lastYear };
}

/** Returns null without a birth year, or for a prompt that has no stage of life. */
export function proposeYear(
  prompt: Prompt,
  { birthYear, lastYear }: Lifespan,
): number | null {
  const stage = findLifeStage(prompt.id);
  if (!stage || birthYear === null) return null;
  const maxAge = Math.min(stage.toAge, lastYear - birthYear);
  const age = prompt.typicalAge ?? Math.round((stage.fromAge + maxAge) / 2);
  return Math.min(birthYear + age, lastYear);
}

/** Lists each decade of `lifespan` with the year nearest to its middle. */
export function listDecadeChoices({
  birthYear,
  lastYear,
}: Lifespan): { decade: number; year: number }[] {
  const firstYear = birthYear ?? lastYear - MAX_ASSUMED_AGE;
  return range(firstYear - (firstYear % 10), lastYear + 1, 10).map(decade => ({
    decade,
    year: clamp(decade + 5, firstYear, lastYear),
  }));
}

export function toAnswerEdit({
  momentId,
  storyId,
  prompt,
  year,
}: Answer): MomentEdit {
  const form = createEmptyMomentForm(momentId, storyId, { prompt, year });
  return { savedForm: createEmptyMomentForm(momentId, storyId), form };
}
