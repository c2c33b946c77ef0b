import { getInitial } from '@/domain/family/person-text';
import type { Point } from '@/domain/geometry';
import type { Person } from '@/domain/person';
import { PRINT_COLORS, TEXT_STYLES } from '@/theme/storybook-theme';
import {
  moveDown,
  scaleStyle,
  type BookPhoto,
  type LayoutContext,
  type PageElement,
} from '../layout/page';
import { cropPhoto, getMaxPhotoSize } from '../layout/photo-crop';
import { layoutLine } from '../layout/text';

/** The size of an initial, as a fraction of the diameter. */
const INITIAL_FRACTION = 0.42;

export interface FamilyContext extends LayoutContext {
  portraitsByPersonId: Map<string, BookPhoto>;
}

/** Sets a round portrait, or an initial when the portrait is missing or too small to print. */
export function layoutAvatar(
  person: Person,
  { x, y, size }: Point & { size: number },
  { portraitsByPersonId, palette, measureText }: FamilyContext,
): PageElement[] {
  const frame = { x, y, width: size, height: size };
  const radius = size / 2;
  const portrait = portraitsByPersonId.get(person.id);
  if (portrait && canFill(portrait, size)) {
    const arc = `A${radius} ${radius} 0 0 1`;
    const clipPath = `M0 ${radius}${arc} ${size} ${radius}${arc} 0 ${radius}Z`;
    return [{ ...cropPhoto(portrait, frame), clipPath }];
  }
  const { treeName } = TEXT_STYLES;
  const initial = layoutLine(
    getInitial(person),
    {
      x,
      width: size,
      align: 'center',
      style: scaleStyle(treeName, (size * INITIAL_FRACTION) / treeName.size),
      color: person.isSelf ? PRINT_COLORS.card : palette.accent,
    },
    measureText,
  );
  const fill = person.isSelf ? palette.accent : palette.tint;
  return [
    { kind: 'box', ...frame, radius, fill },
    ...moveDown(initial, y + (size - initial.height) / 2),
  ];
}

function canFill(portrait: BookPhoto, size: number): boolean {
  const { width, height } = getMaxPhotoSize(portrait);
  return Math.min(width, height) >= size;
}
