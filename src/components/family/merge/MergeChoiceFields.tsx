import type { ReactNode } from 'react';
import { formatPartialDate } from '@/domain/dates';
import {
  listMergeConflicts,
  type MergeChoices,
  type MergeField,
} from '@/domain/family/merge';
import { GENDER_LABELS } from '@/domain/family/person-text';
import type { Person } from '@/domain/person';
import type { Portraits } from '@/lib/family/read-portraits';
import { ChoiceRow } from '../../ui/ChoiceRow';
import { ListGroup } from '../../ui/ListGroup';
import { PersonAvatar } from '../PersonAvatar';

const TITLES: Record<MergeField | 'portrait', string> = {
  name: 'Which name?',
  shortName: 'Known as',
  birthName: 'Which name at birth?',
  listLabel: 'Which label?',
  gender: 'Which gender?',
  birth: 'Which date of birth?',
  birthPlace: 'Which birthplace?',
  death: 'Which date of death?',
  note: 'Which note? Both are too long to join',
  portrait: 'Which photo?',
};

interface MergeChoiceFieldsProps {
  people: [Person, Person];
  portraits: Portraits;
  choices: MergeChoices;
  onChange: (choices: MergeChoices) => void;
}

/** Asks which to keep of each detail that the two people have differently. */
export function MergeChoiceFields({
  people,
  portraits,
  choices,
  onChange,
}: MergeChoiceFieldsProps): ReactNode {
  const fields: (keyof MergeChoices)[] = listMergeConflicts(...people);
  if (people.every(({ id }) => portraits[id])) fields.push('portrait');
  return fields.map(field => (
    <ListGroup key={field} title={TITLES[field]}>
      {people.map((person, index) => (
        <ChoiceRow
          key={person.id}
          title={
            field === 'portrait'
              ? index === 0
                ? 'The first photo'
                : 'The second photo'
              : formatValue(person, field)
          }
          leading={
            field === 'portrait' && (
              <PersonAvatar
                person={person}
                portrait={portraits[person.id]}
                size={44}
              />
            )
          }
          isSelected={choices[field] === person.id}
          onPress={() => onChange({ ...choices, [field]: person.id })}
        />
      ))}
    </ListGroup>
  ));
}

function formatValue(person: Person, field: MergeField): string {
  if (field === 'gender' && person.gender) return GENDER_LABELS[person.gender];
  const value = person[field] ?? '';
  return typeof value === 'string' ? value : formatPartialDate(value);
}
