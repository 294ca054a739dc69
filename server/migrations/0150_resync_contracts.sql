-- The change feed requires that each organization's changes are numbered under its lock.
SELECT FROM organizations ORDER BY id FOR NO KEY UPDATE;

-- Fires the change trigger, so that replicas receive each contract's proratedMinutes.
UPDATE contracts SET monthly_minutes = monthly_minutes;
