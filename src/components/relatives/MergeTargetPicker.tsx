import { sortBy } from 'es-toolkit';
import { useMemo, useState, type ReactNode } from 'react';
import { View } from 'react-native';
import { formatMomentDate } from '@/domain/dates';
import { canMerge, type Arrival } from '@/domain/relatives/arrivals';
import type { TargetMoment } from '@/domain/relatives/receive-target';
import { toSearchEntry } from '@/domain/relatives/search-entry';
import { filterEntries } from '@/domain/search/text-filter';
import { ListGroup } from '../ui/ListGroup';
import { ListRow } from '../ui/ListRow';
import { SearchField } from '../ui/SearchField';
import { Text } from '../ui/Text';

/** A sheet's content is not virtualized, so search reaches the rest. */
const MAX_ROW_COUNT = 20;

interface MergeTargetPickerProps {
  arrival: Arrival;
  moments: TargetMoment[];
  onSelect: (momentId: string) => void;
}

/** Lists the story's moments, the nearest in date first, for a Sheet. */
export function MergeTargetPicker({
  arrival: { moment: subject },
  moments,
  onSelect,
}: MergeTargetPickerProps): ReactNode {
  const [query, setQuery] = useState('');
  const entries = useMemo(
    () =>
      sortBy(
        moments.filter(moment => canMerge(subject, moment)),
        [
          ({ startDate }) =>
            Math.abs(Date.parse(startDate) - Date.parse(subject.startDate)),
        ],
      ).map(toSearchEntry),
    [moments, subject],
  );
  const matches = filterEntries(entries, query);
  const notes = [
    matches.length === 0 && 'No moment found.',
    matches.length > MAX_ROW_COUNT &&
      'These are the nearest in date. Search to find another.',
    subject.isPrivate &&
      'This moment is Private, so it can only be added to a Private one.',
  ].filter(Boolean);

  return (
    <View className="min-h-72 gap-3">
      <SearchField
        label="Search by title or year"
        value={query}
        onChangeText={setQuery}
      />
      {matches.length > 0 && (
        <ListGroup>
          {matches.slice(0, MAX_ROW_COUNT).map(({ moment }) => (
            <ListRow
              key={moment.id}
              title={moment.title}
              subtitle={formatMomentDate(moment)}
              trailing={null}
              onPress={() => onSelect(moment.id)}
            />
          ))}
        </ListGroup>
      )}
      {notes.length > 0 && (
        <Text variant="secondary" className="px-4 text-center">
          {notes.join(' ')}
        </Text>
      )}
    </View>
  );
}
