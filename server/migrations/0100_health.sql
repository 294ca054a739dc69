CREATE TABLE examinations (
  LIKE record_template INCLUDING ALL,
  person_id uuid NOT NULL,
  kind text NOT NULL CHECK (kind IN ('preEmployment', 'periodic', 'returnToWork')),
  examined_at date NOT NULL,
  result text NOT NULL CHECK (result IN ('fit', 'fitWithRestrictions', 'unfit')),
  restrictions text,
  next_due_at date NOT NULL CHECK (next_due_at >= examined_at),
  -- Derived: the person has a later examination.
  is_superseded boolean NOT NULL DEFAULT false,
  FOREIGN KEY (org_id, person_id) REFERENCES people,
  CHECK (restrictions IS NULL OR result = 'fitWithRestrictions')
);
CREATE INDEX ON examinations (person_id);
CALL register_record_table('examinations', 'examination');

-- A table of its own, so that no query on examinations can select medical content.
CREATE TABLE medical_notes (
  LIKE record_template INCLUDING ALL,
  person_id uuid NOT NULL,
  noted_at date NOT NULL,
  text text NOT NULL,
  file_urls text[] NOT NULL DEFAULT '{}',
  FOREIGN KEY (org_id, person_id) REFERENCES people
);
CREATE INDEX ON medical_notes (person_id);
CALL register_record_table('medical_notes', 'medicalNote');
