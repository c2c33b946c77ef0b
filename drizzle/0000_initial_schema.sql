CREATE TABLE `drafts` (
	`moment_id` text PRIMARY KEY NOT NULL,
	`story_id` text NOT NULL,
	`form` text NOT NULL,
	`photo_ids` text NOT NULL,
	`updated_at` integer NOT NULL,
	FOREIGN KEY (`story_id`) REFERENCES `stories`(`id`) ON UPDATE no action ON DELETE cascade
);
--> statement-breakpoint
CREATE TABLE `earlier_versions` (
	`id` text PRIMARY KEY NOT NULL,
	`moment_id` text NOT NULL,
	`title` text NOT NULL,
	`text` text NOT NULL,
	`written_at` integer NOT NULL,
	`replaced_at` integer NOT NULL,
	FOREIGN KEY (`moment_id`) REFERENCES `moments`(`id`) ON UPDATE no action ON DELETE cascade
);
--> statement-breakpoint
CREATE INDEX `earlier_versions_moment` ON `earlier_versions` (`moment_id`);--> statement-breakpoint
CREATE TABLE `settings` (
	`key` text PRIMARY KEY NOT NULL,
	`json` text NOT NULL
);
--> statement-breakpoint
CREATE TABLE `categories` (
	`id` text PRIMARY KEY NOT NULL,
	`updated_at` integer NOT NULL,
	`revision_id` text NOT NULL,
	`deleted_at` integer,
	`deletion_count` integer NOT NULL,
	`batch_key` text,
	`deletion_seen_at` integer,
	`story_id` text NOT NULL,
	`name` text NOT NULL,
	`color` text NOT NULL,
	`order` integer NOT NULL,
	`unsearchable_flag` text NOT NULL
);
--> statement-breakpoint
CREATE INDEX `categories_story` ON `categories` (`story_id`);--> statement-breakpoint
CREATE TABLE `moment_people` (
	`moment_id` text NOT NULL,
	`person_id` text NOT NULL,
	PRIMARY KEY(`person_id`, `moment_id`)
);
--> statement-breakpoint
CREATE INDEX `moment_people_moment` ON `moment_people` (`moment_id`);--> statement-breakpoint
CREATE TABLE `moments` (
	`id` text PRIMARY KEY NOT NULL,
	`updated_at` integer NOT NULL,
	`revision_id` text NOT NULL,
	`deleted_at` integer,
	`deletion_count` integer NOT NULL,
	`batch_key` text,
	`deletion_seen_at` integer,
	`story_id` text NOT NULL,
	`title` text NOT NULL,
	`text` text NOT NULL,
	`start_date` text NOT NULL,
	`end_date` text,
	`precision` text NOT NULL,
	`is_approximate` integer NOT NULL,
	`place` text,
	`category_id` text,
	`person_ids` text NOT NULL,
	`private_flag` text NOT NULL,
	`created_at` integer NOT NULL
);
--> statement-breakpoint
CREATE INDEX `moments_timeline` ON `moments` (`story_id`,`deleted_at`,`start_date`,end_date is null,`created_at`,`id`,`category_id`);--> statement-breakpoint
CREATE TABLE `people` (
	`id` text PRIMARY KEY NOT NULL,
	`updated_at` integer NOT NULL,
	`revision_id` text NOT NULL,
	`deleted_at` integer,
	`deletion_count` integer NOT NULL,
	`batch_key` text,
	`deletion_seen_at` integer,
	`story_id` text NOT NULL,
	`name` text NOT NULL,
	`gender` text,
	`birth` text,
	`death` text,
	`list_label` text,
	`is_self` integer NOT NULL,
	`is_placeholder` integer NOT NULL,
	`import_id` text,
	`created_at` integer NOT NULL
);
--> statement-breakpoint
CREATE INDEX `people_story` ON `people` (`story_id`,`is_self`);--> statement-breakpoint
CREATE TABLE `photos` (
	`id` text PRIMARY KEY NOT NULL,
	`updated_at` integer NOT NULL,
	`revision_id` text NOT NULL,
	`deleted_at` integer,
	`deletion_count` integer NOT NULL,
	`batch_key` text,
	`deletion_seen_at` integer,
	`story_id` text NOT NULL,
	`owner_id` text NOT NULL,
	`order` integer NOT NULL,
	`width` integer NOT NULL,
	`height` integer NOT NULL,
	`blurhash` text NOT NULL,
	`sha256` text NOT NULL,
	`taken_at` text,
	`exif_lat` real,
	`exif_lng` real,
	`exclude_from_present` integer NOT NULL,
	`status` text DEFAULT 'local' NOT NULL
);
--> statement-breakpoint
CREATE INDEX `photos_owner` ON `photos` (`owner_id`);--> statement-breakpoint
CREATE INDEX `photos_story_hash` ON `photos` (`story_id`,`sha256`);--> statement-breakpoint
CREATE TABLE `relations` (
	`id` text PRIMARY KEY NOT NULL,
	`updated_at` integer NOT NULL,
	`revision_id` text NOT NULL,
	`deleted_at` integer,
	`deletion_count` integer NOT NULL,
	`batch_key` text,
	`deletion_seen_at` integer,
	`story_id` text NOT NULL,
	`from_person_id` text NOT NULL,
	`to_person_id` text NOT NULL,
	`kind` text NOT NULL
);
--> statement-breakpoint
CREATE INDEX `relations_story` ON `relations` (`story_id`);--> statement-breakpoint
CREATE TABLE `stories` (
	`id` text PRIMARY KEY NOT NULL,
	`updated_at` integer NOT NULL,
	`revision_id` text NOT NULL,
	`deleted_at` integer,
	`deletion_count` integer NOT NULL,
	`batch_key` text,
	`deletion_seen_at` integer,
	`name` text NOT NULL,
	`created_at` integer NOT NULL,
	`uncategorized_unsearchable_flag` text NOT NULL,
	`answered_prompt_ids` text NOT NULL
);
--> statement-breakpoint
CREATE TABLE `tombstones` (
	`id` text PRIMARY KEY NOT NULL,
	`updated_at` integer NOT NULL,
	`revision_id` text NOT NULL,
	`deleted_at` integer,
	`deletion_count` integer NOT NULL,
	`batch_key` text,
	`kind` text NOT NULL
);
