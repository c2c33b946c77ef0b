import { deburr, sortBy, uniqBy, upperFirst } from 'es-toolkit';
import type { FamilyGraph } from '@/domain/family/graph';
import { formatOtherNames } from '@/domain/family/person-text';
import type { Person } from '@/domain/person';

/** A run of at least this many pages is printed as a range. */
const MIN_RANGE_LENGTH = 3;

/** Lists everyone whom the tree names. The storyteller is included only when more is known than the tree prints. */
export function listTreePeople({ nodes }: FamilyGraph): Person[] {
  return nodes
    .map(({ person }) => person)
    .filter(
      person => !person.isPlaceholder && (!person.isSelf || hasDetails(person)),
    );
}

function hasDetails(person: Person): boolean {
  return Boolean(
    person.note.trim() || person.birthPlace || formatOtherNames(person),
  );
}

/** Lists each person once, by the last word of their name. */
export function sortBySurname(people: Person[]): Person[] {
  const entries = uniqBy(people, ({ id }) => id).map(person => {
    const name = deburr(person.name).toLowerCase();
    return { person, name, surname: name.split(/\s+/).at(-1) };
  });
  return sortBy(entries, ['surname', 'name']).map(({ person }) => person);
}

/** A friend has no kinship, but may have a label. */
export function getRelationLabel(
  { id, listLabel }: Person,
  kinships: Map<string, string>,
): string | null {
  const kinship = kinships.get(id);
  return kinship ? upperFirst(kinship) : listLabel;
}

/** Formats ascending, distinct page numbers as "4, 5, 12–15". */
export function formatPageNumbers(pageNumbers: number[]): string {
  const runs: number[][] = [];
  for (const pageNumber of pageNumbers) {
    const run = runs.at(-1);
    if (run?.at(-1) === pageNumber - 1) run.push(pageNumber);
    else runs.push([pageNumber]);
  }
  return runs
    .flatMap(run =>
      run.length < MIN_RANGE_LENGTH
        ? run.map(String)
        : `${run[0]}–${run.at(-1)}`,
    )
    .join(', ');
}
