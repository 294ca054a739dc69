CREATE TABLE checklists (
  LIKE record_template INCLUDING ALL,
  module text NOT NULL CHECK (module IN ('safety', 'hazmat')),
  unit_id uuid,
  name text NOT NULL,
  interval_months integer CHECK (interval_months BETWEEN 1 AND 120),
  starter_key text,
  is_archived boolean NOT NULL DEFAULT false,
  sections jsonb NOT NULL CHECK (jsonb_array_length(sections) > 0),
  FOREIGN KEY (org_id, unit_id) REFERENCES units
);
CREATE INDEX ON checklists (unit_id);
CALL register_record_table('checklists', 'checklist');

CREATE TABLE audits (
  LIKE record_template INCLUDING ALL,
  module text NOT NULL CHECK (module IN ('safety', 'hazmat')),
  unit_id uuid,
  checklist_id uuid,
  title text,
  date date NOT NULL,
  result text NOT NULL CHECK (result IN ('pass', 'findings')),
  findings text,
  next_due_at date,
  -- The audit's own copy of the questions, with their answers. Empty for a quick result.
  sections jsonb NOT NULL DEFAULT '[]',
  score integer CHECK (score BETWEEN 0 AND 100),
  lat double precision CHECK (lat BETWEEN -90 AND 90),
  lng double precision CHECK (lng BETWEEN -180 AND 180),
  photo_urls text[] NOT NULL DEFAULT '{}',
  -- Derived: the newest audit of its module, unit and checklist.
  is_latest boolean NOT NULL DEFAULT true,
  FOREIGN KEY (org_id, unit_id) REFERENCES units,
  FOREIGN KEY (org_id, checklist_id) REFERENCES checklists,
  CONSTRAINT audits_has_both_coordinates CHECK ((lat IS NULL) = (lng IS NULL))
);
CREATE INDEX ON audits (org_id, unit_id, checklist_id, module, date DESC, created_at DESC);
CREATE INDEX ON audits (checklist_id);
CREATE INDEX ON audits (org_id, next_due_at) WHERE is_latest;
CALL register_record_table('audits', 'audit');
