import { groupBy } from 'es-toolkit';
import { formatBackupCounts, formatDay } from '@/domain/backup/backup-text';
import { countManifest, type Manifest } from '@/domain/backup/manifest';
import { formatDecade, getDecade } from '@/domain/dates';
import { getSubtitle } from '@/domain/story-subtitle';
import { STORY_PAGE_STYLESHEET } from '@/theme/story-page-stylesheet';
import { LOGO_RINGS, LOGO_SIZE } from '@/theme/logo';
import { renderFamily } from './family-section';
import { html, type Markup } from './markup';
import { createMomentRenderer } from './moment-article';

/** A tap on a sent file in the iPhone's Files app unzips it, and so leads here. */
const RECEIVE_HINT = html`<p class="hint">
  Have Heartwood? On its timeline, tap More, then From a relative, and choose
  the zip file.
</p>`;

/** Renders index.html, which needs no script and no network. */
export function renderStoryPage(
  manifest: Manifest,
  fileNames: Set<string>,
): string {
  const renderMoment = createMomentRenderer(manifest, fileNames);
  // Integer keys are listed in ascending order.
  const decades = Object.entries(
    groupBy(manifest.moments, moment => getDecade(moment.startDate)),
  ).map(([decade, moments]) => ({
    label: formatDecade(Number(decade)),
    moments,
  }));
  const familySection = renderFamily(manifest, fileNames);

  return html`<!doctype html>
    <html lang="en-GB">
      <head>
        <meta charset="utf-8" />
        <meta name="viewport" content="width=device-width, initial-scale=1" />
        <title>${manifest.story.name}</title>
        ${{ markup: `<style>${STORY_PAGE_STYLESHEET}</style>` }}
      </head>
      <body>
        ${renderCover(manifest)}
        <nav aria-label="Contents">
          ${decades.map(({ label }) => html`<a href="#${label}">${label}</a>`)}
          ${familySection && html`<a href="#family">Family</a>`}
        </nav>
        <main>
          ${decades.map(
            ({ label, moments }) =>
              html`<section id="${label}">
                <h2>The ${label}</h2>
                ${moments.map(renderMoment)}
              </section>`,
          )}
          ${familySection}
        </main>
        <footer>
          <p>
            Kept with Heartwood · ${formatDay(Date.parse(manifest.exportedAt))}
          </p>
          <p class="hint">
            No pictures? Unzip the whole file first, and open this page from the
            folder it makes.
          </p>
          ${manifest.senderName === null ? null : RECEIVE_HINT}
        </footer>
      </body>
    </html>`.markup;
}

function renderCover(manifest: Manifest): Markup {
  const subtitle = getSubtitle(
    manifest.story,
    manifest.people.find(({ isSelf }) => isSelf),
  );
  const rings = LOGO_RINGS.map(
    ({ path, isFilled, strokeWidth }) =>
      html`<path
        d="${path}"
        fill="${isFilled ? 'currentColor' : 'none'}"
        stroke="currentColor"
        stroke-width="${strokeWidth}"
      />`,
  );
  return html`<header>
    <div class="frame">
      <svg viewBox="0 0 ${LOGO_SIZE} ${LOGO_SIZE}" aria-hidden="true">
        ${rings}
      </svg>
      <h1 dir="auto">${manifest.story.name}</h1>
      <p class="subtitle" dir="auto">${subtitle ?? ''}</p>
      <p class="label">${formatBackupCounts(countManifest(manifest))}</p>
    </div>
  </header>`;
}
