import Minus from 'lucide-react-native/icons/minus';
import Plus from 'lucide-react-native/icons/plus';
import Timer from 'lucide-react-native/icons/timer';
import type { ReactNode } from 'react';
import { View } from 'react-native';
import {
  MAX_SECONDS_PER_SLIDE,
  MIN_SECONDS_PER_SLIDE,
} from '@/domain/present/slideshow';
import { formatCount } from '@/domain/text';
import { IconButton } from '../../ui/IconButton';
import { IconTile } from '../../ui/IconTile';
import { ListRowLayout } from '../../ui/ListRow';
import { Text } from '../../ui/Text';

interface PaceRowProps {
  secondsPerSlide: number;
  onChange: (secondsPerSlide: number) => void;
}

export function PaceRow({
  secondsPerSlide,
  onChange,
}: PaceRowProps): ReactNode {
  return (
    <ListRowLayout leading={<IconTile icon={Timer} />}>
      <View className="flex-1 flex-row flex-wrap items-center justify-between gap-y-1 py-1">
        <Text>Each photo</Text>
        <View className="-mr-1 flex-row items-center rounded-full bg-secondary">
          <IconButton
            icon={Minus}
            label="Less time for each photo"
            variant="plain"
            isDisabled={secondsPerSlide <= MIN_SECONDS_PER_SLIDE}
            onPress={() => onChange(secondsPerSlide - 1)}
          />
          <Text
            aria-live="polite"
            maxFontSizeMultiplier={1.5}
            className="min-w-[78px] text-center font-sans-semibold text-[14px] leading-[20px]"
          >
            {formatCount(secondsPerSlide, 'second')}
          </Text>
          <IconButton
            icon={Plus}
            label="More time for each photo"
            variant="plain"
            isDisabled={secondsPerSlide >= MAX_SECONDS_PER_SLIDE}
            onPress={() => onChange(secondsPerSlide + 1)}
          />
        </View>
      </View>
    </ListRowLayout>
  );
}
