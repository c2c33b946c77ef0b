import { useNavigation } from '@react-navigation/native';
import History from 'lucide-react-native/icons/history';
import type { ReactNode } from 'react';
import { useReplacedWordings } from '@/hooks/sync/use-replaced-wordings';
import { Button } from '../ui/Button';
import { Callout } from '../ui/Callout';

/** Shown until someone has looked at the replaced texts of `ownerId`. */
export function ReplacedWordingCallout({
  ownerId,
  title = 'Two phones changed these words',
}: {
  ownerId: string;
  title?: string;
}): ReactNode {
  const navigation = useNavigation();
  const wordings = useReplacedWordings(ownerId) ?? [];
  if (wordings.every(({ isSeen }) => isSeen)) return null;
  return (
    <Callout
      icon={History}
      title={title}
      message="This is the later wording. The other one is kept too."
    >
      <Button
        label="See the other wording"
        variant="text"
        size="compact"
        onPress={() => navigation.navigate('EarlierVersions', { ownerId })}
      />
    </Callout>
  );
}
