import { clamp } from 'es-toolkit';
import type { ReactNode } from 'react';
import { useWindowDimensions, View } from 'react-native';
import { mergeClassNames } from './class-names';
import { Text } from './Text';

const TITLE_SIZES = { min: 20, max: 30 };

/** The width of the padding and of two buttons. */
const RESERVED_WIDTH = 184;
const MAX_FONT_SCALE = 1.4;
const CHARACTER_WIDTH_EMS = 0.52;
/** A shorter title is sized as one of this length, so that the tabs' titles match. */
const TYPICAL_TITLE_LENGTH = 16;

interface TabHeaderProps {
  title: string;
  subtitle?: string;
  /** A compact text button, shown beside `subtitle`. */
  subtitleAction?: ReactNode;
  /** Buttons, shown beside the title, or below one that needs the whole width. */
  children?: ReactNode;
}

/** The large title of a tab. */
export function TabHeader({
  title,
  subtitle,
  subtitleAction,
  children,
}: TabHeaderProps): ReactNode {
  const { fontSize, fitsBesideButtons } = useTitleLayout(title);
  const action = subtitle !== undefined && subtitleAction;
  // Both layouts render `children` under one parent, so a resize does not close their menu.
  return (
    <View className={mergeClassNames('px-5 pt-3', fitsBesideButtons && 'pb-2')}>
      <View
        className={mergeClassNames(
          'flex-row items-center gap-x-2',
          !fitsBesideButtons && 'flex-wrap',
        )}
      >
        <View className={fitsBesideButtons ? 'min-w-0 flex-1' : 'w-full'}>
          <Text
            role="heading"
            variant="screenTitle"
            numberOfLines={2}
            className="pb-0.5"
            maxFontSizeMultiplier={MAX_FONT_SCALE}
            style={{ fontSize, lineHeight: fontSize * 1.27 }}
          >
            {title}
          </Text>
          {!fitsBesideButtons && subtitle !== undefined && (
            <Subtitle text={subtitle} />
          )}
        </View>
        {!fitsBesideButtons && (
          <View className="flex-1 items-start">{action}</View>
        )}
        <View
          className={mergeClassNames(
            '-mr-1 flex-row items-center gap-2',
            fitsBesideButtons ? 'min-h-11' : 'py-1',
          )}
        >
          {children}
        </View>
      </View>
      {fitsBesideButtons && subtitle !== undefined && (
        <Subtitle text={subtitle} action={action} />
      )}
    </View>
  );
}

function Subtitle({
  text,
  action,
}: {
  text: string;
  action?: ReactNode;
}): ReactNode {
  return (
    <View
      className={mergeClassNames(
        'flex-row flex-wrap items-center justify-between gap-x-1',
        action ? '-mb-2' : '-mt-1',
      )}
    >
      <Text variant="secondary" maxFontSizeMultiplier={1.6} className="shrink">
        {text}
      </Text>
      {action}
    </View>
  );
}

function useTitleLayout(title: string): {
  fontSize: number;
  fitsBesideButtons: boolean;
} {
  const { width, fontScale } = useWindowDimensions();
  const getFittingSize = (characterCount: number): number =>
    (width - RESERVED_WIDTH) / (characterCount * CHARACTER_WIDTH_EMS);
  const fittingSize = getFittingSize(
    Math.max(title.length, TYPICAL_TITLE_LENGTH),
  );
  const minSize = TITLE_SIZES.min * Math.min(fontScale, MAX_FONT_SCALE);
  return {
    fontSize: clamp(fittingSize, TITLE_SIZES.min, TITLE_SIZES.max),
    fitsBesideButtons: getFittingSize(title.length) >= minSize,
  };
}
