CREATE TRIGGER moment_people_insert AFTER INSERT ON moments BEGIN
	INSERT INTO moment_people (moment_id, person_id) SELECT DISTINCT new.id, value FROM json_each(new.person_ids);
END;
--> statement-breakpoint
CREATE TRIGGER moment_people_update AFTER UPDATE OF person_ids ON moments BEGIN
	DELETE FROM moment_people WHERE moment_id = old.id;
	INSERT INTO moment_people (moment_id, person_id) SELECT DISTINCT new.id, value FROM json_each(new.person_ids);
END;
--> statement-breakpoint
CREATE TRIGGER moment_people_delete AFTER DELETE ON moments BEGIN
	DELETE FROM moment_people WHERE moment_id = old.id;
END;
