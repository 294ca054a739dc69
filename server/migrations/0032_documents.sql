CREATE TABLE documents (
  LIKE record_template INCLUDING ALL,
  owner_type text NOT NULL CHECK (owner_type IN ('person', 'organization', 'unit')),
  owner_id uuid NOT NULL,
  name text NOT NULL,
  url text NOT NULL,
  expires_at date,
  -- One column per owner type, so that each has a foreign key.
  person_id uuid GENERATED ALWAYS AS (CASE owner_type WHEN 'person' THEN owner_id END) STORED,
  unit_id uuid GENERATED ALWAYS AS (CASE owner_type WHEN 'unit' THEN owner_id END) STORED,
  FOREIGN KEY (org_id, person_id) REFERENCES people,
  FOREIGN KEY (org_id, unit_id) REFERENCES units,
  CHECK (owner_type <> 'organization' OR owner_id = org_id)
);
CREATE INDEX ON documents (person_id);
CREATE INDEX ON documents (unit_id);
CALL register_record_table('documents', 'document');
