CREATE TABLE postings (
  LIKE record_template INCLUDING ALL,
  unit_id uuid,
  title text NOT NULL,
  description text,
  opening_count integer NOT NULL DEFAULT 1 CHECK (opening_count > 0),
  status text NOT NULL DEFAULT 'draft' CHECK (status IN ('draft', 'open', 'closed')),
  FOREIGN KEY (org_id, unit_id) REFERENCES units
);
CREATE INDEX ON postings (unit_id);
CALL register_record_table('postings', 'posting');

CREATE TABLE candidates (
  LIKE record_template INCLUDING ALL,
  unit_id uuid,
  full_name text NOT NULL,
  email text,
  phone text,
  cv_url text,
  notes text,
  FOREIGN KEY (org_id, unit_id) REFERENCES units
);
CREATE INDEX ON candidates (unit_id);
CALL register_record_table('candidates', 'candidate');

CREATE TABLE applications (
  LIKE record_template INCLUDING ALL,
  posting_id uuid NOT NULL,
  candidate_id uuid NOT NULL,
  stage text NOT NULL DEFAULT 'applied'
    CHECK (stage IN ('applied', 'screening', 'interview', 'offer', 'hired', 'rejected')),
  stage_changed_at timestamptz NOT NULL,
  interview_at timestamptz,
  interview_scheduled_by uuid,
  rejection_reason text,
  person_id uuid,
  FOREIGN KEY (org_id, posting_id) REFERENCES postings,
  FOREIGN KEY (org_id, candidate_id) REFERENCES candidates,
  FOREIGN KEY (org_id, person_id) REFERENCES people,
  UNIQUE (org_id, posting_id, candidate_id),
  CHECK (stage <> 'hired' OR person_id IS NOT NULL)
);
CREATE INDEX ON applications (org_id, candidate_id);
CREATE INDEX ON applications (org_id, person_id);
CALL register_record_table('applications', 'application');

CREATE TABLE offers (
  LIKE record_template INCLUDING ALL,
  application_id uuid NOT NULL,
  salary numeric(11, 2) NOT NULL CHECK (salary > 0),
  salary_basis text NOT NULL CHECK (salary_basis IN ('gross', 'net')),
  start_at date NOT NULL,
  terms text,
  status text NOT NULL DEFAULT 'draft' CHECK (status IN ('draft', 'pendingApproval', 'sent', 'accepted', 'declined')),
  FOREIGN KEY (org_id, application_id) REFERENCES applications ON DELETE CASCADE
);
CREATE INDEX ON offers (org_id, application_id);
CREATE UNIQUE INDEX offers_one_current ON offers (org_id, application_id) WHERE status <> 'declined';
CALL register_record_table('offers', 'offer');
