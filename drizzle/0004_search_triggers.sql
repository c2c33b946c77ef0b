CREATE VIRTUAL TABLE keyword_index USING fts5(
	title, details, text,
	content = '', contentless_delete = 1, prefix = '1 2 3', tokenize = "ascii tokenchars '@'"
);
--> statement-breakpoint
CREATE TRIGGER keyword_documents_delete AFTER DELETE ON keyword_documents BEGIN
	DELETE FROM keyword_index WHERE rowid = old.id;
END;
--> statement-breakpoint
-- Inserting a moment's id into this view queues the moment for every index.
CREATE VIEW changed_moments AS SELECT DISTINCT moment_id FROM index_queue;
--> statement-breakpoint
-- It deletes first because an outer statement's conflict clause would override OR REPLACE.
CREATE TRIGGER changed_moments_insert INSTEAD OF INSERT ON changed_moments BEGIN
	DELETE FROM index_queue WHERE moment_id = new.moment_id;
	INSERT INTO index_queue (index_name, moment_id)
	VALUES ('keywords', new.moment_id), ('embeddings', new.moment_id), ('system', new.moment_id);
END;
--> statement-breakpoint
CREATE TRIGGER search_moment_insert AFTER INSERT ON moments BEGIN
	INSERT INTO changed_moments VALUES (new.id);
END;
--> statement-breakpoint
CREATE TRIGGER search_moment_update AFTER UPDATE OF
	story_id, title, text, start_date, end_date, precision, is_approximate, place,
	category_id, person_ids, private_flag, deleted_at
ON moments BEGIN
	INSERT INTO changed_moments VALUES (new.id);
END;
--> statement-breakpoint
CREATE TRIGGER search_moment_delete AFTER DELETE ON moments BEGIN
	INSERT INTO changed_moments VALUES (old.id);
END;
--> statement-breakpoint
CREATE TRIGGER search_category_insert AFTER INSERT ON categories BEGIN
	INSERT INTO changed_moments SELECT id FROM moments WHERE story_id = new.story_id AND category_id = new.id;
END;
--> statement-breakpoint
CREATE TRIGGER search_category_update AFTER UPDATE ON categories
WHEN (old.name, old.unsearchable_flag, old.deleted_at) IS NOT (new.name, new.unsearchable_flag, new.deleted_at) BEGIN
	INSERT INTO changed_moments SELECT id FROM moments WHERE story_id = new.story_id AND category_id = new.id;
END;
--> statement-breakpoint
CREATE TRIGGER search_category_delete AFTER DELETE ON categories BEGIN
	INSERT INTO changed_moments SELECT id FROM moments WHERE story_id = old.story_id AND category_id = old.id;
END;
--> statement-breakpoint
CREATE TRIGGER search_person_insert AFTER INSERT ON people BEGIN
	INSERT INTO changed_moments SELECT moment_id FROM moment_people WHERE person_id = new.id;
END;
--> statement-breakpoint
CREATE TRIGGER search_person_update AFTER UPDATE ON people
WHEN (old.name, old.deleted_at) IS NOT (new.name, new.deleted_at) BEGIN
	INSERT INTO changed_moments SELECT moment_id FROM moment_people WHERE person_id = new.id;
END;
--> statement-breakpoint
CREATE TRIGGER search_person_delete AFTER DELETE ON people BEGIN
	INSERT INTO changed_moments SELECT moment_id FROM moment_people WHERE person_id = old.id;
END;
--> statement-breakpoint
CREATE TRIGGER search_story_update AFTER UPDATE ON stories
WHEN old.uncategorized_unsearchable_flag IS NOT new.uncategorized_unsearchable_flag BEGIN
	INSERT INTO changed_moments SELECT id FROM moments WHERE story_id = new.id AND category_id IS NULL;
END;
--> statement-breakpoint
INSERT INTO changed_moments SELECT id FROM moments;
