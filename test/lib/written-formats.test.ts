// A failure here means that a stored format changed. Once a format is released,
// raise its version and add an upgrade step instead of editing its shape.
import { groupBy, mapValues } from 'es-toolkit';
import { gunzipSync, strFromU8 } from 'fflate';
import { BATCH_PREFIX } from '@/lib/sync/object-keys';
import { deleteRecords } from '@/db/records';
import { purgeDeletedRecords } from '@/lib/recently-deleted/purge';
import { backUpToFiles } from '../support/backup';
import { retitleOnBothPhones } from '../support/cloud';
import { addMoment } from '../support/factories';
import { addTestPerson, addTestSelf } from '../support/family-factories';
import { addNarration } from '../support/narrations';
import { editFirstPhoto, storeAdjustedImage } from '../support/photo-images';

const listKeys = (value: object) => Object.keys(value).join(' ');

async function createPhoneWithEveryKind() {
  const { cloud, first, moment, syncPhones } = await retitleOnBothPhones();
  await addNarration(first, moment.id);
  await editFirstPhoto(first, moment.id, {
    adjusted: await storeAdjustedImage(first),
  });
  await addTestPerson(first, 'Tom', {
    kind: 'partner',
    anchorId: (await addTestSelf(first)).id,
  });
  const { id } = await addMoment(first);
  await first.database.write(transaction =>
    deleteRecords(transaction, 'moment', [id]),
  );
  await purgeDeletedRecords(first, 'moment', [id]);
  await syncPhones(first);
  return { cloud, phone: first };
}

it('writes batches in the shape of format 2', async () => {
  const { cloud } = await createPhoneWithEveryKind();

  const [key] = await cloud.listKeys(BATCH_PREFIX);
  const { formatVersion, records } = JSON.parse(
    strFromU8(gunzipSync(cloud.objects.get(key))),
  );

  const { tombstone, ...recordsByKind } = groupBy(
    records,
    ({ kind, content }) => (content ? kind : 'tombstone'),
  );
  expect({
    formatVersion,
    record: listKeys(recordsByKind.story[0]),
    tombstone: listKeys(tombstone[0]),
    version: listKeys(records[0].version),
    history: listKeys(records[0].version.history),
    ...mapValues(recordsByKind, ([{ content }]) => listKeys(content)),
  }).toEqual({
    formatVersion: 2,
    record: 'id version kind content',
    tombstone: 'id version kind content flag ownerIds',
    version: 'deletedAt deletionCount history',
    history: 'base fieldRevisions editIds purgedEditIds purgedDeletionCount',
    story:
      'id name createdAt uncategorizedUnsearchableFlag answeredPromptIds isOwnLife ownQuestions subtitle dedication coverPhotoId',
    category: 'id storyId name color order unsearchableFlag',
    moment:
      'id storyId title text startDate endDate precision isApproximate place categoryId personIds privateFlag createdAt isSeasonal sourceId',
    person:
      'id storyId name gender birth death listLabel isSelf isPlaceholder importId createdAt shortName birthName birthPlace isDeceased note',
    relation: 'id storyId fromPersonId toPersonId kind qualifier',
    photo:
      'id width height blurhash sha256 takenAt exifLat exifLng storyId ownerId order excludeFromPresent checksums caption',
    photoImage:
      'id width height blurhash checksums storyId ownerId photoId adjustment createdAt',
    narration:
      'id storyId ownerId narratorName text recording sourceId sourceTextHash createdAt',
    replacedWording: 'id storyId ownerId momentId field text writtenAt isSeen',
  });
});

it('writes backups in the shape of format 2', async () => {
  const { phone } = await createPhoneWithEveryKind();

  const manifest = JSON.parse(
    strFromU8((await backUpToFiles(phone))['backup.json']),
  );

  expect({
    version: manifest.version,
    manifest: listKeys(manifest),
    story: listKeys(manifest.story),
    category: listKeys(manifest.categories[0]),
    moment: listKeys(manifest.moments[0]),
    person: listKeys(manifest.people[0]),
    relation: listKeys(manifest.relations[0]),
    photo: listKeys(manifest.moments[0].photos[0]),
    adjusted: listKeys(manifest.moments[0].photos[0].adjusted),
    narration: listKeys(manifest.narrations[0]),
    replacedWording: listKeys(manifest.replacedWordings[0]),
  }).toEqual({
    version: 2,
    manifest:
      'format version exportedAt isFamilyCopy story categories moments people relations senderName narrations replacedWordings',
    story:
      'id name createdAt answeredPromptIds isOwnLife ownQuestions subtitle dedication coverPhotoId isUncategorizedSearchable',
    category: 'id name color order isSearchable',
    moment:
      'id title text startDate endDate precision isApproximate place categoryId personIds createdAt isSeasonal sourceId isPrivate photos',
    person:
      'id name gender birth death listLabel isSelf isPlaceholder importId createdAt shortName birthName birthPlace isDeceased note photos',
    relation: 'id fromPersonId toPersonId kind qualifier',
    photo:
      'id width height blurhash sha256 takenAt exifLat exifLng excludeFromPresent checksums caption adjusted back',
    adjusted: 'id width height blurhash checksums adjustment',
    narration:
      'id ownerId narratorName text recording sourceId sourceTextHash createdAt',
    replacedWording: 'id ownerId momentId field text writtenAt isSeen',
  });
});
