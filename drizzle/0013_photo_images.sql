CREATE TABLE `photo_images` (
	`id` text PRIMARY KEY NOT NULL,
	`deleted_at` integer,
	`deletion_count` integer NOT NULL,
	`history` text NOT NULL,
	`batch_key` text,
	`row_checksum` text,
	`deletion_seen_at` integer,
	`story_id` text NOT NULL,
	`owner_id` text NOT NULL,
	`photo_id` text NOT NULL,
	`width` integer NOT NULL,
	`height` integer NOT NULL,
	`blurhash` text NOT NULL,
	`checksums` text,
	`adjustment` text,
	`created_at` integer NOT NULL,
	`status` text DEFAULT 'local' NOT NULL
);
--> statement-breakpoint
CREATE INDEX `photo_images_photo` ON `photo_images` (`photo_id`);--> statement-breakpoint
ALTER TABLE `moments` ADD `source_id` text;--> statement-breakpoint
ALTER TABLE `narrations` ADD `source_id` text;--> statement-breakpoint
ALTER TABLE `photos` ADD `caption` text DEFAULT '' NOT NULL;--> statement-breakpoint
ALTER TABLE `stories` ADD `subtitle` text;--> statement-breakpoint
ALTER TABLE `stories` ADD `dedication` text DEFAULT '' NOT NULL;--> statement-breakpoint
ALTER TABLE `stories` ADD `cover_photo_id` text;
--> statement-breakpoint
UPDATE `stories` SET
	`history` = json_set(`history`,
		'$.fieldRevisions.subtitle', json_object('time', 0, 'id', ''),
		'$.fieldRevisions.dedication', json_object('time', 0, 'id', ''),
		'$.fieldRevisions.coverPhotoId', json_object('time', 0, 'id', '')),
	`row_checksum` = NULL
WHERE json_valid(`history`);
--> statement-breakpoint
UPDATE `moments` SET
	`history` = json_set(`history`,
		'$.fieldRevisions.sourceId', json_object('time', 0, 'id', '')),
	`row_checksum` = NULL
WHERE json_valid(`history`);
--> statement-breakpoint
UPDATE `photos` SET
	`history` = json_set(`history`,
		'$.fieldRevisions.caption', json_object('time', 0, 'id', '')),
	`row_checksum` = NULL
WHERE json_valid(`history`);
--> statement-breakpoint
CREATE TRIGGER file_deletions_photo_image_insert AFTER INSERT ON photo_images BEGIN
	DELETE FROM file_deletions WHERE photo_id = new.id;
END;
--> statement-breakpoint
CREATE TRIGGER file_deletions_photo_image_delete AFTER DELETE ON photo_images BEGIN
	DELETE FROM file_deletions WHERE photo_id = old.id;
	INSERT INTO file_deletions (photo_id, due_at) VALUES (old.id, 0);
END;
--> statement-breakpoint
CREATE TRIGGER search_photo_insert AFTER INSERT ON photos WHEN new.caption != '' BEGIN
	INSERT INTO changed_moments SELECT id FROM moments WHERE id = new.owner_id;
END;
--> statement-breakpoint
CREATE TRIGGER search_photo_update AFTER UPDATE OF owner_id, caption, deleted_at ON photos
WHEN old.caption != '' OR new.caption != '' BEGIN
	INSERT INTO changed_moments SELECT id FROM moments WHERE id IN (old.owner_id, new.owner_id);
END;
--> statement-breakpoint
CREATE TRIGGER search_photo_delete AFTER DELETE ON photos WHEN old.caption != '' BEGIN
	INSERT INTO changed_moments SELECT id FROM moments WHERE id = old.owner_id;
END;
