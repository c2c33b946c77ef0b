import { Fragment, type ReactNode } from 'react';
import { Circle, Text, type TextProps } from 'react-native-svg';
import {
  LABEL_METRICS,
  LABEL_TEXT_OFFSET,
  type PlacedLabel,
} from '@/domain/map/labels';
import { useMapColors } from '@/hooks/map/use-map-colors';
import { FONT_FAMILIES } from '@/theme/fonts';

const LABEL_STYLES = {
  country: {
    fontFamily: FONT_FAMILIES.sansSemibold,
    color: 'countryLabel',
    dotRadius: 0,
  },
  city: {
    fontFamily: FONT_FAMILIES.sansSemibold,
    color: 'cityLabel',
    dotRadius: 3,
  },
  town: {
    fontFamily: FONT_FAMILIES.sansMedium,
    color: 'label',
    dotRadius: 2.2,
  },
} as const;

/** Moves the baseline so that the capitals are centered on the anchor. */
const BASELINE_SHIFT_EM = 0.36;

function getTextAlignment({ kind, isFlipped }: PlacedLabel): {
  offsetX: number;
  textAnchor: TextProps['textAnchor'];
} {
  if (kind === 'country') return { offsetX: 0, textAnchor: 'middle' };
  return isFlipped
    ? { offsetX: -LABEL_TEXT_OFFSET, textAnchor: 'end' }
    : { offsetX: LABEL_TEXT_OFFSET, textAnchor: 'start' };
}

export function MapLabels({ labels }: { labels: PlacedLabel[] }): ReactNode {
  const colors = useMapColors();
  return labels.map(label => {
    const { name, kind, x, y, textShiftY = 0, textScale = 1 } = label;
    const { fontFamily, color, dotRadius } = LABEL_STYLES[kind];
    const fontSize = LABEL_METRICS[kind].fontSize * textScale;
    const isCountry = kind === 'country';
    const { offsetX, textAnchor } = getTextAlignment(label);
    const textProps: TextProps = {
      textAnchor,
      transform: `translate(${x + offsetX} ${y + textShiftY + fontSize * BASELINE_SHIFT_EM})`,
      fontFamily,
      fontSize,
      children: isCountry ? name.toUpperCase() : name,
    };
    return (
      <Fragment key={`${x}/${y}`}>
        {!isCountry && (
          <Circle cx={x} cy={y} r={dotRadius} fill={colors[color]} />
        )}
        <Text
          {...textProps}
          fill="none"
          stroke={colors.land}
          strokeOpacity={0.8}
          strokeWidth={2.5}
          strokeLinejoin="round"
        />
        <Text {...textProps} fill={colors[color]} />
      </Fragment>
    );
  });
}
