-- Replicas receive the isAnonymized field of the records that were anonymized earlier.
UPDATE changes SET change_seq = DEFAULT
WHERE (org_id, record_type, record_id) IN (
  SELECT org_id, 'person', id FROM people WHERE is_anonymized
  UNION ALL SELECT org_id, 'member', id FROM memberships WHERE is_anonymized
  UNION ALL SELECT org_id, 'incident', id FROM incidents WHERE is_anonymized
);
