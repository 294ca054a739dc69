CREATE TABLE people (
  LIKE record_template INCLUDING ALL,
  unit_id uuid,
  full_name text NOT NULL,
  job_title text,
  hire_date date,
  status text NOT NULL DEFAULT 'active' CHECK (status IN ('candidate', 'active', 'terminationPending', 'terminated')),
  termination_date date,
  is_employed boolean GENERATED ALWAYS AS (status IN ('active', 'terminationPending')) STORED,
  -- Restricted: these four columns reach a phone only as the record type personIdentity.
  national_id text CHECK (national_id ~ '^\d{11}$'),
  birth_date date,
  phone text,
  email text,
  FOREIGN KEY (org_id, unit_id) REFERENCES units,
  UNIQUE (national_id, org_id),
  CHECK (national_id IS NOT NULL OR is_anonymized)
);
CREATE INDEX ON people (unit_id);
CALL register_record_table('people', 'person');
CREATE TRIGGER track_identity_change AFTER INSERT OR UPDATE OR DELETE ON people
FOR EACH ROW EXECUTE FUNCTION track_record_change('personIdentity');

ALTER TABLE memberships
  ADD person_id uuid,
  ADD FOREIGN KEY (org_id, person_id) REFERENCES people,
  ADD UNIQUE (person_id, org_id);
