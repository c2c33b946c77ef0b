import { clamp, memoize } from 'es-toolkit';
import { formatLifespan } from '@/domain/family/person-text';
import type { TreeLayoutOptions } from '@/domain/family/tree-layout';
import type { Person } from '@/domain/person';
import {
  PRINT_COLORS,
  TEXT_STYLES,
  type TextStyle,
} from '@/theme/storybook-theme';
import {
  createSpacer,
  scaleStyle,
  stackBlocks,
  type Block,
} from '../layout/page';
import { layoutLine, layoutParagraph, type TextFormat } from '../layout/text';
import { layoutAvatar, type FamilyContext } from './avatar';

const AVATAR_SIZE = 32;
const LABEL_GAP = 3;
/** A branch takes the narrowest width that breaks none of its words. */
const NODE_WIDTH = { min: 56, max: 84, step: 4 };
const SPACING = { columnGap: 7, rowGap: 13, laneGap: 3.5 };

/** Sets each person as an avatar above a name, a lifespan and a page reference. */
export class PersonNodes {
  private readonly getMinWidth = memoize((person: Person) =>
    this.findMinWidth(person),
  );
  private readonly getLabelCache = memoize((width: number) =>
    memoize((person: Person) => this.layoutLabel(person, width)),
  );

  /** `scale` is at least 1. */
  constructor(
    private readonly scale: number,
    private readonly context: FamilyContext,
  ) {}

  /** Every node is as large as the longest name of `people` needs, with a free line for a reference. */
  getLayoutOptions(people: Person[]): TreeLayoutOptions {
    const { scale } = this;
    const nodeWidth = Math.max(...people.map(this.getMinWidth));
    const labels = people.map(this.getLabelCache(nodeWidth));
    const labelHeight = Math.max(...labels.map(({ height }) => height));
    const avatarSize = AVATAR_SIZE * scale;
    return {
      columnGap: SPACING.columnGap * scale,
      rowGap: SPACING.rowGap * scale,
      laneGap: SPACING.laneGap * scale,
      avatarSize,
      nodeWidth,
      nodeHeight:
        avatarSize + labelHeight + TEXT_STYLES.treeDetail.lineHeight * scale,
    };
  }

  layoutNode(
    person: Person,
    width: number,
    referencePageNumber: number | undefined,
  ): Block {
    const size = AVATAR_SIZE * this.scale;
    const frame = { x: (width - size) / 2, y: 0, size };
    return stackBlocks([
      { height: size, elements: layoutAvatar(person, frame, this.context) },
      this.getLabelCache(width)(person),
      referencePageNumber === undefined
        ? createSpacer(0)
        : this.layoutReference(referencePageNumber, width),
    ]);
  }

  private findMinWidth({ name }: Person): number {
    const { scale, context } = this;
    const { min, max, step } = NODE_WIDTH;
    const wordWidths = (name.match(/[^ -]+[ -]?/g) ?? []).map(word =>
      context.measureText(word, TEXT_STYLES.treeName),
    );
    const width = Math.ceil(Math.max(0, ...wordWidths) / step) * step;
    return clamp(width, min, max) * scale;
  }

  private layoutLabel(person: Person, width: number): Block {
    const { measureText } = this.context;
    const { text, mutedText } = PRINT_COLORS;
    const nameColor = person.isPlaceholder ? mutedText : text;
    return stackBlocks([
      createSpacer(LABEL_GAP * this.scale),
      layoutParagraph(
        person.name,
        this.getFormat(TEXT_STYLES.treeName, nameColor, width),
        measureText,
      ),
      layoutParagraph(
        formatLifespan(person, 'c.') ?? '',
        this.getFormat(TEXT_STYLES.treeDetail, mutedText, width),
        measureText,
      ),
    ]);
  }

  private layoutReference(pageNumber: number, width: number): Block {
    const { palette, measureText } = this.context;
    const { height, elements } = layoutLine(
      `page ${pageNumber}`,
      this.getFormat(TEXT_STYLES.treeReference, palette.accent, width),
      measureText,
    );
    const link = { kind: 'link', x: 0, y: 0, width, height } as const;
    return { height, elements: [...elements, { ...link, pageNumber }] };
  }

  private getFormat(
    style: TextStyle,
    color: string,
    width: number,
  ): TextFormat {
    const scaledStyle = scaleStyle(style, this.scale);
    return { x: 0, width, align: 'center', style: scaledStyle, color };
  }
}
