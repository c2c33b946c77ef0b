import type { Category } from './category';
import { UNSET_FLAG, type EnableWinsFlag } from './enable-wins-flag';
import { enableWinsFlagSchema } from './schemas/enable-wins-flag';
import type { Moment } from './moment';
import type { Narration } from './narration';
import type { Person, Relation } from './person';
import type { Photo } from './photo';
import type { PhotoImageRecord } from './photo-image';
import type { RecordKind } from './record';
import type { ReplacedWording } from './replaced-wording';
import type { Story } from './story';

export interface RecordContents {
  story: Story;
  category: Category;
  moment: Moment;
  person: Person;
  relation: Relation;
  photo: Photo;
  photoImage: PhotoImageRecord;
  narration: Narration;
  replacedWording: ReplacedWording;
}

/** The content of any kind, for code that reads it through the kind's description. */
export type Fields = Readonly<Record<string, unknown>>;

/**
 * How two devices' values of a field merge.
 * - `value`: the later edit wins.
 * - `wording`: the same, and a text that the winner had not seen is kept.
 * - `set`: each member of an array of strings merges as a value of its own.
 * - `flag`: an EnableWinsFlag. A kind has at most one.
 * - `group`: the fields of one group merge as one value.
 */
export type MergeRule =
  'value' | 'wording' | 'set' | 'flag' | { group: string };

interface KindDescription<Content> {
  /** The fields that name every record whose purge drops this one. */
  ownerFields: (keyof Content & string)[];
  mergeRules: Record<Exclude<keyof Content, 'id'>, MergeRule>;
  /** Whether files are stored under the record's id. */
  hasFiles: boolean;
}

const DATES = { group: 'dates' };
const FILES = { group: 'files' };

export const KIND_DESCRIPTIONS: {
  [Kind in RecordKind]: KindDescription<RecordContents[Kind]>;
} = {
  story: {
    ownerFields: [],
    hasFiles: false,
    mergeRules: {
      name: 'value',
      isOwnLife: 'value',
      createdAt: 'value',
      uncategorizedUnsearchableFlag: 'flag',
      answeredPromptIds: 'set',
      ownQuestions: 'set',
      subtitle: 'value',
      dedication: 'value',
      coverPhotoId: 'value',
    },
  },
  category: {
    ownerFields: ['storyId'],
    hasFiles: false,
    mergeRules: {
      storyId: 'value',
      name: 'value',
      color: 'value',
      order: 'value',
      unsearchableFlag: 'flag',
    },
  },
  moment: {
    ownerFields: ['storyId'],
    hasFiles: false,
    mergeRules: {
      storyId: 'value',
      title: 'wording',
      text: 'wording',
      startDate: DATES,
      endDate: DATES,
      precision: DATES,
      isApproximate: DATES,
      isSeasonal: DATES,
      place: 'value',
      categoryId: 'value',
      personIds: 'set',
      privateFlag: 'flag',
      sourceId: 'value',
      createdAt: 'value',
    },
  },
  person: {
    ownerFields: ['storyId'],
    hasFiles: false,
    mergeRules: {
      storyId: 'value',
      name: 'wording',
      shortName: 'value',
      birthName: 'value',
      gender: 'value',
      birth: 'value',
      birthPlace: 'value',
      death: 'value',
      isDeceased: 'value',
      note: 'wording',
      listLabel: 'value',
      isSelf: 'value',
      isPlaceholder: 'value',
      importId: 'value',
      createdAt: 'value',
    },
  },
  relation: {
    ownerFields: ['storyId', 'fromPersonId', 'toPersonId'],
    hasFiles: false,
    mergeRules: {
      storyId: 'value',
      fromPersonId: 'value',
      toPersonId: 'value',
      kind: 'value',
      qualifier: 'value',
    },
  },
  photo: {
    ownerFields: ['storyId', 'ownerId'],
    hasFiles: true,
    mergeRules: {
      storyId: 'value',
      ownerId: 'value',
      order: 'value',
      width: FILES,
      height: FILES,
      blurhash: FILES,
      sha256: FILES,
      checksums: FILES,
      takenAt: 'value',
      exifLat: 'value',
      exifLng: 'value',
      caption: 'wording',
      excludeFromPresent: 'value',
    },
  },
  photoImage: {
    ownerFields: ['storyId', 'ownerId', 'photoId'],
    hasFiles: true,
    mergeRules: {
      storyId: 'value',
      ownerId: 'value',
      photoId: 'value',
      width: FILES,
      height: FILES,
      blurhash: FILES,
      checksums: FILES,
      adjustment: FILES,
      createdAt: 'value',
    },
  },
  narration: {
    ownerFields: ['storyId', 'ownerId'],
    hasFiles: true,
    mergeRules: {
      storyId: 'value',
      ownerId: 'value',
      narratorName: 'value',
      text: 'wording',
      recording: 'value',
      sourceId: 'value',
      sourceTextHash: 'value',
      createdAt: 'value',
    },
  },
  replacedWording: {
    ownerFields: ['storyId', 'ownerId', 'momentId'],
    hasFiles: false,
    mergeRules: {
      momentId: 'value',
      storyId: 'value',
      ownerId: 'value',
      field: 'value',
      text: 'value',
      writtenAt: 'value',
      isSeen: 'value',
    },
  },
};

export function listMergeRules(kind: RecordKind): [string, MergeRule][] {
  return Object.entries<MergeRule>(KIND_DESCRIPTIONS[kind].mergeRules);
}

export function listFields(kind: RecordKind, rule: MergeRule): string[] {
  return listMergeRules(kind)
    .filter(([, fieldRule]) => fieldRule === rule)
    .map(([field]) => field);
}

export function getOwnerIds(kind: RecordKind, content: Fields): string[] {
  return KIND_DESCRIPTIONS[kind].ownerFields
    .map(field => content[field])
    .filter(id => typeof id === 'string');
}

export function getContentFlag(
  kind: RecordKind,
  content: Fields,
): EnableWinsFlag {
  const [field] = listFields(kind, 'flag');
  return field ? enableWinsFlagSchema.parse(content[field]) : UNSET_FLAG;
}

export function replaceContentFlag<Content extends Fields>(
  kind: RecordKind,
  content: Content,
  flag: EnableWinsFlag,
): Content {
  const [field] = listFields(kind, 'flag');
  return field ? { ...content, [field]: flag } : content;
}
