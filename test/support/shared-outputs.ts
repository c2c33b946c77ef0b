import { range } from 'es-toolkit';
import { strFromU8, unzipSync } from 'fflate';
import { listCategories } from '@/db/repositories/categories';
import { listMomentsByIds } from '@/db/repositories/moments';
import { WHOLE_STORY } from '@/domain/moment-selection/scope';
import { createSelection } from '@/domain/moment-selection/selection';
import { planSlideshow } from '@/domain/present/plan/slideshow-plan';
import { isShareable } from '@/domain/shareable-story';
import { exportGedcom } from '@/lib/gedcom/export-gedcom';
import { getPhotoPath } from '@/lib/photos/photo-files';
import { readSlideContent } from '@/lib/present/read-slide-content';
import { loadCardLayout } from '@/lib/share-card/load-card-layout';
import {
  findShareableMoment,
  summarizeShareableMoments,
} from '@/lib/shareable-story';
import { backUpToFiles, type ZipFiles } from './backup';
import { PUBLIC_WORD, type MarkedStory } from './marked-story';
import { listEmbeddedJpegs, readPdf } from './read-pdf';
import { buildSlideshow } from './slideshow-plan';
import { sendMoments } from './relatives';
import { makeBookFile, makeCoverFile } from './storybook';
import { makeTestVideo } from './video';

/** Everything that a recipient could read or see. */
interface OutputContent {
  text: string;
  images: Uint8Array[];
}

/** Each output for other people, made with default options. Add every new output here. */
export const SHARED_OUTPUTS: Record<
  string,
  (story: MarkedStory) => Promise<OutputContent>
> = {
  storybook: async story => readPdfFile(await makeBookFile(story)),
  'print-shop interior': async story =>
    readPdfFile(await makeBookFile(story, { quality: 'printShop' })),
  'print-shop cover': readPrintShopCover,
  'family copy': readFamilyCopy,
  'sent file': readSentFile,
  slideshows: readSlideshows,
  video: readVideo,
  'share cards': readShareCards,
  'GEDCOM file': readGedcomFile,
};

/** Chooses the photo of a Private moment as the cover, where there is one. */
async function readPrintShopCover(story: MarkedStory) {
  const moments = await story.database.read(connection =>
    listMomentsByIds(connection, story.momentIds),
  );
  const [privatePhoto] = moments
    .filter(moment => !isShareable(moment, { includesPrivate: false }))
    .flatMap(({ photos }) => photos);
  return readPdfFile(
    await makeCoverFile(story, {
      subtitle: PUBLIC_WORD,
      coverPhotoId: privatePhoto?.id ?? null,
    }),
  );
}

async function readPdfFile({ bytes }: { bytes: Uint8Array }) {
  const { text, bookmarks } = await readPdf(bytes);
  return {
    text: text + JSON.stringify(bookmarks) + strFromU8(bytes, true),
    images: await listEmbeddedJpegs(bytes),
  };
}

async function readFamilyCopy(story: MarkedStory) {
  return readZipFiles(await backUpToFiles(story, { isFamilyCopy: true }));
}

/** Chooses every moment, without the confirmation that a Private one needs. */
async function readSentFile(story: MarkedStory) {
  const scope = { kind: 'moments', momentIds: story.momentIds } as const;
  return readZipFiles(unzipSync(await sendMoments(story, 'Peter', { scope })));
}

function readZipFiles(zipFiles: ZipFiles) {
  const files = Object.entries(zipFiles);
  return {
    text: files.map(([name, bytes]) => name + strFromU8(bytes, true)).join(),
    images: files
      .filter(([name]) => name.endsWith('.jpg'))
      .map(([, bytes]) => bytes),
  };
}

/** Presents the whole story, then each category. */
async function readSlideshows(story: MarkedStory) {
  const { database, fileSystem, storyId } = story;
  const shows = await database.read(async connection => {
    const scopes = (await listCategories(connection, storyId)).map(
      ({ id }) => ({ kind: 'category', categoryId: id }) as const,
    );
    return Promise.all(
      [WHOLE_STORY, ...scopes].map(async scope => {
        const selection = createSelection(storyId, { scope });
        const summary = await summarizeShareableMoments(connection, selection);
        const slots = await Promise.all(
          range(story.momentIds.length).map(index =>
            readSlideContent({ connection, fileSystem }, selection, index),
          ),
        );
        const contents = slots.filter(content => content !== null);
        const plan = planSlideshow(
          buildSlideshow(contents, { showsWords: true }),
        );
        return { summary, contents, plan };
      }),
    );
  });
  const photos = shows
    .flatMap(show => show.contents)
    .flatMap(content => content.photos);
  return {
    text: JSON.stringify(shows),
    images: await readPhotos(story, photos),
  };
}

async function readVideo(story: MarkedStory) {
  const { plan, textsByPath } = await makeTestVideo(story);
  const photos = [...story.videoEncoder.bytesByPath].filter(([path]) =>
    path.endsWith('.jpg'),
  );
  return {
    text: JSON.stringify([plan, ...textsByPath.values()]),
    images: photos.map(([, bytes]) => bytes),
  };
}

/** Asks for a card of every moment, without the confirmation that a Private one needs. */
async function readShareCards(story: MarkedStory) {
  const layoutCard = await loadCardLayout(story.assetReader);
  const results = await story.database.read(connection =>
    Promise.all(
      story.momentIds.map(id =>
        findShareableMoment(connection, id, { includesPrivate: false }),
      ),
    ),
  );
  const moments = results.filter(moment => moment !== null);
  const layouts = moments.flatMap(moment =>
    [null, ...moment.photos].map(photo =>
      layoutCard(moment, {
        coverStyle: 'forestBrass',
        photo,
        showsWholePhoto: true,
        showsWords: true,
      }),
    ),
  );
  return {
    text: JSON.stringify(layouts),
    images: await readPhotos(
      story,
      moments.flatMap(moment => moment.photos),
    ),
  };
}

async function readGedcomFile(story: MarkedStory) {
  await exportGedcom(story, { id: story.storyId, name: 'My story' });
  const [{ bytes }] = story.fileExporter.exportedFiles;
  return { text: strFromU8(bytes), images: [] };
}

function readPhotos({ fileSystem }: MarkedStory, photos: { id: string }[]) {
  return Promise.all(
    photos.map(({ id }) =>
      fileSystem.readBytes(getPhotoPath(fileSystem, id, 'full')),
    ),
  );
}
