-- The change feed requires that each organization's changes are numbered under its lock.
SELECT FROM organizations ORDER BY id FOR NO KEY UPDATE;

-- A hired application is read-only, so no user can record the reply to its offer.
UPDATE offers SET status = 'accepted'
WHERE status = 'sent' AND (org_id, application_id) IN (SELECT org_id, id FROM applications WHERE stage = 'hired');
