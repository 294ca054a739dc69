-- The termination date of the employment that the row belongs to. Such a row stays stored and counts toward nothing.
ALTER TABLE ppe_issues ADD ended_at date;
ALTER TABLE responsibilities ADD ended_at date;
ALTER TABLE emergency_team_members ADD ended_at date;

DROP INDEX responsibilities_org_id_kind_person_id_idx;
CREATE UNIQUE INDEX ON responsibilities (org_id, kind, person_id) WHERE kind <> 'other' AND ended_at IS NULL;
