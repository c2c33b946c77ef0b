import { THEME_COLORS } from './colors';
import { COVER_THEMES } from './cover-styles';

const colors = THEME_COLORS.light;
const cover = COVER_THEMES.forestBrass;
const printedCover = COVER_THEMES.antiqueGold;

/** Styles the index.html of a backup, with only the reader's own fonts. */
export const STORY_PAGE_STYLESHEET = `
* { box-sizing: border-box; margin: 0; }
body {
  background: ${colors.background}; color: ${colors.foreground};
  font: 1.15rem/1.65 Literata, 'Iowan Old Style', 'Palatino Linotype', Palatino, Georgia, serif;
  overflow-wrap: anywhere;
}
h1, h2, h3 { font-weight: 600; line-height: 1.2; text-wrap: balance; }
.label, nav, footer, .generation p { font-family: Inter, system-ui, sans-serif; }
.label { font-size: 0.75rem; font-weight: 600; letter-spacing: 0.12em; text-transform: uppercase; }

header {
  display: grid; min-height: 82vh; padding: clamp(1rem, 3vw, 2rem); color: ${cover.accentColor};
  background: radial-gradient(${cover.gradientCenterColor}, ${cover.gradientEdgeColor});
}
.frame {
  display: grid; gap: 1.25rem; place-content: center; justify-items: center;
  padding: 3rem 1.5rem; border: 5px double; text-align: center;
}
.frame svg { width: 6rem; }
h1 { color: ${cover.titleColor}; font-size: clamp(2.25rem, 7vw, 4.25rem); }
.subtitle { font-size: 1.5rem; font-style: italic; }

nav {
  position: sticky; top: 0; display: flex; justify-content: safe center; overflow-x: auto;
  background: ${colors.background}; border-bottom: 1px solid ${colors.border};
}
nav a { flex: none; padding: 0.8rem 0.9rem; color: ${colors.primary}; font-size: 0.95rem; font-weight: 600; text-decoration: none; }
nav a:hover { background: ${colors.accent}; }

main { max-width: 46rem; margin: auto; padding: 0 1.25rem; }
h2 { display: flex; align-items: center; gap: 1.25rem; padding: 5rem 0 2.5rem; color: ${colors.primary}; font-size: 2.25rem; white-space: nowrap; }
h2::before, h2::after { content: ''; flex: 1; border-top: 1px solid ${cover.accentColor}; }
article + article { margin-top: 4rem; }
article h3 { margin: 0.3rem 0; font-size: 1.65rem; }
.details { color: ${colors.mutedForeground}; font-size: 1rem; font-style: italic; }
.text, .text + .details, .narration + .details, .photos + .details { margin-top: 0.9rem; }
.text { white-space: pre-line; }
.narration { margin-top: 1.5rem; }
.narration .label { color: ${colors.primary}; }
.narration .label + .text { margin-top: 0.3rem; }
audio { display: block; width: 100%; margin-top: 0.5rem; }
.photos { --max-height: 32rem; display: flex; flex-wrap: wrap; justify-content: center; gap: 0.75rem; margin: 1.25rem 0; }
.photos figure { margin: 0; min-width: 0; text-align: center; flex: calc(var(--ratio) * 100) 1 calc(var(--ratio) * 11rem); max-width: calc(var(--ratio) * var(--max-height)); }
/* Four photos make two rows of two. */
.photos:has(figure:nth-child(4)) { row-gap: 0.375rem; }
.photos:has(figure:nth-child(4))::after { content: ''; order: 1; width: 100%; }
.photos figure:nth-child(n + 3) { order: 2; }
.photos img { display: block; width: 100%; height: auto; border: 0.45rem solid ${colors.card}; box-shadow: 0 1px 6px ${colors.control}; }
figcaption, .photos .hint { display: block; margin: 0.5rem 0 0; color: ${colors.mutedForeground}; font-size: 0.85rem; line-height: 1.4; }

.generation { display: grid; grid-template-columns: repeat(auto-fill, minmax(min(17rem, 100%), 1fr)); gap: 1.5rem; padding: 1.75rem 0; }
.generation + .generation { border-top: 1px solid ${colors.border}; }
.generation li { display: flex; gap: 1rem; break-inside: avoid; }
.generation h3 { font-size: 1.15rem; }
.generation p { color: ${colors.mutedForeground}; font-size: 0.85rem; line-height: 1.5; }
.generation .note { margin-top: 0.35rem; color: inherit; font-family: inherit; font-size: 0.95rem; white-space: pre-line; }
.portrait {
  flex: none; display: grid; place-content: center; width: 4rem; height: 4rem; border-radius: 50%; object-fit: cover;
  background: ${colors.accent}; color: ${colors.accentForeground}; font-size: 1.6rem;
}
footer { padding: 5rem 1.25rem 3rem; color: ${colors.mutedForeground}; font-size: 0.85rem; text-align: center; }

@page { margin: 20mm; }
@media print {
  html { font-size: 10pt; }
  body, header { background: none; }
  nav, .hint, .photos .hint, audio { display: none; }
  header { height: 99vh; padding: 0; color: ${printedCover.accentColor}; }
  h1 { color: ${printedCover.titleColor}; }
  main { max-width: none; padding: 0; }
  section { break-before: page; }
  h2 { padding: 0 0 2rem; break-after: avoid; }
  article { break-inside: avoid; }
  article + article { margin-top: 2.5rem; }
  .photos { --max-height: 62mm; }
  .photos img { border: 0; box-shadow: none; }
  footer { padding: 2rem 0 0; }
}
`;
