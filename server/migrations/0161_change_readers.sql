-- Set for a medical note: everyone who holds it or once did. Other members' feeds skip it.
ALTER TABLE changes ADD COLUMN reader_ids uuid[];

-- Former readers need no entry: their cursors are unencrypted, so their replicas are reset.
UPDATE changes SET reader_ids = ARRAY(
  SELECT reader_id FROM medical_note_readers WHERE org_id = changes.org_id AND note_id = record_id)
WHERE record_type = 'medicalNote';

CREATE OR REPLACE FUNCTION track_note_reader_change() RETURNS trigger LANGUAGE plpgsql AS $$
DECLARE
  reader medical_note_readers := coalesce(NEW, OLD);
BEGIN
  UPDATE changes SET change_seq = DEFAULT, reader_ids = array_remove(reader_ids, reader.reader_id) || reader.reader_id
  WHERE org_id = reader.org_id AND record_type = 'medicalNote' AND record_id = reader.note_id;
  RETURN NULL;
END $$;
