import type { SqlDriver } from '@/services/sql-driver';
import { DamagedDatabaseError } from './errors';
import { readSchemaVersion } from './migrate';

export interface ContentCounts {
  storyCount: number;
  momentCount: number;
  personCount: number;
  photoCount: number;
}

const IS_COUNTED = 'deleted_at is null and id not in excluded_ids';
const STORY_IDS = `select id from stories where ${IS_COUNTED}`;
const IS_LIVE = `${IS_COUNTED} and story_id in (${STORY_IDS})`;
const MOMENT_IDS = `select id from moments not indexed where ${IS_LIVE}`;
const PERSON_IDS = `select id from people not indexed where ${IS_LIVE} and not is_placeholder`;
const PHOTO_IDS = `select id from photos not indexed where ${IS_LIVE} and owner_id in (${MOMENT_IDS} union all ${PERSON_IDS})`;

/** Counts what is neither deleted nor in `excludedIds`. It uses only columns that every schema version has. */
export async function readContentCounts(
  driver: SqlDriver,
  excludedIds: string[],
): Promise<ContentCounts> {
  if ((await readSchemaVersion(driver)) === 0) {
    throw new DamagedDatabaseError('file is empty');
  }
  async function countRows(query: string): Promise<number> {
    const rows = await driver.queryRows(
      `with excluded_ids as (select value from json_each(?)) select count(*) from (${query})`,
      [JSON.stringify(excludedIds)],
    );
    return Number(rows[0]?.[0]);
  }
  return {
    storyCount: await countRows(STORY_IDS),
    momentCount: await countRows(MOMENT_IDS),
    personCount: await countRows(PERSON_IDS),
    photoCount: await countRows(PHOTO_IDS),
  };
}
