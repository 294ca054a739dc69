-- The change feed requires that each organization's changes are numbered under its lock.
SELECT FROM organizations ORDER BY id FOR NO KEY UPDATE;

-- An author reads and revokes a note through medical_note_readers alone, so end_medical_access applies to them too.
-- An author who is not an active physician now gets no row.
WITH authors AS (
  INSERT INTO medical_note_readers (org_id, note_id, reader_id)
  SELECT medical_notes.org_id, id, created_by
  FROM medical_notes
  JOIN active_members ON active_members.org_id = medical_notes.org_id AND user_id = created_by
  WHERE role = 'physician'
  ON CONFLICT DO NOTHING
  RETURNING org_id, note_id, reader_id AS author_id
)
UPDATE medical_note_readers AS readers SET grantor_ids = grantor_ids || author_id
FROM authors
WHERE readers.org_id = authors.org_id AND readers.note_id = authors.note_id AND author_id <> ALL (grantor_ids);
