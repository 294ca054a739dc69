CREATE TABLE measurements (
  LIKE record_template INCLUDING ALL,
  unit_id uuid,
  kind text NOT NULL,
  value double precision NOT NULL,
  unit text NOT NULL,
  limit_value double precision,
  limit_type text NOT NULL DEFAULT 'maximum' CHECK (limit_type IN ('maximum', 'minimum')),
  measured_at date NOT NULL,
  next_due_at date NOT NULL CHECK (next_due_at >= measured_at),
  notes text,
  report_url text,
  FOREIGN KEY (org_id, unit_id) REFERENCES units
);
CREATE INDEX ON measurements (org_id, kind, measured_at);
CREATE INDEX ON measurements (unit_id);
CALL register_record_table('measurements', 'measurement');

CREATE TABLE workplace_analyses (
  LIKE record_template INCLUDING ALL,
  unit_id uuid,
  kind text NOT NULL CHECK (kind IN ('water', 'surface', 'air', 'other')),
  title text NOT NULL,
  result text NOT NULL CHECK (result IN ('compliant', 'nonCompliant', 'awaited')),
  sampled_at date NOT NULL,
  next_due_at date CHECK (next_due_at >= sampled_at),
  laboratory text,
  findings text,
  report_url text,
  FOREIGN KEY (org_id, unit_id) REFERENCES units
);
CREATE INDEX ON workplace_analyses (org_id, kind, title, sampled_at);
CREATE INDEX ON workplace_analyses (unit_id);
CALL register_record_table('workplace_analyses', 'workplaceAnalysis');
