import { meanBy, range, sortBy } from 'es-toolkit';
import { getShortName } from '../family/person-text';
import type { Person } from '../person';
import type { DecadeSummary } from '../timeline';
import lifeStages from './life-stages.json';

export interface Prompt {
  /** Stories store it once the prompt is answered, so it must never change. */
  id: string;
  question: string;
  /** The title that the editor starts with. */
  momentTitle: string;
  /** The relative whom the prompt is about. */
  personId?: string;
  /** Overrides the middle of the stage in the proposed date. Negative before the birth. */
  typicalAge?: number;
}

export interface LifeStage {
  title: string;
  fromAge: number;
  toAge: number;
  prompts: Prompt[];
}

export const LIFE_STAGES: LifeStage[] = lifeStages;

export const ALL_PROMPTS = LIFE_STAGES.flatMap(stage => stage.prompts);

export function findLifeStage(promptId: string): LifeStage | undefined {
  return LIFE_STAGES.find(({ prompts }) =>
    prompts.some(({ id }) => id === promptId),
  );
}

export function listReachedStages(age: number): LifeStage[] {
  return LIFE_STAGES.filter(({ fromAge }) => fromAge <= age);
}

interface PromptUsage {
  answeredIds: string[];
  skippedIds: string[];
}

/** Finds the first unanswered prompt after `currentId`, wrapping around. Skipped prompts come last. */
export function findNextPrompt(
  prompts: Prompt[],
  { answeredIds, skippedIds }: PromptUsage,
  currentId?: string,
): Prompt | null {
  const startIndex = prompts.findIndex(({ id }) => id === currentId) + 1;
  const candidates = [
    ...prompts.slice(startIndex),
    ...prompts.slice(0, startIndex),
  ].filter(({ id }) => id !== currentId && !answeredIds.includes(id));
  return (
    candidates.find(({ id }) => !skippedIds.includes(id)) ??
    candidates[0] ??
    null
  );
}

function createRelativePrompt(person: Person): Prompt {
  const name = getShortName(person);
  return {
    id: person.id,
    question: `What do you remember best about ${name}?`,
    momentTitle: `A memory of ${name}`,
    personId: person.id,
  };
}

interface SuggestionContext {
  decades: DecadeSummary[];
  birthYear: number;
  currentYear: number;
  /** The prompts that were answered or passed over. */
  usedIds: string[];
  /** A relative who is in no moment yet. */
  untaggedRelative: Person | null;
}

/** Alternates between a relative who is in no moment and the stage of life with the fewest. */
export function suggestPrompt(context: SuggestionContext): Prompt | null {
  const { birthYear, currentYear, usedIds, untaggedRelative } = context;
  const reachedStages = listReachedStages(currentYear - birthYear);
  const stagePrompt = sortBy(reachedStages, [
    stage => getMomentsPerDecade(stage, context),
  ])
    .flatMap(stage => stage.prompts)
    .find(({ id }) => !usedIds.includes(id));
  const isRelativeNext = usedIds.length % 2 === 0 || !stagePrompt;
  return untaggedRelative && isRelativeNext
    ? createRelativePrompt(untaggedRelative)
    : (stagePrompt ?? null);
}

function getMomentsPerDecade(
  { fromAge, toAge }: LifeStage,
  { decades, birthYear, currentYear }: SuggestionContext,
): number {
  const years = range(
    birthYear + fromAge,
    Math.min(birthYear + toAge, currentYear) + 1,
  );
  return meanBy(
    years,
    year =>
      decades.find(({ decade }) => year >= decade && year < decade + 10)
        ?.momentCount ?? 0,
  );
}
