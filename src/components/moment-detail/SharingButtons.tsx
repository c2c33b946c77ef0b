import { useNavigation } from '@react-navigation/native';
import Play from 'lucide-react-native/icons/play';
import Share from 'lucide-react-native/icons/share';
import type { ReactNode } from 'react';
import { useWindowDimensions, View } from 'react-native';
import { isPrivate, type Moment } from '@/domain/moment';
import { createSelection } from '@/domain/moment-selection/selection';
import { confirmAction } from '@/stores/confirmation-store';
import { Button } from '../ui/Button';

/** In a narrower window, the two buttons share a row only without their icons. */
const MIN_WIDTH_FOR_ICONS = 385;

interface SharingButtonsProps {
  moment: Moment;
  /** False where the screen has another main action. */
  isPrimary: boolean;
}

export function SharingButtons({
  moment,
  isPrimary,
}: SharingButtonsProps): ReactNode {
  const navigation = useNavigation();
  const hasIcons = useWindowDimensions().width >= MIN_WIDTH_FOR_ICONS;

  async function confirmIfPrivate(question: {
    message: string;
    confirmLabel: string;
  }): Promise<boolean> {
    if (!isPrivate(moment)) return true;
    return confirmAction({
      title: 'This moment is Private',
      recommendsCancel: true,
      ...question,
    });
  }

  async function openShareCard(): Promise<void> {
    const isConfirmed = await confirmIfPrivate({
      message: 'Anyone you send the card to can keep it and pass it on.',
      confirmLabel: 'Make a card anyway',
    });
    if (!isConfirmed) return;
    navigation.navigate('ShareCard', {
      momentId: moment.id,
      includesPrivate: isPrivate(moment),
    });
  }

  async function presentFromHere(): Promise<void> {
    const isConfirmed = await confirmIfPrivate({
      message:
        'Anyone watching will see it. Your other Private moments stay out of the slideshow.',
      confirmLabel: 'Present it anyway',
    });
    if (!isConfirmed) return;
    navigation.navigate(
      'Slideshow',
      createSelection(moment.storyId, {
        scope: { kind: 'fromMoment', momentId: moment.id },
      }),
    );
  }

  return (
    <View className="w-full max-w-[600px] flex-row flex-wrap gap-2 self-center">
      <Button
        label="Share card"
        variant="secondary"
        size="compact"
        icon={hasIcons ? Share : undefined}
        className="min-h-[50px] max-w-full grow px-3"
        onPress={() => void openShareCard()}
      />
      <Button
        label="Present from here"
        variant={isPrimary ? 'primary' : 'secondary'}
        size="compact"
        icon={hasIcons ? Play : undefined}
        className="min-h-[50px] max-w-full grow px-3"
        onPress={() => void presentFromHere()}
      />
    </View>
  );
}
