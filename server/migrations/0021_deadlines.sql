-- Derived from the modules' deadline sources, in the write that changes the linked record.
CREATE TABLE deadlines (
  LIKE record_template INCLUDING ALL,
  kind text NOT NULL,
  link_type text NOT NULL,
  link_id uuid NOT NULL,
  unit_id uuid,
  title text NOT NULL,
  recipient_id uuid,
  -- In the organization's time zone.
  due_date date NOT NULL,
  due_at timestamptz,
  -- When due_date or recipient_id last changed.
  scheduled_at timestamptz NOT NULL,
  -- When the job last handled a reminder since then.
  reminded_at timestamptz
);
CREATE INDEX ON deadlines (link_id);
CREATE INDEX ON deadlines (due_date);
CALL register_record_table('deadlines', 'deadline');
