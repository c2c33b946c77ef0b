import { useNavigation } from '@react-navigation/native';
import Mic from 'lucide-react-native/icons/mic';
import type { ReactNode } from 'react';
import { useWatch } from 'react-hook-form';
import { Keyboard, View } from 'react-native';
import type { MomentForm } from '@/domain/moment-form';
import { useNarrations } from '@/hooks/narrations/use-narrations';
import { NarrationCard } from '../narrations/NarrationCard';
import { Button } from '../ui/Button';

/** Narrations are saved as they are made, also for a moment that is still a draft. */
export function EditorNarrations(): ReactNode {
  const navigation = useNavigation();
  const [momentId, personIds] = useWatch<MomentForm, ['id', 'personIds']>({
    name: ['id', 'personIds'],
  });
  const narrations = useNarrations(momentId) ?? [];
  return (
    <View className="gap-3">
      {narrations.map(narration => (
        <NarrationCard
          key={narration.id}
          narration={narration}
          personIds={personIds}
        />
      ))}
      <Button
        label={narrations.length === 0 ? 'Tell it aloud' : 'Tell more'}
        icon={Mic}
        variant="text"
        className="bg-accent"
        onPress={() => {
          Keyboard.dismiss();
          navigation.navigate('Recording', { momentId });
        }}
      />
    </View>
  );
}
