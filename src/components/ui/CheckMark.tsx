import Check from 'lucide-react-native/icons/check';
import type { ReactNode } from 'react';
import { View } from 'react-native';
import { mergeClassNames } from './class-names';
import { Icon } from './Icon';

/** The round mark of a checkbox. The Pressable around it has the role and the label. */
export function CheckMark({ isChecked }: { isChecked: boolean }): ReactNode {
  return (
    <View
      className={mergeClassNames(
        'h-7 w-7 items-center justify-center rounded-full border-2',
        isChecked ? 'border-primary bg-primary' : 'border-control bg-card/70',
      )}
    >
      {isChecked && <Icon icon={Check} size={17} color="primaryForeground" />}
    </View>
  );
}
