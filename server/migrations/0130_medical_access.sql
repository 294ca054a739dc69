-- The physicians who read a note besides its author.
CREATE TABLE medical_note_readers (
  org_id uuid NOT NULL,
  note_id uuid NOT NULL,
  reader_id uuid NOT NULL,
  -- The current readers through whom the note reached reader_id. They and the author can revoke the row.
  grantor_ids uuid[] NOT NULL DEFAULT '{}',
  PRIMARY KEY (org_id, note_id, reader_id),
  FOREIGN KEY (org_id, note_id) REFERENCES medical_notes ON DELETE CASCADE,
  FOREIGN KEY (org_id, reader_id) REFERENCES memberships ON DELETE CASCADE
);

-- Each new note of author_id is granted to reader_id.
CREATE TABLE medical_note_subscriptions (
  org_id uuid NOT NULL,
  author_id uuid NOT NULL,
  reader_id uuid NOT NULL CHECK (reader_id <> author_id),
  PRIMARY KEY (org_id, author_id, reader_id),
  FOREIGN KEY (org_id, author_id) REFERENCES memberships ON DELETE CASCADE,
  FOREIGN KEY (org_id, reader_id) REFERENCES memberships ON DELETE CASCADE
);

-- Each physician keeps the notes that their role and unit scope gave them.
INSERT INTO medical_note_readers (org_id, note_id, reader_id)
SELECT medical_notes.org_id, medical_notes.id, user_id
FROM medical_notes
JOIN people ON people.org_id = medical_notes.org_id AND people.id = person_id
JOIN active_members ON active_members.org_id = medical_notes.org_id
WHERE role = 'physician' AND user_id <> medical_notes.created_by
  AND (unit_ids IS NULL OR unit_id IS NULL OR unit_id = ANY (unit_ids));

-- The replica of a physician who is deactivated now must lose its notes after a reactivation.
UPDATE changes SET change_seq = DEFAULT
WHERE record_type = 'medicalNote'
  OR (record_type = 'notification' AND record_id IN (SELECT id FROM notifications WHERE link_type = 'medicalNote'));

CREATE FUNCTION track_note_reader_change() RETURNS trigger LANGUAGE plpgsql AS $$
BEGIN
  UPDATE changes SET change_seq = DEFAULT
  WHERE org_id = coalesce(NEW.org_id, OLD.org_id) AND record_type = 'medicalNote'
    AND record_id = coalesce(NEW.note_id, OLD.note_id);
  RETURN NULL;
END $$;

CREATE TRIGGER track_change AFTER INSERT OR DELETE ON medical_note_readers
FOR EACH ROW EXECUTE FUNCTION track_note_reader_change();

-- Deletes the grants to everyone who is no longer an active physician, so that restoring a membership restores none.
-- It is a trigger, because role changes, deactivations, terminations, firm links and erasures must all have this effect.
CREATE FUNCTION end_medical_access() RETURNS trigger LANGUAGE plpgsql AS $$
DECLARE
  physician_ids uuid[] := ARRAY(SELECT user_id FROM active_members WHERE org_id = OLD.org_id AND role = 'physician');
BEGIN
  DELETE FROM medical_note_subscriptions WHERE org_id = OLD.org_id AND NOT ARRAY[author_id, reader_id] <@ physician_ids;
  DELETE FROM medical_note_readers WHERE org_id = OLD.org_id AND reader_id <> ALL (physician_ids);
  UPDATE medical_note_readers SET grantor_ids = ARRAY(SELECT unnest(grantor_ids) INTERSECT SELECT unnest(physician_ids))
  WHERE org_id = OLD.org_id AND NOT grantor_ids <@ physician_ids;
  RETURN NULL;
END $$;

CREATE TRIGGER end_medical_access AFTER UPDATE OF role, status, firm_id OR DELETE ON memberships
FOR EACH ROW WHEN (OLD.role = 'physician') EXECUTE FUNCTION end_medical_access();
CREATE TRIGGER end_medical_access AFTER UPDATE OF is_linked ON firms
FOR EACH ROW WHEN (NOT NEW.is_linked) EXECUTE FUNCTION end_medical_access();

-- NULL once the file has been attached to a medical note: its uploader then has no access of their own.
ALTER TABLE files ALTER uploaded_by DROP NOT NULL;
UPDATE files SET uploaded_by = NULL
WHERE (org_id, id::text) IN (
  SELECT org_id, file_id::text FROM file_attachments WHERE record_type = 'medicalNote'
  UNION
  SELECT org_id, captures[1] FROM audit_events, regexp_matches(field_changes ->> 'fileUrls', '/files/([0-9a-f-]{36})', 'g') AS captures
  WHERE record_type = 'medicalNote'
);
