CREATE TABLE worked_hours (
  LIKE record_template INCLUDING ALL,
  unit_id uuid,
  month date NOT NULL CHECK (extract(day FROM month) = 1),
  hours integer NOT NULL CHECK (hours > 0),
  FOREIGN KEY (org_id, unit_id) REFERENCES units
);
CREATE UNIQUE INDEX ON worked_hours (org_id, month, coalesce(unit_id, org_id));
CREATE INDEX ON worked_hours (unit_id);
CALL register_record_table('worked_hours', 'workedHours');

-- item_groups counts by unit what lowered the score on that day, so that the score can be derived for any unit scope.
CREATE TABLE score_snapshots (
  org_id uuid NOT NULL REFERENCES organizations (id),
  date date NOT NULL,
  item_groups jsonb NOT NULL,
  PRIMARY KEY (org_id, date)
);
