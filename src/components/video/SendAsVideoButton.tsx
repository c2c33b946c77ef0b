import { useNavigation } from '@react-navigation/native';
import Clapperboard from 'lucide-react-native/icons/clapperboard';
import type { ReactNode } from 'react';
import { isPrivate, type Moment } from '@/domain/moment';
import { createSelection } from '@/domain/moment-selection/selection';
import { confirmAction } from '@/stores/confirmation-store';
import { Button } from '../ui/Button';

/** A video reveals more than a card, so a Private moment asks again. */
const PRIVATE_QUESTION = {
  title: 'This moment is Private',
  message:
    'The video holds its photos, opening words and recordings. Anyone you send it to can keep it and pass it on.',
  confirmLabel: 'Make a video anyway',
};

export function SendAsVideoButton({ moment }: { moment: Moment }): ReactNode {
  const navigation = useNavigation();

  async function openVideo(): Promise<void> {
    const includesPrivate = isPrivate(moment);
    if (includesPrivate && !(await confirmAction(PRIVATE_QUESTION))) return;
    navigation.navigate('Video', {
      selection: createSelection(moment.storyId, {
        scope: { kind: 'moments', momentIds: [moment.id] },
        includesPrivate,
      }),
      isSingleMoment: true,
    });
  }

  return (
    <Button
      label="Send as a video"
      icon={Clapperboard}
      variant="text"
      size="compact"
      onPress={() => void openVideo()}
    />
  );
}
