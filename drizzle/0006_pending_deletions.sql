CREATE TABLE `file_deletions` (
	`photo_id` text PRIMARY KEY NOT NULL,
	`due_at` integer NOT NULL
);
--> statement-breakpoint
CREATE TABLE `pending_erasures` (
	`id` integer PRIMARY KEY AUTOINCREMENT NOT NULL
);
--> statement-breakpoint
CREATE TRIGGER file_deletions_photo_insert AFTER INSERT ON photos BEGIN
	DELETE FROM file_deletions WHERE photo_id = new.id;
END;
--> statement-breakpoint
CREATE TRIGGER file_deletions_photo_delete AFTER DELETE ON photos BEGIN
	DELETE FROM file_deletions WHERE photo_id = old.id;
	INSERT INTO file_deletions (photo_id, due_at) VALUES (old.id, 0);
END;
--> statement-breakpoint
CREATE TRIGGER pending_erasures_tombstone_insert AFTER INSERT ON tombstones BEGIN
	INSERT INTO pending_erasures (id) VALUES (NULL);
END;
--> statement-breakpoint
-- A draft's unsaved photos are imports that have begun.
INSERT INTO file_deletions (photo_id, due_at)
SELECT DISTINCT value, 0 FROM drafts, json_each(drafts.photo_ids) WHERE value NOT IN (SELECT id FROM photos);
--> statement-breakpoint
-- Earlier releases left purged content in free pages.
INSERT INTO pending_erasures (id) SELECT NULL FROM tombstones LIMIT 1;
