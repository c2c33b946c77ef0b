import NotebookPen from 'lucide-react-native/icons/notebook-pen';
import { useState, type ReactNode } from 'react';
import { formatCount, formatNumber } from '@/domain/text';
import { ListGroup } from '../ui/ListGroup';
import { ListRow } from '../ui/ListRow';
import { Sheet } from '../ui/Sheet';

/** A sheet's content is not virtualized. */
const MAX_SHOWN_COUNT = 200;

export function WarningsRow({ messages }: { messages: string[] }): ReactNode {
  const [isOpen, setIsOpen] = useState(false);
  if (messages.length === 0) return null;
  const hiddenCount = messages.length - MAX_SHOWN_COUNT;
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
        <ListGroup
          footer={
            hiddenCount > 0
              ? `And ${formatCount(hiddenCount, 'more note')}.`
              : undefined
          }
        >
          {messages.slice(0, MAX_SHOWN_COUNT).map((message, index) => (
            <ListRow key={index} title={message} />
          ))}
        </ListGroup>
      </Sheet>
    </>
  );
}
