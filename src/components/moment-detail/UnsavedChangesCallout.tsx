import { useNavigation } from '@react-navigation/native';
import PenLine from 'lucide-react-native/icons/pen-line';
import type { ReactNode } from 'react';
import { useHasDraft } from '@/hooks/moments/use-drafts';
import { Button } from '../ui/Button';
import { Callout } from '../ui/Callout';

export function UnsavedChangesCallout({
  momentId,
}: {
  momentId: string;
}): ReactNode {
  const navigation = useNavigation();
  if (!useHasDraft(momentId)) return null;
  return (
    <Callout
      icon={PenLine}
      title="You have unsaved changes"
      message="This is the moment as you last saved it. Your changes are just as you left them."
    >
      <Button
        label="Carry on writing"
        variant="text"
        size="compact"
        onPress={() => navigation.navigate('MomentEditor', { momentId })}
      />
    </Callout>
  );
}
