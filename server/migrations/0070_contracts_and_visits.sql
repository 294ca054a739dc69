CREATE TABLE contracts (
  LIKE record_template INCLUDING ALL,
  module text NOT NULL CHECK (module IN ('safety', 'hazmat')),
  unit_id uuid,
  firm_id uuid NOT NULL,
  kind text NOT NULL,
  start_at date NOT NULL,
  end_at date NOT NULL CHECK (end_at >= start_at),
  monthly_minutes integer NOT NULL CHECK (monthly_minutes >= 0),
  file_url text,
  notes text,
  FOREIGN KEY (org_id, unit_id) REFERENCES units,
  FOREIGN KEY (org_id, firm_id) REFERENCES firms
);
CREATE INDEX ON contracts (unit_id);
CREATE INDEX ON contracts (firm_id);
CALL register_record_table('contracts', 'contract');

CREATE TABLE visits (
  LIKE record_template INCLUDING ALL,
  module text NOT NULL CHECK (module IN ('safety', 'hazmat')),
  unit_id uuid,
  visitor_user_id uuid NOT NULL,
  firm_id uuid,
  contract_id uuid CHECK (contract_id IS NULL OR firm_id IS NOT NULL),
  date date NOT NULL,
  minutes integer NOT NULL CHECK (minutes BETWEEN 0 AND 1440),
  notes text,
  -- [{ id, text }]
  recommendations jsonb NOT NULL,
  -- By recommendation id.
  action_ids jsonb NOT NULL DEFAULT '{}',
  lat double precision CHECK (lat BETWEEN -90 AND 90),
  lng double precision CHECK (lng BETWEEN -180 AND 180),
  photo_urls text[] NOT NULL,
  FOREIGN KEY (org_id, unit_id) REFERENCES units,
  FOREIGN KEY (org_id, visitor_user_id) REFERENCES memberships,
  FOREIGN KEY (org_id, firm_id) REFERENCES firms,
  FOREIGN KEY (org_id, contract_id) REFERENCES contracts,
  CONSTRAINT visits_has_both_coordinates CHECK ((lat IS NULL) = (lng IS NULL))
);
CREATE INDEX ON visits (unit_id);
CREATE INDEX ON visits (visitor_user_id);
CREATE INDEX ON visits (firm_id);
CREATE INDEX ON visits (contract_id);
CALL register_record_table('visits', 'visit');
