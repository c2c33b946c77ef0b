import { keyBy } from 'es-toolkit';
import {
  type BackupMoment,
  type BackupPhoto,
  type Manifest,
} from '@/domain/backup/manifest';
import { formatMomentDate } from '@/domain/dates';
import { joinDetails, joinWithAnd } from '@/domain/text';
import { getPhotoFileName } from '@/domain/photo';
import { html, type Markup } from './markup';

export function createMomentRenderer(
  manifest: Manifest,
  photoFileNames: Set<string>,
): (moment: BackupMoment) => Markup {
  const categoriesById = keyBy(manifest.categories, ({ id }) => id);
  const peopleById = keyBy(manifest.people, ({ id }) => id);

  return moment => {
    const category = categoriesById[moment.categoryId ?? ''];
    const label = joinDetails([
      category?.name,
      moment.isPrivate ? 'Private' : null,
    ]);
    const names = moment.personIds.flatMap(id => peopleById[id]?.name ?? []);
    const photos = moment.photos.filter(({ id }) =>
      photoFileNames.has(getPhotoFileName(id, 'full')),
    );
    const paragraphs = moment.text.split(/\n\s*\n/).filter(Boolean);
    return html`<article>
      <p class="label" style="color: ${category?.color ?? 'inherit'}">
        ${label}
      </p>
      <h3 dir="auto">${moment.title}</h3>
      <p class="details">
        ${joinDetails([formatMomentDate(moment), moment.place?.label])}
      </p>
      ${
        photos.length > 0 &&
        html`<div class="photos">
          ${photos.map(photo => renderPhoto(photo, moment.title))}
        </div>`
      }
      ${paragraphs.map(text => html`<p class="text" dir="auto">${text}</p>`)}
      ${
        names.length > 0 &&
        html`<p class="details">With ${joinWithAnd(names)}</p>`
      }
    </article>`;
  };
}

/** A photo's share of its row is its aspect ratio, so a row has one height and crops nothing. */
function renderPhoto(photo: BackupPhoto, title: string): Markup {
  const fileName = getPhotoFileName(photo.id, 'full');
  const ratio = (photo.width / photo.height).toFixed(3);
  return html`<a href="${fileName}" style="--ratio: ${ratio}"
    ><img
      src="${fileName}"
      width="${photo.width}"
      height="${photo.height}"
      alt="${title}"
      loading="lazy"
  /></a>`;
}
