import { chunk } from 'es-toolkit';
import Check from 'lucide-react-native/icons/check';
import type { ReactNode } from 'react';
import { Pressable, View } from 'react-native';
import { useScheme } from '@/hooks/use-theme';
import { CATEGORY_COLORS } from '@/theme/category-colors';
import { Card } from '../ui/Card';
import { Icon } from '../ui/Icon';
import { Text } from '../ui/Text';

const COLOR_ROWS = chunk(Object.values(CATEGORY_COLORS), 4);

interface CategoryColorPickerProps {
  value: string;
  onChange: (storedColor: string) => void;
}

export function CategoryColorPicker({
  value,
  onChange,
}: CategoryColorPickerProps): ReactNode {
  const scheme = useScheme();
  return (
    <View className="gap-2">
      <Text variant="label" className="px-4">
        Colour
      </Text>
      <Card role="radiogroup" aria-label="Colour" className="gap-3 py-4">
        {COLOR_ROWS.map((row, rowIndex) => (
          <View key={rowIndex} className="flex-row justify-evenly">
            {row.map(color => (
              <Pressable
                key={color.light}
                role="radio"
                aria-label={color.label}
                aria-checked={color.light === value}
                onPress={() => onChange(color.light)}
                className="h-11 w-11 items-center justify-center rounded-full active:opacity-60"
                style={{ backgroundColor: color[scheme] }}
              >
                {color.light === value && (
                  <Icon icon={Check} size={24} color="card" />
                )}
              </Pressable>
            ))}
          </View>
        ))}
      </Card>
    </View>
  );
}
