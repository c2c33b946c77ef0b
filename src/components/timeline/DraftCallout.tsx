import { useNavigation } from '@react-navigation/native';
import PenLine from 'lucide-react-native/icons/pen-line';
import type { ReactNode } from 'react';
import { View } from 'react-native';
import type { MomentForm } from '@/domain/moment-form';
import { Button } from '../ui/Button';
import { Callout } from '../ui/Callout';

/** Offers the draft that a crash left behind. The editor can also discard it. */
export function DraftCallout({ draft }: { draft: MomentForm }): ReactNode {
  const navigation = useNavigation();
  const title = draft.title.trim();
  return (
    <View className="px-5 py-2">
      <Callout
        icon={PenLine}
        title="You were in the middle of a moment"
        message={
          title
            ? `“${title}” is just as you left it.`
            : 'It’s just as you left it.'
        }
      >
        <Button
          label="Carry on writing"
          variant="text"
          size="compact"
          onPress={() =>
            navigation.navigate('MomentEditor', { momentId: draft.id })
          }
        />
      </Callout>
    </View>
  );
}
