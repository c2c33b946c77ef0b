import { useNavigation } from '@react-navigation/native';
import Mic from 'lucide-react-native/icons/mic';
import PenLine from 'lucide-react-native/icons/pen-line';
import type { ReactNode } from 'react';
import { View } from 'react-native';
import { v4 as createUuid } from 'uuid';
import type { Moment } from '@/domain/moment';
import type { DeviceNarration } from '@/domain/narration';
import { useLatestNarrationDraftId } from '@/hooks/narrations/use-narrations';
import { Button } from '../ui/Button';
import { Callout } from '../ui/Callout';
import { Chip } from '../ui/Chip';
import { Icon } from '../ui/Icon';
import { NarrationCard } from './NarrationCard';

interface MomentNarrationsProps {
  moment: Moment;
  narrations: DeviceNarration[];
  /** The moment has neither text nor a narration, so telling it is the next step. */
  isUntold: boolean;
}

/** A card for each narration of `moment`, then the ways to add one. */
export function MomentNarrations({
  moment,
  narrations,
  isUntold,
}: MomentNarrationsProps): ReactNode {
  const { id: momentId, personIds } = moment;
  const navigation = useNavigation();
  const draftId = useLatestNarrationDraftId(momentId);

  function openEditor(narrationId: string): void {
    navigation.navigate('NarrationEditor', { momentId, narrationId });
  }

  const openRecorder = (): void =>
    navigation.navigate('Recording', { momentId });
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
      {isUntold ? (
        <>
          <Button label="Tell it aloud" icon={Mic} onPress={openRecorder} />
          <Button
            label="Write what you remember"
            variant="text"
            size="compact"
            onPress={() => navigation.navigate('MomentEditor', { momentId })}
          />
        </>
      ) : (
        <View className="flex-row flex-wrap gap-x-2">
          <Chip
            label={narrations.length === 0 ? 'Tell it aloud' : 'Tell more'}
            leading={<Icon icon={Mic} size={16} color="primary" />}
            onPress={openRecorder}
          />
          <Chip
            label="Write more"
            leading={<Icon icon={PenLine} size={16} color="primary" />}
            onPress={() => openEditor(createUuid())}
          />
        </View>
      )}
    </View>
  );
}
