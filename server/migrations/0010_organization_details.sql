ALTER TABLE organizations
  ADD nace_code text CHECK (nace_code ~ '^\d{6}$'),
  ADD specialist_user_id uuid,
  ADD physician_user_id uuid,
  ADD FOREIGN KEY (org_id, specialist_user_id) REFERENCES memberships,
  ADD FOREIGN KEY (org_id, physician_user_id) REFERENCES memberships,
  -- The conversion raises an error for a time zone that PostgreSQL does not know.
  ADD CHECK (timestamptz 'epoch' AT TIME ZONE time_zone IS NOT NULL);

ALTER TABLE firms
  ADD phone text,
  ADD email text;

ALTER TABLE memberships
  ADD phone text,
  -- The status that a reactivation restores.
  ADD previous_status text NOT NULL DEFAULT 'invited' CHECK (previous_status IN ('invited', 'active', 'disabled'));
CREATE INDEX ON memberships (org_id, firm_id);

-- Set on a delete event if every admin could read the record, which selectVisible cannot tell once the row is gone.
ALTER TABLE audit_events ADD was_visible_to_admins boolean;
CREATE INDEX ON audit_events (org_id, actor_id, id);
CREATE INDEX ON audit_events (org_id, record_type, id);
