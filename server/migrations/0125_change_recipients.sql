-- Set for a record that only this user can ever read. Other members' feeds skip it.
ALTER TABLE changes ADD COLUMN recipient_id uuid;

UPDATE changes SET recipient_id = notifications.user_id
FROM notifications
WHERE changes.org_id = notifications.org_id AND record_type = 'notification' AND record_id = notifications.id;

CREATE FUNCTION track_notification_change() RETURNS trigger LANGUAGE plpgsql AS $$
BEGIN
  INSERT INTO changes (org_id, record_type, record_id, recipient_id)
  VALUES (coalesce(NEW.org_id, OLD.org_id), 'notification', coalesce(NEW.id, OLD.id), coalesce(NEW.user_id, OLD.user_id))
  ON CONFLICT (org_id, record_type, record_id) DO UPDATE SET change_seq = excluded.change_seq;
  RETURN NULL;
END $$;

CREATE OR REPLACE TRIGGER track_change AFTER INSERT OR UPDATE OR DELETE ON notifications
FOR EACH ROW EXECUTE FUNCTION track_notification_change();
