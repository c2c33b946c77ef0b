ALTER TABLE `stories` ADD `own_questions` text DEFAULT '[]' NOT NULL;
--> statement-breakpoint
UPDATE `stories` SET
	`history` = json_set(`history`, '$.fieldRevisions.ownQuestions', json_object('time', 0, 'id', '')),
	`row_checksum` = NULL
WHERE json_valid(`history`);
