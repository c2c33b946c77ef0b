-- A person editor's draft is a setting whose key holds the ids of its story and person.
CREATE TRIGGER person_drafts_person_delete AFTER DELETE ON people BEGIN
	DELETE FROM settings WHERE key GLOB 'personDraft:*' AND instr(key, old.id) > 0;
END;
--> statement-breakpoint
CREATE TRIGGER person_drafts_story_delete AFTER DELETE ON stories BEGIN
	DELETE FROM settings WHERE key GLOB 'personDraft:*' AND instr(key, old.id) > 0;
END;
