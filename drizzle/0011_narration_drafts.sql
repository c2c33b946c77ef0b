CREATE TABLE `narration_drafts` (
	`narration_id` text PRIMARY KEY NOT NULL,
	`moment_id` text NOT NULL,
	`form` text NOT NULL,
	`updated_at` integer NOT NULL
);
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
