-- One row. A new restore_epoch invalidates every feed cursor.
CREATE TABLE installation (
  is_singleton boolean PRIMARY KEY DEFAULT true CHECK (is_singleton),
  restore_epoch uuid NOT NULL DEFAULT gen_random_uuid()
);
INSERT INTO installation DEFAULT VALUES;

-- Always empty. A record table copies these columns with LIKE record_template INCLUDING ALL.
CREATE TABLE record_template (
  org_id uuid NOT NULL,
  id uuid NOT NULL,
  version integer NOT NULL DEFAULT 1 CHECK (version > 0),
  created_at timestamptz NOT NULL,
  created_by uuid NOT NULL,
  updated_at timestamptz NOT NULL,
  updated_by uuid NOT NULL,
  device_id text,
  is_anonymized boolean NOT NULL DEFAULT false,
  PRIMARY KEY (org_id, id)
);

-- Writers hold their organization's row lock, so with CACHE 1 sequence order equals commit order.
CREATE SEQUENCE change_sequence CACHE 1;

CREATE TABLE changes (
  org_id uuid NOT NULL,
  record_type text NOT NULL,
  record_id uuid NOT NULL,
  change_seq bigint NOT NULL DEFAULT nextval('change_sequence'),
  PRIMARY KEY (org_id, record_type, record_id)
);
CREATE INDEX ON changes (org_id, change_seq);

CREATE FUNCTION track_record_change() RETURNS trigger LANGUAGE plpgsql AS $$
BEGIN
  INSERT INTO changes (org_id, record_type, record_id)
  VALUES (coalesce(NEW.org_id, OLD.org_id), TG_ARGV[0], coalesce(NEW.id, OLD.id))
  ON CONFLICT (org_id, record_type, record_id) DO UPDATE SET change_seq = excluded.change_seq;
  RETURN NULL;
END $$;

-- Ties a record table to its organization and publishes its rows in the change feed as record_type.
CREATE PROCEDURE register_record_table(table_name regclass, record_type text) LANGUAGE plpgsql AS $$
BEGIN
  EXECUTE format('ALTER TABLE %s ADD FOREIGN KEY (org_id) REFERENCES organizations (id)', table_name);
  EXECUTE format(
    'CREATE TRIGGER track_change AFTER INSERT OR UPDATE OR DELETE ON %s FOR EACH ROW EXECUTE FUNCTION track_record_change(%L)',
    table_name, record_type);
END $$;

-- The text of JavaScript's toISOString, so that replicas can compare and sort instants as text.
CREATE FUNCTION format_instant(instant timestamptz) RETURNS text LANGUAGE sql STABLE
RETURN to_char(instant AT TIME ZONE 'UTC', 'YYYY-MM-DD"T"HH24:MI:SS.MS"Z"');

CREATE TABLE idempotency_keys (
  user_id uuid NOT NULL REFERENCES users ON DELETE CASCADE,
  key text NOT NULL,
  PRIMARY KEY (user_id, key)
);

-- The layout that @socket.io/postgres-adapter expects.
CREATE TABLE socket_io_attachments (
  id bigserial UNIQUE,
  created_at timestamptz DEFAULT now(),
  payload bytea
);
