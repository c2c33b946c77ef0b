import NotebookPen from 'lucide-react-native/icons/notebook-pen';
import { useState, type ReactNode } from 'react';
import { formatCount, formatNumber } from '@/domain/text';
import { ListRow } from '../ui/ListRow';
import { Sheet } from '../ui/Sheet';
import { Text } from '../ui/Text';

/** A sheet's content is not virtualized. */
const MAX_SHOWN_COUNT = 200;

export function WarningsRow({ messages }: { messages: string[] }): ReactNode {
  const [isOpen, setIsOpen] = useState(false);
  if (messages.length === 0) return null;
  return (
    <>
      <ListRow
        icon={NotebookPen}
        title="Worth checking"
        value={formatNumber(messages.length)}
        onPress={() => setIsOpen(true)}
      />
      <Sheet
        isOpen={isOpen}
        onClose={() => setIsOpen(false)}
        title="Worth checking"
      >
        {messages.slice(0, MAX_SHOWN_COUNT).map((message, index) => (
          <Text key={index}>{message}</Text>
        ))}
        {messages.length > MAX_SHOWN_COUNT && (
          <Text variant="secondary">
            And {formatCount(messages.length - MAX_SHOWN_COUNT, 'more note')}.
          </Text>
        )}
      </Sheet>
    </>
  );
}
