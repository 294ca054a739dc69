-- { field: { from, to } } of an overwritten edit.
ALTER TABLE notifications ADD COLUMN field_changes jsonb NOT NULL DEFAULT '{}';
CREATE INDEX ON notifications (link_id);
CREATE INDEX ON notifications (user_id, read_at);

-- id is the user's id. A member without a row receives every category.
CREATE TABLE notification_settings (
  LIKE record_template INCLUDING ALL,
  muted_categories text[] NOT NULL,
  FOREIGN KEY (org_id, id) REFERENCES memberships ON DELETE CASCADE
);
CALL register_record_table('notification_settings', 'notificationSetting');
