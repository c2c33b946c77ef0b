import { FlashList } from '@shopify/flash-list';
import SearchX from 'lucide-react-native/icons/search-x';
import { useState, type ReactElement, type ReactNode } from 'react';
import { View } from 'react-native';
import {
  buildPeopleListRows,
  listPersonEntries,
  type PeopleListRow,
} from '@/domain/family/people-list';
import { formatPossessive } from '@/domain/family/subject';
import { filterEntries } from '@/domain/search/text-filter';
import type { FamilyDetails } from '@/hooks/family/use-family';
import { useBottomClearance } from '@/hooks/use-bottom-clearance';
import { CardSegment } from '../ui/CardSegment';
import { EmptyState } from '../ui/EmptyState';
import { SearchField } from '../ui/SearchField';
import { Text } from '../ui/Text';
import { PersonRow } from './PersonRow';

interface PeopleListProps {
  family: FamilyDetails;
  /** Scrolls with the list. */
  header: ReactNode;
  onOpenPerson: (personId: string) => void;
}

export function PeopleList({
  family,
  header,
  onOpenPerson,
}: PeopleListProps): ReactNode {
  const [query, setQuery] = useState('');
  const paddingBottom = useBottomClearance();
  const entries = listPersonEntries(family);
  const rows = buildPeopleListRows(family, filterEntries(entries, query));

  function renderRow({
    item,
    index,
  }: {
    item: PeopleListRow;
    index: number;
  }): ReactElement {
    if (item.kind === 'heading') {
      return (
        <Text role="heading" variant="label" className="px-9 pb-2 pt-5">
          {item.title}
        </Text>
      );
    }
    return (
      <CardSegment
        isFirst={rows[index - 1]?.kind !== 'person'}
        isLast={rows[index + 1]?.kind !== 'person'}
      >
        <PersonRow
          entry={item.entry}
          portraits={family.portraits}
          onOpen={onOpenPerson}
        />
      </CardSegment>
    );
  }

  return (
    <FlashList
      data={rows}
      renderItem={renderRow}
      keyExtractor={row =>
        row.kind === 'heading' ? row.title : row.entry.person.id
      }
      getItemType={row => row.kind}
      keyboardShouldPersistTaps="handled"
      keyboardDismissMode="on-drag"
      maintainVisibleContentPosition={{ disabled: true }}
      contentContainerStyle={{ paddingBottom }}
      ListHeaderComponent={
        <>
          {header}
          <View className="px-5 pb-2 pt-1">
            <SearchField
              label={`Search ${formatPossessive(family.subjectName)} family`}
              value={query}
              onChangeText={setQuery}
            />
          </View>
        </>
      }
      ListEmptyComponent={
        <View className="px-5 pt-4">
          <EmptyState
            icon={SearchX}
            title="Nobody found"
            message="Try the start of a name, or a word such as “cousin”."
          />
        </View>
      }
    />
  );
}
