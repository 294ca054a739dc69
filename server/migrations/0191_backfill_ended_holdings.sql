-- The change feed requires that each organization's changes are numbered under its lock.
SELECT FROM organizations ORDER BY id FOR NO KEY UPDATE;

-- rehired_at is infinity for a person who has not returned. A rehire clears people.termination_date, so it is read
-- from the last approved termination before the hire; an earlier one was cancelled or belongs to an earlier hire.
CREATE TEMPORARY TABLE past_employments AS
SELECT org_id, id AS person_id, termination_date, 'infinity'::timestamptz AS rehired_at
FROM people WHERE NOT is_employed AND termination_date IS NOT NULL
UNION ALL
SELECT org_id, person_id, termination.effective_date, decided_at
FROM approval_requests AS hire, LATERAL (
  SELECT effective_date FROM approval_requests
  WHERE org_id = hire.org_id AND person_id = hire.person_id AND kind = 'termination' AND status = 'approved'
    AND decided_at <= hire.created_at
  ORDER BY decided_at DESC LIMIT 1
) AS termination
WHERE kind = 'hire' AND status = 'approved';

UPDATE ppe_issues SET ended_at = ended.termination_date
FROM (
  SELECT org_id, id, min(termination_date) AS termination_date
  FROM ppe_issues JOIN past_employments USING (org_id, person_id)
  WHERE created_at <= rehired_at AND issued_at <= termination_date
  GROUP BY org_id, id
) AS ended
WHERE (ppe_issues.org_id, ppe_issues.id) = (ended.org_id, ended.id);

DELETE FROM deadlines
WHERE link_type = 'ppeIssue' AND (org_id, link_id) IN (SELECT org_id, id FROM ppe_issues WHERE ended_at IS NOT NULL);

-- A duty or team that was saved after the rehire counts as a new appointment.
UPDATE responsibilities SET ended_at = ended.termination_date
FROM (
  SELECT org_id, id, min(termination_date) AS termination_date
  FROM responsibilities JOIN past_employments USING (org_id, person_id)
  WHERE updated_at <= rehired_at AND (assigned_at IS NULL OR assigned_at <= termination_date)
  GROUP BY org_id, id
) AS ended
WHERE (responsibilities.org_id, responsibilities.id) = (ended.org_id, ended.id);

UPDATE emergency_team_members AS members SET ended_at = ended.termination_date
FROM (
  SELECT org_id, id, person_id, min(termination_date) AS termination_date
  FROM emergency_teams JOIN past_employments USING (org_id)
  WHERE updated_at <= rehired_at AND isfinite(rehired_at)
  GROUP BY org_id, id, person_id
) AS ended
WHERE (members.org_id, members.team_id, members.person_id) = (ended.org_id, ended.id, ended.person_id);

UPDATE changes SET change_seq = nextval('change_sequence')
WHERE record_type = 'emergencyTeam'
  AND (org_id, record_id) IN (SELECT org_id, team_id FROM emergency_team_members WHERE ended_at IS NOT NULL);

DROP TABLE past_employments;
