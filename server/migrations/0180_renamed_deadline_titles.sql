-- A deadline's title can hold the name of a unit, a firm or the organization. The write path recomputes the deadlines of
-- the records that this marks as changed.
CREATE FUNCTION mark_deadlines_with_name_changed() RETURNS trigger LANGUAGE plpgsql AS $$
BEGIN
  UPDATE changes SET change_seq = nextval('change_sequence')
  WHERE org_id = NEW.org_id AND (record_type, record_id) IN (
    SELECT link_type, link_id FROM deadlines WHERE org_id = NEW.org_id AND strpos(title, OLD.name) > 0);
  RETURN NULL;
END $$;

CREATE TRIGGER mark_deadlines_changed AFTER UPDATE ON units
FOR EACH ROW WHEN (OLD.name <> NEW.name) EXECUTE FUNCTION mark_deadlines_with_name_changed();

CREATE TRIGGER mark_deadlines_changed AFTER UPDATE ON firms
FOR EACH ROW WHEN (OLD.name <> NEW.name) EXECUTE FUNCTION mark_deadlines_with_name_changed();

CREATE TRIGGER mark_deadlines_changed AFTER UPDATE ON organizations
FOR EACH ROW WHEN (OLD.name <> NEW.name) EXECUTE FUNCTION mark_deadlines_with_name_changed();
