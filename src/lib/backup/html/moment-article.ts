import { groupBy, keyBy } from 'es-toolkit';
import { getAttachmentFileName } from '@/domain/attachment';
import {
  type BackupMoment,
  type BackupNarration,
  type BackupPhoto,
  type Manifest,
} from '@/domain/backup/manifest';
import { formatMomentDate } from '@/domain/dates';
import { formatByline } from '@/domain/narrator';
import { joinDetails, joinWithAnd } from '@/domain/text';
import { getPhotoFileName } from '@/domain/photo';
import { getShownImage, type StoredImage } from '@/domain/photo-image';
import { html, type Markup } from './markup';

export function createMomentRenderer(
  manifest: Manifest,
  fileNames: Set<string>,
): (moment: BackupMoment) => Markup {
  const categoriesById = keyBy(manifest.categories, ({ id }) => id);
  const peopleById = keyBy(manifest.people, ({ id }) => id);
  const self = manifest.people.find(person => person.isSelf);
  const narrationsByOwner = groupBy(
    manifest.narrations,
    ({ ownerId }) => ownerId,
  );

  return moment => {
    const category = categoriesById[moment.categoryId ?? ''];
    const label = joinDetails([
      category?.name,
      moment.isPrivate ? 'Private' : null,
    ]);
    const names = moment.personIds.flatMap(id => peopleById[id]?.name ?? []);
    const photos = moment.photos.filter(photo =>
      fileNames.has(
        getPhotoFileName(getShownImage<StoredImage>(photo).id, 'full'),
      ),
    );
    const narrations = narrationsByOwner[moment.id] ?? [];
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
          ${photos.map(photo => renderPhoto(photo, moment.title, fileNames))}
        </div>`
      }
      ${renderParagraphs(moment.text)}
      ${narrations.map(narration => renderNarration(narration, formatByline(narration, narrations, self), fileNames))}
      ${
        names.length > 0 &&
        html`<p class="details">With ${joinWithAnd(names)}</p>`
      }
    </article>`;
  };
}

function renderParagraphs(text: string): Markup[] {
  return text
    .split(/\n\s*\n/)
    .filter(Boolean)
    .map(paragraph => html`<p class="text" dir="auto">${paragraph}</p>`);
}

function renderNarration(
  { id, text }: BackupNarration,
  byline: string | null,
  fileNames: Set<string>,
): Markup {
  const fileName = getAttachmentFileName(id, 'audio');
  return html`<div class="narration">
    ${byline !== null && html`<p class="label" dir="auto">${byline}</p>`}
    ${fileNames.has(fileName) && html`<audio controls preload="none" src="${fileName}"></audio>`}
    ${renderParagraphs(text)}
  </div>`;
}

/** A photo's share of its row is its aspect ratio, so a row has one height and crops nothing. */
function renderPhoto(
  photo: BackupPhoto,
  title: string,
  fileNames: Set<string>,
): Markup {
  const { id, width, height } = getShownImage<StoredImage>(photo);
  const fileName = getPhotoFileName(id, 'full');
  const backFileName = photo.back && getPhotoFileName(photo.back.id, 'full');
  const ratio = (width / height).toFixed(3);
  return html`<figure style="--ratio: ${ratio}">
    <a href="${fileName}"
      ><img
        src="${fileName}"
        width="${width}"
        height="${height}"
        alt="${title}"
        loading="lazy"
    /></a>
    ${photo.caption !== '' && html`<figcaption dir="auto">${photo.caption}</figcaption>`}
    ${backFileName !== null && fileNames.has(backFileName) && html`<a class="hint" href="${backFileName}">See the back</a>`}
  </figure>`;
}
