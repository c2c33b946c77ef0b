CREATE TABLE `applied_batches` (
	`key` text PRIMARY KEY NOT NULL,
	`applied_at` integer NOT NULL,
	`holds_purged_content` integer DEFAULT false NOT NULL,
	`is_obsolete` integer DEFAULT false NOT NULL
);
