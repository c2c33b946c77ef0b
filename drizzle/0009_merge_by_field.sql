CREATE TABLE `replaced_wordings` (
	`id` text PRIMARY KEY NOT NULL,
	`deleted_at` integer,
	`deletion_count` integer NOT NULL,
	`history` text NOT NULL,
	`batch_key` text,
	`row_checksum` text,
	`deletion_seen_at` integer,
	`story_id` text NOT NULL,
	`owner_id` text NOT NULL,
	`field` text NOT NULL,
	`text` text NOT NULL,
	`written_at` integer NOT NULL,
	`is_seen` integer NOT NULL
);
--> statement-breakpoint
CREATE INDEX `replaced_wordings_owner` ON `replaced_wordings` (`owner_id`);
--> statement-breakpoint
ALTER TABLE `stories` ADD `history` text DEFAULT '' NOT NULL;
--> statement-breakpoint
-- A row's one version becomes the revision of every format 1 field. No other device has seen a row that no batch holds.
UPDATE `stories` SET `history` = json_object(
	'base', json_object('time', `updated_at`, 'id', `revision_id`),
	'fieldRevisions', json_object(
		'isOwnLife', json_object('time', 0, 'id', '')
	),
	'editIds', json(iif(`batch_key` IS NULL AND `deleted_at` IS NULL, json_array(`revision_id`), '[]')),
	'purgedEditIds', json_array(),
	'purgedDeletionCount', 0
);
--> statement-breakpoint
ALTER TABLE `stories` DROP COLUMN `updated_at`;
--> statement-breakpoint
ALTER TABLE `stories` DROP COLUMN `revision_id`;
--> statement-breakpoint
ALTER TABLE `categories` ADD `history` text DEFAULT '' NOT NULL;
--> statement-breakpoint
UPDATE `categories` SET `history` = json_object(
	'base', json_object('time', `updated_at`, 'id', `revision_id`),
	'fieldRevisions', json_object(),
	'editIds', json(iif(`batch_key` IS NULL AND `deleted_at` IS NULL, json_array(`revision_id`), '[]')),
	'purgedEditIds', json_array(),
	'purgedDeletionCount', 0
);
--> statement-breakpoint
ALTER TABLE `categories` DROP COLUMN `updated_at`;
--> statement-breakpoint
ALTER TABLE `categories` DROP COLUMN `revision_id`;
--> statement-breakpoint
ALTER TABLE `moments` ADD `history` text DEFAULT '' NOT NULL;
--> statement-breakpoint
UPDATE `moments` SET `history` = json_object(
	'base', json_object('time', `updated_at`, 'id', `revision_id`),
	'fieldRevisions', json_object(),
	'editIds', json(iif(`batch_key` IS NULL AND `deleted_at` IS NULL, json_array(`revision_id`), '[]')),
	'purgedEditIds', json_array(),
	'purgedDeletionCount', 0
);
--> statement-breakpoint
ALTER TABLE `moments` DROP COLUMN `updated_at`;
--> statement-breakpoint
ALTER TABLE `moments` DROP COLUMN `revision_id`;
--> statement-breakpoint
ALTER TABLE `people` ADD `history` text DEFAULT '' NOT NULL;
--> statement-breakpoint
UPDATE `people` SET `history` = json_object(
	'base', json_object('time', `updated_at`, 'id', `revision_id`),
	'fieldRevisions', json_object(
		'shortName', json_object('time', 0, 'id', ''),
		'birthName', json_object('time', 0, 'id', ''),
		'birthPlace', json_object('time', 0, 'id', ''),
		'isDeceased', json_object('time', 0, 'id', ''),
		'note', json_object('time', 0, 'id', '')
	),
	'editIds', json(iif(`batch_key` IS NULL AND `deleted_at` IS NULL, json_array(`revision_id`), '[]')),
	'purgedEditIds', json_array(),
	'purgedDeletionCount', 0
);
--> statement-breakpoint
ALTER TABLE `people` DROP COLUMN `updated_at`;
--> statement-breakpoint
ALTER TABLE `people` DROP COLUMN `revision_id`;
--> statement-breakpoint
ALTER TABLE `relations` ADD `history` text DEFAULT '' NOT NULL;
--> statement-breakpoint
UPDATE `relations` SET `history` = json_object(
	'base', json_object('time', `updated_at`, 'id', `revision_id`),
	'fieldRevisions', json_object(
		'qualifier', json_object('time', 0, 'id', '')
	),
	'editIds', json(iif(`batch_key` IS NULL AND `deleted_at` IS NULL, json_array(`revision_id`), '[]')),
	'purgedEditIds', json_array(),
	'purgedDeletionCount', 0
);
--> statement-breakpoint
ALTER TABLE `relations` DROP COLUMN `updated_at`;
--> statement-breakpoint
ALTER TABLE `relations` DROP COLUMN `revision_id`;
--> statement-breakpoint
ALTER TABLE `photos` ADD `history` text DEFAULT '' NOT NULL;
--> statement-breakpoint
UPDATE `photos` SET `history` = json_object(
	'base', json_object('time', `updated_at`, 'id', `revision_id`),
	'fieldRevisions', json_object(
		'checksums', json_object('time', 0, 'id', '')
	),
	'editIds', json(iif(`batch_key` IS NULL AND `deleted_at` IS NULL, json_array(`revision_id`), '[]')),
	'purgedEditIds', json_array(),
	'purgedDeletionCount', 0
);
--> statement-breakpoint
ALTER TABLE `photos` DROP COLUMN `updated_at`;
--> statement-breakpoint
ALTER TABLE `photos` DROP COLUMN `revision_id`;
--> statement-breakpoint
ALTER TABLE `tombstones` ADD `history` text DEFAULT '' NOT NULL;
--> statement-breakpoint
ALTER TABLE `tombstones` ADD `flag` text DEFAULT '' NOT NULL;
--> statement-breakpoint
ALTER TABLE `tombstones` ADD `owner_ids` text DEFAULT '[]' NOT NULL;
--> statement-breakpoint
UPDATE `tombstones` SET `deleted_at` = NULL, `deletion_count` = 0 WHERE `deletion_count` < 0;
--> statement-breakpoint
UPDATE `tombstones` SET `flag` = json_object('activeIds', json_array(`revision_id`), 'clearedIds', json_array()), `history` = json_object(
	'base', json_object('time', 0, 'id', ''),
	'fieldRevisions', json_object(),
	'editIds', json_array(),
	'purgedEditIds', json_array(),
	'purgedDeletionCount', `deletion_count`
);
--> statement-breakpoint
ALTER TABLE `tombstones` DROP COLUMN `updated_at`;
--> statement-breakpoint
ALTER TABLE `tombstones` DROP COLUMN `revision_id`;
--> statement-breakpoint
-- An earlier version held both texts. Each that differs from the moment's becomes a record, and the title's id differs in its first digit.
INSERT INTO `replaced_wordings` (`id`, `story_id`, `owner_id`, `field`, `text`, `written_at`, `is_seen`, `deletion_count`, `history`)
SELECT wording.id, moments.story_id, moments.id, wording.field, wording.text, wording.written_at, 1, 0, json_object(
	'base', json_object('time', wording.written_at, 'id', wording.id),
	'fieldRevisions', json_object(),
	'editIds', json_array(),
	'purgedEditIds', json_array(),
	'purgedDeletionCount', 0
)
FROM (
	SELECT id, moment_id, 'text' AS field, text, written_at FROM earlier_versions
	UNION ALL
	SELECT iif(id LIKE '0%', '1', '0') || substr(id, 2), moment_id, 'title', title, written_at FROM earlier_versions
) AS wording JOIN moments ON moments.id = wording.moment_id
WHERE wording.text NOT IN ('', iif(wording.field = 'title', moments.title, moments.text))
GROUP BY moments.id, wording.field, wording.text;
--> statement-breakpoint
ALTER TABLE `categories` ADD `row_checksum` text;
--> statement-breakpoint
ALTER TABLE `moments` ADD `row_checksum` text;
--> statement-breakpoint
ALTER TABLE `people` ADD `row_checksum` text;
--> statement-breakpoint
ALTER TABLE `photos` ADD `row_checksum` text;
--> statement-breakpoint
ALTER TABLE `relations` ADD `row_checksum` text;
--> statement-breakpoint
ALTER TABLE `stories` ADD `row_checksum` text;
--> statement-breakpoint
ALTER TABLE `tombstones` ADD `row_checksum` text;
--> statement-breakpoint
DROP TABLE `earlier_versions`;
