import { PRINT_COLORS, TEXT_STYLES } from '@/theme/storybook-theme';
import {
  createSpacer,
  stackBlocks,
  type Block,
  type LayoutContext,
} from '../layout/page';
import { layoutParagraph, type TextFormat } from '../layout/text';

const TITLE_GAP = 14;
export const KEY_GAP = 8;

/** Sets the title of the tree, the fan or the index, with the gap below it. */
export function layoutSectionTitle(
  title: string,
  { subtitle = '', align }: { subtitle?: string } & Pick<TextFormat, 'align'>,
  { contentSize, measureText }: LayoutContext,
): Block {
  const column = { x: 0, width: contentSize.width, align };
  const { treeTitle, treeCaption } = TEXT_STYLES;
  return stackBlocks([
    layoutParagraph(
      title,
      { ...column, style: treeTitle, color: PRINT_COLORS.text },
      measureText,
    ),
    layoutParagraph(
      subtitle,
      { ...column, style: treeCaption, color: PRINT_COLORS.mutedText },
      measureText,
    ),
    createSpacer(TITLE_GAP),
  ]);
}

/** Sets the small text that explains the tree or the fan, with the gap above it. */
export function layoutSectionKey(
  text: string,
  { contentSize, measureText }: LayoutContext,
): Block {
  const format = {
    x: 0,
    width: contentSize.width,
    align: 'center',
    style: TEXT_STYLES.treeKey,
    color: PRINT_COLORS.mutedText,
  } as const;
  return stackBlocks([
    createSpacer(KEY_GAP),
    layoutParagraph(text, format, measureText),
  ]);
}
