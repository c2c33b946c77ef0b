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

type Ticks = ReadonlyMap<string, boolean>;

interface TickListStepProps {
  title: string;
  message: string;
  rows: ImportRow[];
  /** Receives the changed ticks, by row key, so that the list stays still while the user ticks. */
  onBack: (ticks: Ticks) => void;
}

export function TickListStep({
  title,
  message,
  rows,
  onBack,
}: TickListStepProps): ReactNode {
  const [ticks, setTicks] = useState<Ticks>(new Map());
  usePreventRemove(true, () => onBack(ticks));
  const isTicked = (row: ImportRow): boolean | undefined =>
    ticks.get(row.key) ?? row.isTicked;
  const choosableRows = rows.filter(row => row.isTicked !== undefined);
  const areAllTicked = choosableRows.every(isTicked);

  return (
    <>
      <StackHeader title={title}>
        {choosableRows.length > 1 && (
          <Button
            label={areAllTicked ? 'Untick all' : 'Tick all'}
            variant="text"
            size="compact"
            className="px-1"
            onPress={() =>
              setTicks(
                new Map(choosableRows.map(({ key }) => [key, !areAllTicked])),
              )
            }
          />
        )}
      </StackHeader>
      <ImportRowList
        message={message}
        rows={rows}
        renderRow={row => (
          <TickRow
            row={row}
            isTicked={isTicked(row)}
            onChange={isOn =>
              setTicks(previous => new Map(previous).set(row.key, isOn))
            }
          />
        )}
      />
    </>
  );
}

function TickRow({
  row: { person, subtitle },
  isTicked,
  onChange,
}: {
  row: ImportRow;
  isTicked: boolean | undefined;
  onChange: (isTicked: boolean) => void;
}): ReactNode {
  const content = (
    <ListRowContent
      title={person.name}
      subtitle={subtitle}
      leading={<PersonAvatar person={person} size={40} />}
      trailing={isTicked !== undefined && <CheckMark isChecked={isTicked} />}
    />
  );
  if (isTicked === undefined) return content;
  return (
    <Pressable
      role="checkbox"
      aria-label={[person.name, subtitle].filter(Boolean).join(', ')}
      aria-checked={isTicked}
      onPress={() => onChange(!isTicked)}
      className="active:bg-secondary"
    >
      {content}
    </Pressable>
  );
}
