import type { ReactNode } from 'react';
import { View } from 'react-native';
import type { CoverStyle } from '@/domain/cover-style';
import type { BookCover } from '@/lib/storybook/book-content';
import { COVER_THEMES } from '@/theme/cover-styles';
import { CoverBackground } from '../covers/CoverBackground';
import { Logo } from '../ui/Logo';
import { Text } from '../ui/Text';
import { BookThumbnail } from './BookThumbnail';

const LONG_TITLE_LENGTH = 24;

interface BookCoverPreviewProps extends Omit<BookCover, 'note'> {
  coverStyle: CoverStyle;
}

/** A miniature of the front cover. It is artwork, so its text does not scale. */
export function BookCoverPreview({
  coverStyle,
  title,
  subtitle,
  photo,
}: BookCoverPreviewProps): ReactNode {
  const { accentColor, titleColor, gradientEdgeColor } =
    COVER_THEMES[coverStyle];
  const titleSize = title.length > LONG_TITLE_LENGTH ? 10 : 15;
  return (
    <View
      role="img"
      accessible
      aria-label="The front cover"
      className="h-[208px] w-[156px] self-center overflow-hidden rounded-md"
      style={{ backgroundColor: gradientEdgeColor }}
    >
      <CoverBackground coverStyle={coverStyle} />
      <View
        className="m-2.5 flex-1 items-center justify-center border-[0.5px] px-1.5"
        style={{ borderColor: accentColor }}
      >
        {photo ? (
          <View
            className="rounded-t-[42px] border-[0.5px] p-0.5"
            style={{ borderColor: accentColor }}
          >
            <BookThumbnail
              photo={photo}
              className="h-[96px] w-[78px] rounded-t-[39px]"
            />
          </View>
        ) : (
          <Logo size={36} color={accentColor} />
        )}
        <Text
          allowFontScaling={false}
          numberOfLines={3}
          className="mt-2 pb-0.5 text-center font-serif-semibold"
          style={{
            color: titleColor,
            fontSize: titleSize,
            lineHeight: titleSize * 1.25,
          }}
        >
          {title}
        </Text>
        {subtitle !== null && (
          <Text
            allowFontScaling={false}
            numberOfLines={2}
            className="text-center font-serif-italic"
            style={{ color: accentColor, fontSize: 8, lineHeight: 11 }}
          >
            {subtitle}
          </Text>
        )}
      </View>
    </View>
  );
}
