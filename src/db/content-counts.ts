import type { SqlDriver } from '@/services/sql-driver';
import { DamagedDatabaseError } from './errors';
import { readSchemaVersion } from './migrate';

export interface ContentCounts {
  storyCount: number;
  momentCount: number;
  personCount: number;
  photoCount: number;
}

const STORY_IDS = 'select id from stories where deleted_at is null';
const IS_LIVE = `deleted_at is null and story_id in (${STORY_IDS})`;
const MOMENT_IDS = `select id from moments not indexed where ${IS_LIVE}`;
const PERSON_IDS = `select id from people not indexed where ${IS_LIVE} and not is_placeholder`;
const PHOTO_IDS = `select id from photos not indexed where ${IS_LIVE} and owner_id in (${MOMENT_IDS} union all ${PERSON_IDS})`;

/** Counts what is not deleted. It uses only columns that every schema version has. */
export async function readContentCounts(
  driver: SqlDriver,
): Promise<ContentCounts> {
  if ((await readSchemaVersion(driver)) === 0) {
    throw new DamagedDatabaseError('file is empty');
  }
  async function countRows(query: string): Promise<number> {
    const rows = await driver.queryRows(`select count(*) from (${query})`, []);
    return Number(rows[0]?.[0]);
  }
  return {
    storyCount: await countRows(STORY_IDS),
    momentCount: await countRows(MOMENT_IDS),
    personCount: await countRows(PERSON_IDS),
    photoCount: await countRows(PHOTO_IDS),
  };
}
