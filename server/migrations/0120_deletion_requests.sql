CREATE TABLE deletion_requests (
  LIKE record_template INCLUDING ALL,
  subject_type text NOT NULL CHECK (subject_type IN ('member', 'person', 'candidate', 'other')),
  -- No foreign key: the request outlives its subject.
  subject_id uuid CHECK ((subject_id IS NULL) = (subject_type = 'other')),
  subject_name text NOT NULL,
  national_id text CHECK (national_id ~ '^\d{11}$'),
  phone text,
  email text,
  note text,
  received_at date NOT NULL,
  due_at date NOT NULL,
  status text NOT NULL DEFAULT 'pending' CHECK (status IN ('pending', 'completed', 'declined', 'withdrawn')),
  refusal_reason text CHECK ((refusal_reason IS NOT NULL) = (status = 'declined')),
  closed_at timestamptz CHECK ((closed_at IS NULL) = (status = 'pending')),
  CHECK (status = 'pending' OR num_nonnulls(national_id, phone, email) = 0)
);
CREATE UNIQUE INDEX ON deletion_requests (org_id, subject_id) WHERE status = 'pending';
CALL register_record_table('deletion_requests', 'deletionRequest');
CREATE TRIGGER track_erasure AFTER UPDATE OF status ON deletion_requests
FOR EACH ROW WHEN (NEW.status = 'completed') EXECUTE FUNCTION track_record_change('erasure');

-- Two outboxes. A row is deleted once its mail is sent or its bytes are deleted.
CREATE TABLE pending_result_mails (
  org_id uuid NOT NULL,
  request_id uuid NOT NULL,
  email text NOT NULL,
  language text NOT NULL CHECK (language IN ('en', 'tr')),
  expires_at timestamptz NOT NULL,
  PRIMARY KEY (org_id, request_id),
  FOREIGN KEY (org_id, request_id) REFERENCES deletion_requests
);

CREATE TABLE pending_file_deletions (storage_key text PRIMARY KEY);

-- The version that a redaction produced. An edit of an earlier version would restore the redacted text.
ALTER TABLE changes ADD redacted_version integer;

-- An anonymized membership has no account.
ALTER TABLE memberships
  DROP CONSTRAINT memberships_id_fkey,
  ADD account_id uuid GENERATED ALWAYS AS (CASE WHEN NOT is_anonymized THEN id END) STORED REFERENCES users;
CREATE INDEX ON memberships (account_id);

-- A write that was queued offline must not add personal details or files to a person who has since been anonymized.
CREATE FUNCTION refuse_anonymized_person() RETURNS trigger LANGUAGE plpgsql AS $$
BEGIN
  IF NEW.person_id IS DISTINCT FROM OLD.person_id
    AND (SELECT is_anonymized FROM people WHERE org_id = NEW.org_id AND id = NEW.person_id) THEN
    RAISE 'Person % was anonymized.', NEW.person_id USING ERRCODE = 'BA001';
  END IF;
  RETURN NULL;
END $$;

DO $$
DECLARE table_name text;
BEGIN
  FOREACH table_name IN ARRAY '{documents,qualifications,responsibilities,examinations,medical_notes,incidents}'::text[] LOOP
    EXECUTE format(
      'CREATE TRIGGER refuse_anonymized_person AFTER INSERT OR UPDATE ON %I
       FOR EACH ROW WHEN (NEW.person_id IS NOT NULL) EXECUTE FUNCTION refuse_anonymized_person()', table_name);
  END LOOP;
END $$;
