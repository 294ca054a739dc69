CREATE DOMAIN approval_kind AS text CHECK (VALUE IN ('hire', 'termination', 'offer'));

CREATE TABLE approval_policies (
  LIKE record_template INCLUDING ALL,
  kind approval_kind NOT NULL,
  approver_ids uuid[] NOT NULL,
  UNIQUE (org_id, kind)
);
CALL register_record_table('approval_policies', 'approvalPolicy');

-- created_by is the requester.
CREATE TABLE approval_requests (
  LIKE record_template INCLUDING ALL,
  kind approval_kind NOT NULL,
  subject_id uuid NOT NULL,
  subject_name text NOT NULL,
  application_id uuid,
  person_id uuid,
  unit_id uuid,
  job_title text,
  effective_date date NOT NULL,
  offer_terms jsonb CHECK (offer_terms IS NULL OR kind = 'offer'),
  termination jsonb CHECK (termination IS NULL OR kind = 'termination'),
  approver_ids uuid[] NOT NULL,
  approved_steps jsonb NOT NULL DEFAULT '[]',
  status text NOT NULL CHECK (status IN ('pending', 'approved', 'rejected', 'withdrawn')),
  reason text,
  decided_at timestamptz,
  FOREIGN KEY (org_id, application_id) REFERENCES applications,
  FOREIGN KEY (org_id, person_id) REFERENCES people,
  FOREIGN KEY (org_id, unit_id) REFERENCES units,
  CHECK ((status = 'pending') = (decided_at IS NULL)),
  CHECK ((status = 'approved') = (jsonb_array_length(approved_steps) = cardinality(approver_ids)))
);
CREATE INDEX ON approval_requests (org_id, application_id);
CREATE INDEX ON approval_requests (org_id, person_id);
CREATE INDEX ON approval_requests (unit_id);
CREATE UNIQUE INDEX approval_requests_one_pending ON approval_requests (org_id, subject_id) WHERE status = 'pending';
CALL register_record_table('approval_requests', 'approvalRequest');

CREATE INDEX ON people (termination_date) WHERE status = 'terminationPending';
