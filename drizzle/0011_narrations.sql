CREATE TABLE `narrations` (
	`id` text PRIMARY KEY NOT NULL,
	`deleted_at` integer,
	`deletion_count` integer NOT NULL,
	`history` text NOT NULL,
	`batch_key` text,
	`row_checksum` text,
	`deletion_seen_at` integer,
	`story_id` text NOT NULL,
	`owner_id` text NOT NULL,
	`narrator_name` text,
	`recording` text,
	`created_at` integer NOT NULL,
	`status` text DEFAULT 'local' NOT NULL,
	`text` text NOT NULL
);
--> statement-breakpoint
CREATE INDEX `narrations_owner` ON `narrations` (`owner_id`);--> statement-breakpoint
ALTER TABLE `moments` ADD `is_seasonal` integer DEFAULT false NOT NULL;--> statement-breakpoint
ALTER TABLE `replaced_wordings` ADD `moment_id` text;
--> statement-breakpoint
CREATE TRIGGER file_deletions_narration_insert AFTER INSERT ON narrations BEGIN
	DELETE FROM file_deletions WHERE photo_id = new.id;
END;
--> statement-breakpoint
CREATE TRIGGER file_deletions_narration_delete AFTER DELETE ON narrations BEGIN
	DELETE FROM file_deletions WHERE photo_id = old.id;
	INSERT INTO file_deletions (photo_id, due_at) VALUES (old.id, 0);
END;
