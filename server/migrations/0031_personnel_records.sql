CREATE TABLE qualifications (
  LIKE record_template INCLUDING ALL,
  person_id uuid NOT NULL,
  kind text NOT NULL,
  number text,
  expires_at date,
  -- Derived: the person holds a qualification of the same kind that lasts longer.
  is_superseded boolean NOT NULL DEFAULT false,
  FOREIGN KEY (org_id, person_id) REFERENCES people
);
CREATE INDEX ON qualifications (person_id);
CALL register_record_table('qualifications', 'qualification');

CREATE TABLE ppe_issues (
  LIKE record_template INCLUDING ALL,
  person_id uuid NOT NULL,
  item text NOT NULL,
  issued_at date NOT NULL,
  replace_by date CHECK (replace_by >= issued_at),
  -- Derived: the person has since been issued the same item again.
  is_superseded boolean NOT NULL DEFAULT false,
  FOREIGN KEY (org_id, person_id) REFERENCES people
);
CREATE INDEX ON ppe_issues (person_id);
CALL register_record_table('ppe_issues', 'ppeIssue');

CREATE TABLE instructions (
  LIKE record_template INCLUDING ALL,
  unit_id uuid,
  title text NOT NULL,
  file_url text NOT NULL,
  FOREIGN KEY (org_id, unit_id) REFERENCES units
);
CREATE INDEX ON instructions (unit_id);
CALL register_record_table('instructions', 'instruction');

CREATE TABLE acknowledgements (
  LIKE record_template INCLUDING ALL,
  instruction_id uuid NOT NULL,
  person_id uuid NOT NULL,
  acknowledged_at timestamptz NOT NULL,
  FOREIGN KEY (org_id, instruction_id) REFERENCES instructions ON DELETE CASCADE,
  FOREIGN KEY (org_id, person_id) REFERENCES people,
  UNIQUE (instruction_id, person_id, org_id)
);
CREATE INDEX ON acknowledgements (person_id);
CALL register_record_table('acknowledgements', 'acknowledgement');
