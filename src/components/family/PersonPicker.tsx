import { partition } from 'es-toolkit';
import { useState, type ReactNode } from 'react';
import { View } from 'react-native';
import { buildFamilyGraph } from '@/domain/family/graph';
import {
  formatEntryDetails,
  listPersonEntries,
} from '@/domain/family/people-list';
import { MAX_PERSON_NAME_LENGTH, type Person } from '@/domain/person';
import { filterEntries } from '@/domain/search/text-filter';
import { formatNumber } from '@/domain/text';
import type { FamilyDetails } from '@/hooks/family/use-family';
import { ChoiceRow } from '../ui/ChoiceRow';
import { ListGroup } from '../ui/ListGroup';
import { SearchField } from '../ui/SearchField';
import { Text } from '../ui/Text';
import { PersonAvatar } from './PersonAvatar';

/** A sheet's content is not virtualized, so the rest are listed only by a search. */
const MAX_ROW_COUNT = 40;

interface PersonPickerProps {
  family: FamilyDetails;
  /** Listed with the family, although they have no record yet. */
  unsavedPeople?: Person[];
  role: 'radio' | 'checkbox';
  selectedIds: string[];
  /** Listed first. Defaults to `selectedIds`. */
  leadingIds?: string[];
  excludedId?: string;
  onSelect: (person: Person) => void;
  /** Shown beside the search field. */
  action?: ReactNode;
  /** Shown below the list. */
  hint?: string;
  /** Adds a row for the text that has been typed. */
  renderLastRow?: (typedName: string) => ReactNode;
}

/** A searchable list of people to choose from, for a Sheet. */
export function PersonPicker(props: PersonPickerProps): ReactNode {
  const { family, role, selectedIds, excludedId, onSelect } = props;
  const [query, setQuery] = useState('');
  // Frozen, so that no row moves while the selection changes.
  const [initialIds] = useState(props.leadingIds ?? selectedIds);
  const unsavedGraph = buildFamilyGraph(props.unsavedPeople ?? [], []);
  const entries = partition(
    [unsavedGraph, family.graph]
      .flatMap(graph => listPersonEntries({ ...family, graph }))
      .filter(({ person }) => person.id !== excludedId),
    ({ person }) => initialIds.includes(person.id),
  ).flat();
  const matches = filterEntries(entries, query);
  const lastRow = query.trim()
    ? props.renderLastRow?.(query.trim())
    : undefined;
  const hiddenCount = matches.length - MAX_ROW_COUNT;
  const note =
    hiddenCount > 0
      ? `Search to find the other ${formatNumber(hiddenCount)}.`
      : (props.hint ?? (matches.length === 0 ? 'Nobody found.' : undefined));

  return (
    <View className="min-h-72 gap-3">
      <View className="flex-row items-center gap-2">
        <View className="flex-1">
          <SearchField
            label="Search by name"
            autoCapitalize="words"
            maxLength={MAX_PERSON_NAME_LENGTH}
            value={query}
            onChangeText={setQuery}
          />
        </View>
        {props.action}
      </View>
      {(matches.length > 0 || lastRow !== undefined) && (
        <ListGroup>
          {matches.slice(0, MAX_ROW_COUNT).map(entry => (
            <ChoiceRow
              key={entry.person.id}
              role={role}
              title={entry.person.name}
              subtitle={formatEntryDetails(entry)}
              leading={
                <PersonAvatar
                  person={entry.person}
                  portrait={family.portraits[entry.person.id]}
                  size={40}
                />
              }
              isSelected={selectedIds.includes(entry.person.id)}
              onPress={() => onSelect(entry.person)}
            />
          ))}
          {lastRow}
        </ListGroup>
      )}
      {note !== undefined && (
        <Text variant="secondary" className="px-4 text-center">
          {note}
        </Text>
      )}
    </View>
  );
}
