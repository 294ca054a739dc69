CREATE TABLE risk_analyses (
  LIKE record_template INCLUDING ALL,
  unit_id uuid,
  title text,
  team text,
  method text NOT NULL CHECK (method IN ('matrix', 'fineKinney')),
  date date NOT NULL,
  next_review_at date NOT NULL,
  status text NOT NULL DEFAULT 'draft' CHECK (status IN ('draft', 'approved')),
  revision integer NOT NULL DEFAULT 1,
  previous_id uuid,
  is_superseded boolean NOT NULL DEFAULT false,
  approved_by uuid,
  approved_at timestamptz,
  signature jsonb,
  FOREIGN KEY (org_id, unit_id) REFERENCES units,
  UNIQUE (org_id, previous_id),
  CHECK (next_review_at >= date),
  CHECK ((previous_id IS NULL) = (revision = 1)),
  CHECK ((approved_at IS NOT NULL) = (status = 'approved'))
);
ALTER TABLE risk_analyses ADD FOREIGN KEY (org_id, previous_id) REFERENCES risk_analyses;
CREATE INDEX ON risk_analyses (unit_id);
CALL register_record_table('risk_analyses', 'riskAnalysis');

CREATE DOMAIN risk_level AS text
CHECK (VALUE IN ('low', 'medium', 'acceptable', 'possible', 'substantial', 'high', 'veryHigh'));

CREATE TABLE risk_items (
  LIKE record_template INCLUDING ALL,
  analysis_id uuid NOT NULL,
  -- Equal in all revisions of one hazard, which share their actions.
  origin_id uuid NOT NULL,
  hazard text NOT NULL,
  controls text,
  photo_urls text[] NOT NULL DEFAULT '{}',
  likelihood numeric NOT NULL CHECK (likelihood > 0),
  frequency numeric CHECK (frequency > 0),
  severity integer NOT NULL CHECK (severity > 0),
  score numeric NOT NULL,
  -- Stored, so that an approved analysis keeps its levels if a scale changes.
  level risk_level NOT NULL,
  is_action_required boolean NOT NULL,
  residual_likelihood numeric CHECK (residual_likelihood > 0),
  residual_frequency numeric CHECK (residual_frequency > 0),
  residual_severity integer CHECK (residual_severity > 0),
  residual_score numeric,
  residual_level risk_level,
  FOREIGN KEY (org_id, analysis_id) REFERENCES risk_analyses,
  CHECK (score = likelihood * coalesce(frequency, 1) * severity),
  CHECK (num_nulls(residual_likelihood, residual_severity, residual_score, residual_level) IN (0, 4))
);
CREATE INDEX ON risk_items (analysis_id);
CREATE INDEX ON risk_items (origin_id);
CALL register_record_table('risk_items', 'riskItem');
