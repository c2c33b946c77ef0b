import type { ReactNode } from 'react';
import { View } from 'react-native';
import type { ReplacedWording } from '@/domain/replaced-wording';
import { formatTimestamp } from '@/domain/time-text';
import { useServices } from '@/hooks/use-services';
import type { FieldWordings } from '@/lib/sync/replaced-wordings';
import { Button } from '../ui/Button';
import { ListGroup } from '../ui/ListGroup';
import { Text } from '../ui/Text';

const FIELD_LABELS: Record<string, string> = {
  title: 'Title',
  text: 'Story',
  name: 'Name',
  note: 'Note',
  caption: 'Caption',
};

interface WordingComparisonProps extends FieldWordings {
  isDisabled: boolean;
  onRestore: (wording: ReplacedWording) => void;
}

/** One field's replaced texts, above the text that it has now. */
export function WordingComparison({
  field,
  currentText,
  wordings,
  isDisabled,
  onRestore,
}: WordingComparisonProps): ReactNode {
  const { clock } = useServices();
  const variant = ['title', 'name'].includes(field) ? 'cardTitle' : 'story';
  return (
    <ListGroup title={FIELD_LABELS[field]}>
      {wordings.map(wording => (
        <View key={wording.id} className="gap-1 border-t border-border p-4">
          <Text variant="secondary">
            Written {formatTimestamp(wording.writtenAt, clock.getTime())}
          </Text>
          <Text variant={variant} selectable>
            {wording.text}
          </Text>
          <Button
            label="Use this wording"
            variant="secondary"
            size="compact"
            className="mt-2"
            isDisabled={isDisabled}
            onPress={() => onRestore(wording)}
          />
        </View>
      ))}
      {currentText !== '' && (
        <View className="gap-1 border-t border-border p-4">
          <Text variant="secondary" className="font-sans-semibold text-primary">
            Shown now
          </Text>
          <Text variant={variant} className="text-muted-foreground" selectable>
            {currentText}
          </Text>
        </View>
      )}
    </ListGroup>
  );
}
