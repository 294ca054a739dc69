ALTER TABLE incidents
  ADD person_id uuid,
  ADD injury text,
  ADD witnesses text,
  ADD status text NOT NULL DEFAULT 'open' CHECK (status IN ('open', 'investigated', 'closed')),
  ADD root_cause text,
  ADD root_cause_category text
    CHECK (root_cause_category IN ('equipment', 'environment', 'procedure', 'training', 'behavior', 'management')),
  ADD investigation_notes text,
  ADD investigated_by uuid,
  ADD closed_at timestamptz,
  ADD sgk_due_at date,
  ADD sgk_reference text,
  ADD sgk_reported_at date,
  ADD FOREIGN KEY (org_id, person_id) REFERENCES people,
  ADD CONSTRAINT incidents_closed_has_time CHECK ((status = 'closed') = (closed_at IS NOT NULL)),
  ADD CONSTRAINT incidents_sgk_reference_has_date CHECK ((sgk_reference IS NULL) = (sgk_reported_at IS NULL));
CREATE INDEX ON incidents (person_id) WHERE person_id IS NOT NULL;
CREATE INDEX ON incidents (org_id) WHERE type = 'accident' AND sgk_reference IS NULL;

-- The primary key admits one mail per accident, recipient and day, across restarts and instances.
CREATE TABLE accident_mails (
  org_id uuid NOT NULL,
  incident_id uuid NOT NULL,
  user_id uuid NOT NULL,
  sent_on date NOT NULL,
  PRIMARY KEY (org_id, incident_id, user_id, sent_on),
  FOREIGN KEY (org_id, incident_id) REFERENCES incidents ON DELETE CASCADE,
  FOREIGN KEY (org_id, user_id) REFERENCES memberships ON DELETE CASCADE
);
