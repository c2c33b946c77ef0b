-- A new moment's draft has no moment to refer to, so a foreign key cannot cascade this.
CREATE TRIGGER drafts_moment_delete AFTER DELETE ON moments BEGIN
	DELETE FROM drafts WHERE moment_id = old.id;
END;
