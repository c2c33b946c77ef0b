import Check from 'lucide-react-native/icons/check';
import type { ReactNode } from 'react';
import { Pressable } from 'react-native';
import { CheckMark } from './CheckMark';
import { Icon } from './Icon';
import { ListRowContent, type ListRowContentProps } from './ListRow';

type ChoiceRowProps = Omit<ListRowContentProps, 'trailing'> & {
  isSelected: boolean;
  onPress: () => void;
  /** `checkbox` where several rows can be selected at once. */
  role?: 'radio' | 'checkbox';
};

export function ChoiceRow({
  isSelected,
  onPress,
  role = 'radio',
  ...content
}: ChoiceRowProps): ReactNode {
  return (
    <Pressable
      role={role}
      aria-label={content.title}
      aria-checked={isSelected}
      onPress={() => onPress()}
      className="active:bg-secondary"
    >
      <ListRowContent
        {...content}
        trailing={
          role === 'checkbox' ? (
            <CheckMark isChecked={isSelected} />
          ) : (
            isSelected && <Icon icon={Check} color="primary" />
          )
        }
      />
    </Pressable>
  );
}
