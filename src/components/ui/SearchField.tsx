import CircleX from 'lucide-react-native/icons/circle-x';
import Search from 'lucide-react-native/icons/search';
import type { ReactNode } from 'react';
import { View } from 'react-native';
import { useHasLargeText } from '@/hooks/use-has-large-text';
import { Icon } from './Icon';
import { IconButton } from './IconButton';
import { TextInput, type TextInputProps } from './TextInput';

type SearchFieldProps = TextInputProps & {
  value: string;
  onChangeText: (text: string) => void;
};

export function SearchField(props: SearchFieldProps): ReactNode {
  // A placeholder cannot wrap, so large text would clip a whole label.
  const placeholder = useHasLargeText() ? 'Search' : props.label;
  return (
    <View className="flex-row items-center gap-2.5 rounded-full border border-border bg-card pl-4 pr-1">
      <Icon icon={Search} color="mutedForeground" />
      <TextInput
        role="searchbox"
        placeholder={placeholder}
        autoCapitalize="none"
        autoCorrect={false}
        enterKeyHint="search"
        className="min-h-12 flex-1 text-[17px] leading-[22px]"
        {...props}
      />
      {props.value !== '' && (
        <IconButton
          icon={CircleX}
          label="Clear"
          variant="plain"
          onPress={() => props.onChangeText('')}
        />
      )}
    </View>
  );
}
