CREATE TABLE `narration_drafts` (
	`narration_id` text PRIMARY KEY NOT NULL,
	`moment_id` text NOT NULL,
	`form` text NOT NULL,
	`updated_at` integer NOT NULL
);
--> statement-breakpoint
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
--> statement-breakpoint
CREATE TRIGGER narration_drafts_narration_delete AFTER DELETE ON narrations BEGIN
	DELETE FROM narration_drafts WHERE narration_id = old.id;
END;
--> statement-breakpoint
CREATE TRIGGER narration_drafts_moment_delete AFTER DELETE ON moments BEGIN
	DELETE FROM narration_drafts WHERE moment_id = old.id;
END;
--> statement-breakpoint
CREATE TRIGGER search_narration_insert AFTER INSERT ON narrations BEGIN
	INSERT INTO changed_moments VALUES (new.owner_id);
END;
--> statement-breakpoint
CREATE TRIGGER search_narration_update AFTER UPDATE OF owner_id, narrator_name, text, deleted_at ON narrations BEGIN
	INSERT INTO changed_moments VALUES (old.owner_id), (new.owner_id);
END;
--> statement-breakpoint
CREATE TRIGGER search_narration_delete AFTER DELETE ON narrations BEGIN
	INSERT INTO changed_moments VALUES (old.owner_id);
END;
