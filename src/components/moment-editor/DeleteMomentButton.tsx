import Trash from 'lucide-react-native/icons/trash';
import type { ReactNode } from 'react';
import { Button } from '../ui/Button';

export function DeleteMomentButton({
  onPress,
}: {
  onPress: () => void;
}): ReactNode {
  return (
    <Button
      label="Delete this moment"
      icon={Trash}
      variant="destructiveText"
      size="compact"
      className="mt-6 self-center"
      onPress={onPress}
    />
  );
}
