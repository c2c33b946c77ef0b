import { FlashList } from '@shopify/flash-list';
import { useDeferredValue, useState, type ReactNode } from 'react';
import { View } from 'react-native';
import { formatLifespan } from '@/domain/family/person-text';
import type { GedcomPerson } from '@/domain/gedcom/gedcom-file';
import { filterEntries, toSearchText } from '@/domain/search/text-filter';
import { joinDetails } from '@/domain/text';
import { useBottomClearance } from '@/hooks/use-bottom-clearance';
import { PersonAvatar } from '../family/PersonAvatar';
import { CardSegment } from '../ui/CardSegment';
import { ListRow } from '../ui/ListRow';
import { SearchField } from '../ui/SearchField';
import { Text } from '../ui/Text';

interface FilePeopleListProps {
  message: string;
  people: GedcomPerson[];
  onSelect?: (person: GedcomPerson) => void;
}

/** A searchable list of people from a file, who may be tens of thousands. */
export function FilePeopleList({
  message,
  people,
  onSelect,
}: FilePeopleListProps): ReactNode {
  const [query, setQuery] = useState('');
  const paddingBottom = useBottomClearance();
  const entries = people.map(person => ({
    person,
    searchText: toSearchText(person.name),
  }));
  const matches = filterEntries(entries, useDeferredValue(query));

  return (
    <View className="flex-1">
      <View className="gap-3 px-5 pb-3">
        <Text maxFontSizeMultiplier={1.3} className="text-muted-foreground">
          {message}
        </Text>
        <SearchField
          label="Search by name"
          value={query}
          onChangeText={setQuery}
        />
      </View>
      <FlashList
        data={matches}
        keyExtractor={({ person }) => person.id}
        keyboardShouldPersistTaps="handled"
        keyboardDismissMode="on-drag"
        maintainVisibleContentPosition={{ disabled: true }}
        contentContainerStyle={{ paddingBottom }}
        ListEmptyComponent={
          <Text variant="secondary" className="p-5 text-center">
            Nobody here has that name. Try a maiden name, or just a first name.
          </Text>
        }
        renderItem={({ item: { person }, index }) => (
          <CardSegment
            isFirst={index === 0}
            isLast={index === matches.length - 1}
          >
            <ListRow
              title={person.name}
              subtitle={
                joinDetails([formatLifespan(person), person.birthPlace]) ||
                undefined
              }
              leading={<PersonAvatar person={person} size={40} />}
              onPress={onSelect && (() => onSelect(person))}
            />
          </CardSegment>
        )}
      />
    </View>
  );
}
