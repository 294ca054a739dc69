CREATE TABLE actions (
  LIKE record_template INCLUDING ALL,
  module text NOT NULL CHECK (module IN ('safety', 'hazmat')),
  unit_id uuid,
  -- No foreign key: the source is one of several tables, and an action outlives it.
  source_type text
    CHECK (source_type IN ('riskItem', 'audit', 'incident', 'measurement', 'workplaceAnalysis', 'visit', 'drill')),
  source_id uuid,
  description text NOT NULL,
  kind text NOT NULL CHECK (kind IN ('corrective', 'preventive')),
  priority text NOT NULL CHECK (priority IN ('low', 'medium', 'high')),
  owner_user_id uuid NOT NULL,
  due_at date NOT NULL,
  photo_urls text[] NOT NULL DEFAULT '{}',
  status text NOT NULL DEFAULT 'open' CHECK (status IN ('open', 'inProgress', 'done', 'verified')),
  completed_at date,
  closed_at date,
  FOREIGN KEY (org_id, unit_id) REFERENCES units,
  FOREIGN KEY (org_id, owner_user_id) REFERENCES memberships,
  CONSTRAINT actions_has_complete_source CHECK ((source_type IS NULL) = (source_id IS NULL)),
  CHECK ((completed_at IS NOT NULL) = (status IN ('done', 'verified'))),
  CHECK ((closed_at IS NOT NULL) = (status = 'verified'))
);
CREATE INDEX ON actions (unit_id);
CREATE INDEX ON actions (source_id);
CREATE INDEX ON actions (owner_user_id);
CREATE INDEX ON actions (org_id, due_at) WHERE status IN ('open', 'inProgress');
CALL register_record_table('actions', 'action');

CREATE TABLE action_comments (
  LIKE record_template INCLUDING ALL,
  action_id uuid NOT NULL,
  kind text NOT NULL CHECK (kind IN ('comment', 'evidence', 'returnReason')),
  text text,
  photo_urls text[] NOT NULL DEFAULT '{}',
  FOREIGN KEY (org_id, action_id) REFERENCES actions
);
CREATE INDEX ON action_comments (action_id);
CALL register_record_table('action_comments', 'actionComment');
