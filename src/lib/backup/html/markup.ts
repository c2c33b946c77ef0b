import { escape } from 'es-toolkit';

/** Markup that is safe to insert. Only `html` makes it. */
export interface Markup {
  markup: string;
}

type Value = Markup | Markup[] | string | number | null | undefined | false;

/** A template tag that escapes every string, so the user's text stays text. */
export function html(
  literals: TemplateStringsArray,
  ...values: Value[]
): Markup {
  const parts = literals.map(
    (literal, index) =>
      // The source's indentation would be a third of the file.
      literal.replace(/\n\s+/g, '\n') + renderValue(values[index]),
  );
  return { markup: parts.join('') };
}

function renderValue(value: Value): string {
  if (value === null || value === undefined || value === false) return '';
  if (Array.isArray(value)) return value.map(renderValue).join('');
  return typeof value === 'object' ? value.markup : escape(String(value));
}
