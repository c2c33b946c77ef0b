import { PRINT_COLORS, TEXT_STYLES } from '@/theme/storybook-theme';
import type { BookMoment } from '../book-moments';
import { layoutFlowText, toMomentHeading } from './moment-text';
import { layoutRule } from './ornaments';
import { getBaseline, moveDown, type LayoutContext } from './page';
import type { FlowItem } from './page-flow';
import { layoutParagraph } from './text';

const DATE_FRACTION = 0.22;
/** The date's column fits a day and its month on one line. */
const WIDEST_DAY = '30 September ';
const MAX_PLACE_FRACTION = 0.26;
const COLUMN_GAP = 12;
const ROW_PADDING = 8;
const PLACE_OFFSET =
  getBaseline(TEXT_STYLES.listTitle) - getBaseline(TEXT_STYLES.listDetail);
/** Above the first row, when a moment with words or photos precedes it. */
const LIST_GAP = 26;

/** Sets a moment that is only a title as a row: its date, its title and its place. */
export function layoutListRow(
  moment: BookMoment,
  { followsMoment }: { followsMoment: boolean },
  context: LayoutContext,
): FlowItem[] {
  const { contentSize, palette, measureText } = context;
  const { listDate, listTitle, listDetail } = TEXT_STYLES;
  const { width } = contentSize;
  const dateWidth = Math.max(
    width * DATE_FRACTION,
    measureText(WIDEST_DAY, listDate),
  );
  const titleX = dateWidth + COLUMN_GAP;
  const placeWidth =
    moment.place === ''
      ? 0
      : Math.min(
          measureText(`${moment.place} `, listDetail),
          width * MAX_PLACE_FRACTION,
        );
  const titleWidth = width - titleX - placeWidth - COLUMN_GAP;
  const title = layoutParagraph(
    moment.title,
    {
      x: titleX,
      width: titleWidth,
      style: listTitle,
      color: PRINT_COLORS.text,
      align: 'left',
    },
    measureText,
  );
  const date = layoutParagraph(
    moment.date,
    { x: 0, width: dateWidth, style: listDate, color: palette.accent },
    measureText,
  );
  const detailFormat = { style: listDetail, color: PRINT_COLORS.mutedText };
  const place = layoutParagraph(
    moment.place,
    {
      ...detailFormat,
      x: width - placeWidth,
      width: placeWidth,
      align: 'right',
    },
    measureText,
  );
  const row = {
    height:
      ROW_PADDING +
      Math.max(date.height, title.height, PLACE_OFFSET + place.height),
    elements: [
      layoutRule(width),
      ...moveDown(date, ROW_PADDING),
      ...moveDown(title, ROW_PADDING),
      ...moveDown(place, ROW_PADDING + PLACE_OFFSET),
    ],
    gapAbove: followsMoment ? LIST_GAP : ROW_PADDING,
    keepsWithNext: moment.peopleText !== '',
    heading: toMomentHeading(moment),
  };
  const peopleItems = layoutFlowText(
    moment.peopleText,
    { ...detailFormat, x: titleX, width: width - titleX },
    0,
    context,
  );
  return [row, ...peopleItems];
}
