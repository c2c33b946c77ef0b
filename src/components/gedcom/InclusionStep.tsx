import { usePreventRemove } from '@react-navigation/native';
import { useState, type ReactNode } from 'react';
import { Pressable } from 'react-native';
import { PersonAvatar } from '../family/PersonAvatar';
import { Button } from '../ui/Button';
import { CheckMark } from '../ui/CheckMark';
import { ListRowContent } from '../ui/ListRow';
import { StackHeader } from '../ui/StackHeader';
import type { ImportRow } from './import-rows';
import { ImportRowList } from './ImportRowList';

type InclusionChanges = ReadonlyMap<string, boolean>;

interface InclusionStepProps {
  title: string;
  message: string;
  rows: ImportRow[];
  /** Receives the changes by row key. They apply on leaving, so that no row moves meanwhile. */
  onBack: (changes: InclusionChanges) => void;
}

export function InclusionStep({
  title,
  message,
  rows,
  onBack,
}: InclusionStepProps): ReactNode {
  const [changes, setChanges] = useState<InclusionChanges>(new Map());
  usePreventRemove(true, () => onBack(changes));
  const isIncluded = (row: ImportRow): boolean | undefined =>
    changes.get(row.key) ?? row.isIncluded;
  const choosableRows = rows.filter(row => row.isIncluded !== undefined);
  const areAllIncluded = choosableRows.every(isIncluded);

  return (
    <>
      <StackHeader title={title}>
        {choosableRows.length > 1 && (
          <Button
            label={areAllIncluded ? 'Untick all' : 'Tick all'}
            variant="text"
            size="compact"
            className="px-1"
            onPress={() =>
              setChanges(
                new Map(choosableRows.map(({ key }) => [key, !areAllIncluded])),
              )
            }
          />
        )}
      </StackHeader>
      <ImportRowList
        message={message}
        rows={rows}
        renderRow={row => (
          <InclusionRow
            row={row}
            isIncluded={isIncluded(row)}
            onChange={isOn =>
              setChanges(previous => new Map(previous).set(row.key, isOn))
            }
          />
        )}
      />
    </>
  );
}

function InclusionRow({
  row: { person, subtitle },
  isIncluded,
  onChange,
}: {
  row: ImportRow;
  isIncluded: boolean | undefined;
  onChange: (isIncluded: boolean) => void;
}): ReactNode {
  const content = (
    <ListRowContent
      title={person.name}
      subtitle={subtitle}
      leading={<PersonAvatar person={person} size={40} />}
      trailing={
        isIncluded !== undefined && <CheckMark isChecked={isIncluded} />
      }
    />
  );
  if (isIncluded === undefined) return content;
  return (
    <Pressable
      role="checkbox"
      aria-label={[person.name, subtitle].filter(Boolean).join(', ')}
      aria-checked={isIncluded}
      onPress={() => onChange(!isIncluded)}
      className="active:bg-secondary"
    >
      {content}
    </Pressable>
  );
}
