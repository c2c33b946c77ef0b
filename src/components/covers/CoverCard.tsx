import type { ReactNode } from 'react';
import { View } from 'react-native';
import type { CoverStyle } from '@/domain/cover-style';
import type { BookCoverText } from '@/domain/storybook';
import { COVER_THEMES } from '@/theme/cover-styles';
import { fitFontSize } from '@/theme/fit-font-size';
import { Logo } from '../ui/Logo';
import { Text } from '../ui/Text';
import { CoverBackground } from './CoverBackground';
import { CoverFrame } from './CoverFrame';
import { CoverOrnament } from './CoverOrnament';

const LONG_TITLE_LENGTH = 28;
/** At scale 1, the space inside the frame of the narrowest cover. */
const TITLE_WIDTH = 256;

interface CoverCardProps extends BookCoverText {
  coverStyle: CoverStyle;
  /** 1 fills a phone's screen; a preview uses about 0.55. */
  scale: number;
  /** Added around the frame, for the safe area. */
  insets?: { top: number; bottom: number; left: number; right: number };
}

/** A cover that fills its parent. It is artwork, so its text does not scale. */
export function CoverCard({
  coverStyle,
  eyebrow,
  title,
  footnote,
  scale,
  insets,
}: CoverCardProps): ReactNode {
  const { accentColor, titleColor, gradientEdgeColor } =
    COVER_THEMES[coverStyle];
  const preferredSize = title.length > LONG_TITLE_LENGTH ? 30 : 42;
  const titleSize = fitFontSize(title, preferredSize, TITLE_WIDTH) * scale;
  const margin = {
    marginTop: insets?.top,
    marginBottom: insets?.bottom,
    marginLeft: insets?.left,
    marginRight: insets?.right,
  };

  return (
    <View
      className="flex-1 overflow-hidden"
      style={{ backgroundColor: gradientEdgeColor }}
    >
      <CoverBackground coverStyle={coverStyle} />
      <View className="flex-1" style={[margin, { padding: 20 * scale }]}>
        <CoverFrame color={accentColor} gap={6 * scale}>
          <View
            className="w-full items-center"
            style={{ gap: 14 * scale, paddingHorizontal: 16 * scale }}
          >
            <Logo size={80 * scale} color={accentColor} />
            <Text
              variant="label"
              allowFontScaling={false}
              className="text-center"
              style={{
                color: accentColor,
                fontSize: 12 * scale,
                lineHeight: 18 * scale,
                letterSpacing: 2.4 * scale,
              }}
            >
              {eyebrow}
            </Text>
            <Text
              variant="screenTitle"
              allowFontScaling={false}
              numberOfLines={5}
              className="max-w-full text-center"
              style={{
                color: titleColor,
                fontSize: titleSize,
                lineHeight: titleSize * 1.2,
                // Literata's descenders reach below the line box, which numberOfLines clips.
                paddingBottom: titleSize * 0.12,
              }}
            >
              {title}
            </Text>
            <CoverOrnament color={accentColor} scale={scale} />
            {footnote !== undefined && (
              <Text
                allowFontScaling={false}
                className="text-center font-serif-italic"
                style={{
                  color: accentColor,
                  fontSize: 18 * scale,
                  lineHeight: 26 * scale,
                }}
              >
                {footnote}
              </Text>
            )}
          </View>
        </CoverFrame>
      </View>
    </View>
  );
}
