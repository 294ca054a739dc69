CREATE TABLE tasks (
  LIKE record_template INCLUDING ALL,
  unit_id uuid,
  title text NOT NULL,
  notes text,
  assignee_id uuid NOT NULL,
  due_at timestamptz NOT NULL,
  status text NOT NULL DEFAULT 'open' CHECK (status IN ('open', 'done')),
  completed_at timestamptz,
  completed_by uuid,
  link_type text,
  link_id uuid,
  FOREIGN KEY (org_id, unit_id) REFERENCES units,
  FOREIGN KEY (org_id, assignee_id) REFERENCES memberships,
  CHECK ((status = 'done') = (completed_at IS NOT NULL)),
  CHECK ((link_type IS NULL) = (link_id IS NULL))
);
CREATE INDEX ON tasks (unit_id);
CREATE INDEX ON tasks (assignee_id);
CREATE INDEX ON tasks (link_id);
CALL register_record_table('tasks', 'task');
