import { useNavigation } from '@react-navigation/native';
import FileMusic from 'lucide-react-native/icons/file-music';
import MessageCircle from 'lucide-react-native/icons/message-circle';
import Mic from 'lucide-react-native/icons/mic';
import PenLine from 'lucide-react-native/icons/pen-line';
import type { ReactNode } from 'react';
import { View } from 'react-native';
import { v4 as createUuid } from 'uuid';
import type { Moment } from '@/domain/moment';
import type { DeviceNarration } from '@/domain/narration';
import { useLatestNarrationDraftId } from '@/hooks/narrations/use-narrations';
import { useImportRecording } from '@/hooks/recording/use-import-recording';
import { useSheetSelection } from '@/hooks/use-sheet-selection';
import { Button } from '../ui/Button';
import { Callout } from '../ui/Callout';
import { Chip } from '../ui/Chip';
import { Icon } from '../ui/Icon';
import { NarrationCard } from './NarrationCard';
import { NarratorSheet } from './NarratorSheet';

interface MomentNarrationsProps {
  moment: Moment;
  narrations: DeviceNarration[];
}

/** A card for each narration of `moment`, then the ways to add one. */
export function MomentNarrations({
  moment,
  narrations,
}: MomentNarrationsProps): ReactNode {
  const { id: momentId, personIds } = moment;
  const navigation = useNavigation();
  const draftId = useLatestNarrationDraftId(momentId);
  const narratorSheet = useSheetSelection<string>();
  const importing = useImportRecording(momentId, narratorSheet.open);
  const imported = narrations.find(({ id }) => id === narratorSheet.item);

  function openEditor(narrationId: string): void {
    navigation.navigate('NarrationEditor', { momentId, narrationId });
  }

  const isEmpty = narrations.length === 0 && moment.text.trim() === '';
  return (
    <View className="gap-3">
      {narrations.map(narration => (
        <NarrationCard
          key={narration.id}
          narration={narration}
          personIds={personIds}
        />
      ))}
      {draftId !== undefined && (
        <Callout
          icon={PenLine}
          title="You have unsaved words"
          message="They are just as you left them."
        >
          <Button
            label="Carry on with them"
            variant="text"
            size="compact"
            onPress={() => openEditor(draftId)}
          />
        </Callout>
      )}
      <View className="flex-row flex-wrap gap-x-2">
        <Chip
          label={narrations.length === 0 ? 'Tell it aloud' : 'Tell more'}
          leading={<Icon icon={Mic} size={16} color="primary" />}
          onPress={() => navigation.navigate('Recording', { momentId })}
        />
        <Chip
          label={isEmpty ? 'Write a long story' : 'Write more'}
          leading={<Icon icon={PenLine} size={16} color="primary" />}
          onPress={() => openEditor(createUuid())}
        />
        <Chip
          label={importing.isPending ? 'Adding…' : 'Add a voice memo'}
          leading={<Icon icon={FileMusic} size={16} color="primary" />}
          onPress={() => importing.mutate()}
        />
        <Chip
          label="Ask a relative"
          leading={<Icon icon={MessageCircle} size={16} color="primary" />}
          onPress={() => navigation.navigate('AskRelative', { momentId })}
        />
      </View>
      {imported && (
        <NarratorSheet narration={imported} {...narratorSheet.sheetProps} />
      )}
    </View>
  );
}
