-- A moment is indexed under each name and the label of a person tagged in it.
DROP TRIGGER search_person_update;
--> statement-breakpoint
CREATE TRIGGER search_person_update AFTER UPDATE ON people
WHEN (old.name, old.short_name, old.birth_name, old.list_label, old.deleted_at)
IS NOT (new.name, new.short_name, new.birth_name, new.list_label, new.deleted_at) BEGIN
	INSERT INTO changed_moments SELECT moment_id FROM moment_people WHERE person_id = new.id;
END;
--> statement-breakpoint
-- A view of the terms of keyword_index, which stores nothing of its own.
CREATE VIRTUAL TABLE keyword_terms USING fts5vocab(keyword_index, row);
--> statement-breakpoint
-- The tokenizer and the indexed fields changed.
INSERT INTO changed_moments SELECT id FROM moments;
