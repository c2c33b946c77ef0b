import { FlashList } from '@shopify/flash-list';
import { useDeferredValue, useMemo, useState, type ReactNode } from 'react';
import { View } from 'react-native';
import { filterEntries, toSearchText } from '@/domain/search/text-filter';
import { useBottomClearance } from '@/hooks/use-bottom-clearance';
import { CardSegment } from '../ui/CardSegment';
import { SearchField } from '../ui/SearchField';
import { Text } from '../ui/Text';
import type { ImportRow } from './import-rows';

interface ImportRowListProps {
  /** Shown above `message`. Both scroll with the rows. */
  header?: ReactNode;
  message: string;
  rows: ImportRow[];
  renderRow: (row: ImportRow) => ReactNode;
}

/** A searchable list of the people or links of a file, who may be tens of thousands. */
export function ImportRowList({
  header,
  message,
  rows,
  renderRow,
}: ImportRowListProps): ReactNode {
  const [query, setQuery] = useState('');
  const paddingBottom = useBottomClearance();
  const matches = useMatchingRows(rows, useDeferredValue(query));

  return (
    <FlashList
      data={matches}
      extraData={renderRow}
      keyExtractor={({ key }) => key}
      keyboardShouldPersistTaps="handled"
      keyboardDismissMode="on-drag"
      maintainVisibleContentPosition={{ disabled: true }}
      contentContainerStyle={{ paddingBottom }}
      ListHeaderComponent={
        <View className="gap-3 px-5 pb-3">
          {header}
          <Text className="text-muted-foreground">{message}</Text>
          <SearchField
            label="Search by name"
            value={query}
            onChangeText={setQuery}
          />
        </View>
      }
      ListEmptyComponent={
        <Text variant="secondary" className="p-5 text-center">
          Nobody here has that name. Try just a first name.
        </Text>
      }
      renderItem={({ item, index }) => (
        <CardSegment
          isFirst={index === 0}
          isLast={index === matches.length - 1}
        >
          {renderRow(item)}
        </CardSegment>
      )}
    />
  );
}

/** The rows are tokenized once, and only when the user starts to search. */
function useMatchingRows(rows: ImportRow[], query: string): ImportRow[] {
  const isSearching = query !== '';
  const entries = useMemo(
    () =>
      isSearching
        ? rows.map(row => ({
            ...row,
            searchText: toSearchText(
              `${row.person.name} ${row.keywords ?? ''}`,
            ),
          }))
        : null,
    [rows, isSearching],
  );
  return entries ? filterEntries(entries, query) : rows;
}
