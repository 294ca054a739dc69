CREATE TABLE incidents (
  LIKE record_template INCLUDING ALL,
  unit_id uuid,
  type text NOT NULL CHECK (type IN ('accident', 'nearMiss')),
  occurred_at timestamptz NOT NULL,
  description text NOT NULL,
  lat double precision CHECK (lat BETWEEN -90 AND 90),
  lng double precision CHECK (lng BETWEEN -180 AND 180),
  photo_urls text[] NOT NULL DEFAULT '{}',
  lost_days integer NOT NULL DEFAULT 0 CHECK (lost_days >= 0),
  FOREIGN KEY (org_id, unit_id) REFERENCES units,
  CONSTRAINT incidents_has_both_coordinates CHECK ((lat IS NULL) = (lng IS NULL))
);
CREATE INDEX ON incidents (unit_id);
CALL register_record_table('incidents', 'incident');
