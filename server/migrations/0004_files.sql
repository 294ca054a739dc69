CREATE TABLE files (
  org_id uuid NOT NULL REFERENCES organizations (id),
  id uuid NOT NULL,
  name text NOT NULL,
  content_type text NOT NULL CHECK (content_type IN ('image/jpeg', 'image/png', 'application/pdf')),
  byte_count integer NOT NULL CHECK (byte_count > 0),
  sha256 text NOT NULL,
  storage_key text NOT NULL,
  uploaded_by uuid NOT NULL,
  uploaded_at timestamptz NOT NULL,
  detached_from text,
  detached_at timestamptz,
  PRIMARY KEY (org_id, id)
);

CREATE TABLE file_attachments (
  org_id uuid NOT NULL,
  record_type text NOT NULL,
  record_id uuid NOT NULL,
  file_id uuid NOT NULL,
  PRIMARY KEY (org_id, record_type, record_id, file_id),
  FOREIGN KEY (org_id, file_id) REFERENCES files
);
CREATE INDEX ON file_attachments (org_id, file_id);
