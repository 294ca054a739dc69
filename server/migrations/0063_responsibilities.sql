CREATE TABLE responsibilities (
  LIKE record_template INCLUDING ALL,
  person_id uuid NOT NULL,
  kind text NOT NULL DEFAULT 'other' CHECK (kind IN (
    'employeeRepresentative', 'safetyCommitteeMember', 'employerRepresentative', 'supportStaff', 'equipmentOfficer',
    'wasteOfficer', 'other')),
  duty text NOT NULL,
  assigned_at date,
  notes text,
  letter_url text,
  FOREIGN KEY (org_id, person_id) REFERENCES people
);
CREATE INDEX ON responsibilities (org_id, person_id);
CREATE UNIQUE INDEX ON responsibilities (org_id, kind, person_id) WHERE kind <> 'other';
CALL register_record_table('responsibilities', 'responsibility');
