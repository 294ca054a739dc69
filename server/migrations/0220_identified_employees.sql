-- The change feed requires that each organization's changes are numbered under its lock.
SELECT FROM organizations ORDER BY id FOR NO KEY UPDATE;

-- An anonymized employee stays in head counts. Their records cannot be renewed, so none of them falls due.
ALTER TABLE people ADD is_identified_employee boolean
  GENERATED ALWAYS AS (status IN ('active', 'terminationPending') AND NOT is_anonymized) STORED;

DROP TRIGGER mark_trainings_changed ON people;
CREATE TRIGGER mark_trainings_changed AFTER UPDATE ON people
FOR EACH ROW WHEN (OLD.is_identified_employee <> NEW.is_identified_employee)
EXECUTE FUNCTION mark_trainings_of_person_changed();

DELETE FROM deadlines
WHERE kind = 'trainingExpiry' AND NOT EXISTS (
  SELECT FROM attendances
  JOIN people ON people.org_id = attendances.org_id AND people.id = attendances.person_id
  WHERE attendances.org_id = deadlines.org_id AND training_id = deadlines.link_id AND is_latest AND is_identified_employee);

DELETE FROM deadlines
WHERE (org_id, link_type, link_id) IN (
  SELECT org_id, 'examination', id FROM examinations WHERE is_anonymized
  UNION ALL SELECT org_id, 'qualification', id FROM qualifications WHERE is_anonymized
  UNION ALL SELECT org_id, 'ppeIssue', id FROM ppe_issues WHERE is_anonymized);
