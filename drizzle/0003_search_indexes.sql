CREATE TABLE `embeddings` (
	`moment_id` text PRIMARY KEY NOT NULL,
	`story_id` text NOT NULL,
	`model_version` text NOT NULL,
	`vector` blob
);
--> statement-breakpoint
CREATE INDEX `embeddings_story` ON `embeddings` (`story_id`,`model_version`,`moment_id`);--> statement-breakpoint
CREATE TABLE `index_queue` (
	`id` integer PRIMARY KEY AUTOINCREMENT NOT NULL,
	`index_name` text NOT NULL,
	`moment_id` text NOT NULL
);
--> statement-breakpoint
CREATE INDEX `index_queue_order` ON `index_queue` (`index_name`,`id`);--> statement-breakpoint
CREATE UNIQUE INDEX `index_queue_moment` ON `index_queue` (`moment_id`,`index_name`);--> statement-breakpoint
CREATE TABLE `keyword_documents` (
	`id` integer PRIMARY KEY NOT NULL,
	`moment_id` text NOT NULL,
	`story_id` text NOT NULL
);
--> statement-breakpoint
CREATE UNIQUE INDEX `keyword_documents_momentId_unique` ON `keyword_documents` (`moment_id`);