ALTER TABLE `people` ADD `short_name` text;--> statement-breakpoint
ALTER TABLE `people` ADD `birth_name` text;--> statement-breakpoint
ALTER TABLE `people` ADD `birth_place` text;--> statement-breakpoint
ALTER TABLE `people` ADD `is_deceased` integer DEFAULT false NOT NULL;--> statement-breakpoint
ALTER TABLE `people` ADD `note` text DEFAULT '' NOT NULL;--> statement-breakpoint
ALTER TABLE `photos` ADD `checksums` text;--> statement-breakpoint
ALTER TABLE `relations` ADD `qualifier` text;--> statement-breakpoint
ALTER TABLE `stories` ADD `is_own_life` integer DEFAULT true NOT NULL;