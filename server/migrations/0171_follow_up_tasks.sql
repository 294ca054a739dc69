-- The change feed requires that each organization's changes are numbered under its lock.
SELECT FROM organizations ORDER BY id FOR NO KEY UPDATE;

-- Set on the tasks that the server creates. Unlike the title and link, no edit changes them.
ALTER TABLE tasks
  ADD follow_up_kind text
    CHECK (follow_up_kind IN ('sgkEntry', 'examination', 'induction', 'sgkExit', 'reassignment', 'adminHandover')),
  ADD follow_up_subject_id uuid,
  ADD CHECK ((follow_up_kind IS NULL) = (follow_up_subject_id IS NULL));
CREATE INDEX ON tasks (follow_up_subject_id) WHERE follow_up_subject_id IS NOT NULL;

-- A follow-up task was created in the write of a change of employment, and so at its instant. Its create event holds
-- the generated title and link, unless an erasure cleared them.
UPDATE tasks
SET follow_up_kind = titles.kind,
  follow_up_subject_id = coalesce((creation.field_changes #>> '{linkId,to}')::uuid, tasks.link_id)
FROM audit_events AS creation, (VALUES
  ('sgkEntry', 'File the SGK entry notice', 'SGK işe giriş bildirgesini ver'),
  ('examination', 'Pre-employment examination', 'İşe giriş muayenesi'),
  ('induction', 'Induction training', 'İşbaşı eğitimi'),
  ('sgkExit', 'File the SGK exit notice', 'SGK işten ayrılış bildirgesini ver'),
  ('reassignment', 'Reassign open tasks, actions and approvals', 'Açık görev, DÖF ve onayları devret'),
  ('adminHandover', 'Appoint another administrator, then deactivate', 'Yeni bir yönetici ata, ardından hesabı kapat')
) AS titles (kind, english, turkish)
WHERE creation.org_id = tasks.org_id AND creation.record_id = tasks.id
  AND creation.record_type = 'task' AND creation.action = 'create'
  AND split_part(coalesce(creation.field_changes #>> '{title,to}', tasks.title), ': ', 1) IN (english, turkish)
  AND coalesce((creation.field_changes #>> '{linkId,to}')::uuid, tasks.link_id) IS NOT NULL
  AND (tasks.org_id, tasks.created_at) IN (SELECT org_id, created_at FROM audit_events WHERE action = 'changeEmployment');
