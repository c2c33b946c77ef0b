import { Fragment, type ReactNode } from 'react';
import { Circle, Text, type TextProps } from 'react-native-svg';
import { LABEL_METRICS, LABEL_TEXT_OFFSET } from '@/domain/map/labels';
import type { PlacedLabel } from '@/domain/map/tiles';
import { useMapColors } from '@/hooks/places/use-map-colors';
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

export function MapLabels({ labels }: { labels: PlacedLabel[] }): ReactNode {
  const colors = useMapColors();
  return labels.map(({ name, kind, x, y }) => {
    const { fontFamily, color, dotRadius } = LABEL_STYLES[kind];
    const { fontSize } = LABEL_METRICS[kind];
    const isCountry = kind === 'country';
    const textProps: TextProps = {
      x: isCountry ? x : x + LABEL_TEXT_OFFSET,
      y: y + fontSize * BASELINE_SHIFT_EM,
      textAnchor: isCountry ? 'middle' : 'start',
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
