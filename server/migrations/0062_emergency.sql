CREATE TABLE emergency_teams (
  LIKE record_template INCLUDING ALL,
  unit_id uuid,
  kind text NOT NULL CHECK (kind IN ('firefighting', 'rescue', 'protection', 'firstAid', 'evacuation')),
  plan_url text,
  FOREIGN KEY (org_id, unit_id) REFERENCES units
);
CREATE INDEX ON emergency_teams (unit_id);
CALL register_record_table('emergency_teams', 'emergencyTeam');

CREATE TABLE emergency_team_members (
  org_id uuid NOT NULL,
  team_id uuid NOT NULL,
  person_id uuid NOT NULL,
  is_leader boolean NOT NULL DEFAULT false,
  PRIMARY KEY (org_id, team_id, person_id),
  FOREIGN KEY (org_id, team_id) REFERENCES emergency_teams ON DELETE CASCADE,
  FOREIGN KEY (org_id, person_id) REFERENCES people
);
CREATE INDEX ON emergency_team_members (org_id, person_id);
CREATE UNIQUE INDEX ON emergency_team_members (org_id, team_id) WHERE is_leader;

-- A team lists only the members in the reader's unit scope, so a person's move changes their teams.
CREATE FUNCTION mark_teams_of_person_changed() RETURNS trigger LANGUAGE plpgsql AS $$
BEGIN
  UPDATE changes SET change_seq = nextval('change_sequence')
  WHERE org_id = NEW.org_id AND record_type = 'emergencyTeam' AND record_id IN (
    SELECT team_id FROM emergency_team_members WHERE org_id = NEW.org_id AND person_id = NEW.id);
  RETURN NULL;
END $$;

CREATE TRIGGER mark_teams_changed AFTER UPDATE ON people
FOR EACH ROW WHEN (OLD.unit_id IS DISTINCT FROM NEW.unit_id) EXECUTE FUNCTION mark_teams_of_person_changed();

CREATE TABLE emergency_plans (
  LIKE record_template INCLUDING ALL,
  unit_id uuid,
  title text NOT NULL,
  prepared_at date NOT NULL,
  renew_at date NOT NULL CHECK (renew_at >= prepared_at),
  assembly_point text,
  instructions text,
  file_url text,
  FOREIGN KEY (org_id, unit_id) REFERENCES units
);
CREATE INDEX ON emergency_plans (unit_id);
CALL register_record_table('emergency_plans', 'emergencyPlan');

CREATE TABLE drills (
  LIKE record_template INCLUDING ALL,
  unit_id uuid,
  kind text NOT NULL CHECK (kind IN ('fire', 'earthquake', 'chemicalSpill', 'firstAid', 'other')),
  scenario text NOT NULL,
  held_at date NOT NULL,
  next_due_at date CHECK (next_due_at >= held_at),
  participant_count integer CHECK (participant_count > 0),
  duration_minutes double precision CHECK (duration_minutes > 0),
  findings text,
  report_url text,
  FOREIGN KEY (org_id, unit_id) REFERENCES units
);
CREATE INDEX ON drills (org_id, kind, held_at);
CREATE INDEX ON drills (unit_id);
CALL register_record_table('drills', 'drill');
