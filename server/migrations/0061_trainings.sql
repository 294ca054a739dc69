CREATE TABLE training_topics (
  LIKE record_template INCLUDING ALL,
  name text NOT NULL,
  statutory_kind text CHECK (statutory_kind IN ('basic', 'induction', 'emergency', 'firstAid')),
  is_required_for_all boolean NOT NULL DEFAULT false,
  duration_hours double precision CHECK (duration_hours > 0),
  valid_months integer CHECK (valid_months > 0),
  contents text,
  UNIQUE (org_id, statutory_kind)
);
CREATE UNIQUE INDEX ON training_topics (org_id, lower(name COLLATE "tr-x-icu"));
CALL register_record_table('training_topics', 'trainingTopic');

CREATE TABLE trainings (
  LIKE record_template INCLUDING ALL,
  unit_id uuid,
  topic_id uuid NOT NULL,
  planned_at timestamptz NOT NULL,
  duration_hours double precision NOT NULL CHECK (duration_hours > 0),
  delivery text NOT NULL DEFAULT 'faceToFace' CHECK (delivery IN ('faceToFace', 'remote')),
  location text,
  trainer text NOT NULL,
  provider text,
  assignee_id uuid NOT NULL,
  valid_months integer CHECK (valid_months > 0),
  valid_until date CHECK ((valid_until IS NULL) = (valid_months IS NULL)),
  status text NOT NULL DEFAULT 'planned' CHECK (status IN ('planned', 'held', 'certified')),
  FOREIGN KEY (org_id, unit_id) REFERENCES units,
  FOREIGN KEY (org_id, topic_id) REFERENCES training_topics,
  FOREIGN KEY (org_id, assignee_id) REFERENCES memberships
);
CREATE INDEX ON trainings (unit_id);
CREATE INDEX ON trainings (org_id, topic_id);
CREATE INDEX ON trainings (org_id, assignee_id);
CREATE INDEX ON trainings (org_id, valid_until);
CALL register_record_table('trainings', 'training');

CREATE TABLE attendances (
  LIKE record_template INCLUDING ALL,
  training_id uuid NOT NULL,
  person_id uuid NOT NULL,
  present boolean NOT NULL DEFAULT false,
  marked_at timestamptz CHECK (marked_at IS NOT NULL OR NOT present),
  -- Derived: the person was present, and at no later training of the topic.
  is_latest boolean NOT NULL DEFAULT false,
  certificate_no text CHECK (certificate_no IS NULL OR present),
  certified_at date CHECK ((certified_at IS NULL) = (certificate_no IS NULL)),
  certificate_url text CHECK (certificate_url IS NULL OR certificate_no IS NOT NULL),
  UNIQUE (org_id, training_id, person_id),
  UNIQUE (org_id, certificate_no),
  FOREIGN KEY (org_id, training_id) REFERENCES trainings,
  FOREIGN KEY (org_id, person_id) REFERENCES people
);
CREATE INDEX ON attendances (org_id, person_id);
CREATE INDEX ON attendances (org_id, training_id) WHERE is_latest;
CALL register_record_table('attendances', 'attendance');

-- Separate from attendances, so that the number of a revoked certificate is never issued again.
CREATE TABLE certificate_counters (
  org_id uuid NOT NULL REFERENCES organizations (id),
  year integer NOT NULL,
  last_number integer NOT NULL,
  PRIMARY KEY (org_id, year)
);

-- A training's expiry deadline depends on whether its attendees are employed.
CREATE FUNCTION mark_trainings_of_person_changed() RETURNS trigger LANGUAGE plpgsql AS $$
BEGIN
  UPDATE changes SET change_seq = nextval('change_sequence')
  WHERE org_id = NEW.org_id AND record_type = 'training' AND record_id IN (
    SELECT training_id FROM attendances WHERE org_id = NEW.org_id AND person_id = NEW.id AND is_latest);
  RETURN NULL;
END $$;

CREATE TRIGGER mark_trainings_changed AFTER UPDATE ON people
FOR EACH ROW WHEN (OLD.is_employed <> NEW.is_employed) EXECUTE FUNCTION mark_trainings_of_person_changed();
