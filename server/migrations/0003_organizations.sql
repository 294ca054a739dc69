CREATE DOMAIN hazard_class AS text CHECK (VALUE IN ('low', 'hazardous', 'veryHazardous'));
CREATE DOMAIN sgk_number AS text CHECK (VALUE ~ '^\d{26}$');

CREATE TABLE organizations (
  LIKE record_template INCLUDING ALL,
  name text,
  tax_office text,
  tax_no text CHECK (tax_no ~ '^\d{10,11}$'),
  sgk_no sgk_number,
  address text,
  district text,
  province text,
  phone text,
  email text,
  hazard_class hazard_class,
  time_zone text NOT NULL DEFAULT 'Europe/Istanbul',
  modules text[] NOT NULL DEFAULT '{safety,hazmat,hr,approvals,brand,health}'
    CHECK (modules <@ '{safety,hazmat,hr,approvals,brand,health}'),
  signature_modules text[] NOT NULL DEFAULT '{}' CHECK (signature_modules <@ '{safety,hr,approvals}'),
  UNIQUE (id),
  CHECK (org_id = id)
);
CALL register_record_table('organizations', 'organization');

CREATE TABLE units (
  LIKE record_template INCLUDING ALL,
  parent_id uuid CHECK (parent_id <> id),
  name text NOT NULL,
  type text NOT NULL CHECK (type IN ('branch', 'department', 'annex')),
  hazard_class hazard_class,
  sgk_no sgk_number,
  -- Derived: the ids from the root down to this unit, and the values of the nearest branch that has its own.
  path_ids uuid[] NOT NULL DEFAULT '{}',
  branch_hazard_class hazard_class,
  branch_sgk_no sgk_number,
  CHECK (type = 'branch' OR (hazard_class IS NULL AND sgk_no IS NULL))
);
ALTER TABLE units ADD FOREIGN KEY (org_id, parent_id) REFERENCES units;
CREATE INDEX ON units (org_id, parent_id);
CALL register_record_table('units', 'unit');

-- One organization's link to a consultancy.
CREATE TABLE firms (
  LIKE record_template INCLUDING ALL,
  name text NOT NULL,
  kind text NOT NULL CHECK (kind IN ('safety', 'hazmat', 'hr')),
  tax_no text NOT NULL CHECK (tax_no ~ '^\d{10,11}$'),
  is_linked boolean NOT NULL DEFAULT true,
  UNIQUE (org_id, tax_no)
);
CALL register_record_table('firms', 'firm');

-- id is the user's id.
CREATE TABLE memberships (
  LIKE record_template INCLUDING ALL,
  name text NOT NULL,
  role text NOT NULL CHECK (role IN ('admin', 'safety', 'hazmat', 'hr', 'ops', 'field', 'physician')),
  unit_scope uuid[] NOT NULL DEFAULT '{}',
  firm_id uuid,
  status text NOT NULL DEFAULT 'invited' CHECK (status IN ('invited', 'active', 'disabled')),
  FOREIGN KEY (id) REFERENCES users,
  FOREIGN KEY (org_id, firm_id) REFERENCES firms,
  CHECK (role <> 'admin' OR (unit_scope = '{}' AND firm_id IS NULL))
);
CREATE INDEX ON memberships (id);
CALL register_record_table('memberships', 'member');

-- The memberships that grant access. unit_ids is NULL for the whole organization.
CREATE VIEW active_members AS
SELECT memberships.org_id, memberships.id AS user_id, memberships.name, users.email, users.language, memberships.role,
  memberships.unit_scope, memberships.firm_id, firms.name AS firm_name,
  organizations.name AS org_name, organizations.modules, organizations.time_zone,
  CASE WHEN memberships.unit_scope <> '{}' THEN ARRAY(
    SELECT id FROM units WHERE units.org_id = memberships.org_id AND path_ids && memberships.unit_scope ORDER BY id
  ) END AS unit_ids
FROM memberships
JOIN users ON users.id = memberships.id
JOIN organizations ON organizations.id = memberships.org_id
LEFT JOIN firms ON firms.org_id = memberships.org_id AND firms.id = memberships.firm_id
WHERE memberships.status <> 'disabled' AND (memberships.firm_id IS NULL OR firms.is_linked);

CREATE TABLE audit_events (
  org_id uuid NOT NULL REFERENCES organizations (id),
  id bigint GENERATED ALWAYS AS IDENTITY,
  actor_id uuid NOT NULL,
  action text NOT NULL,
  record_type text NOT NULL,
  record_id uuid NOT NULL,
  record_title text NOT NULL,
  -- { field: { from, to } }
  field_changes jsonb NOT NULL,
  created_at timestamptz NOT NULL,
  PRIMARY KEY (org_id, id)
);
CREATE INDEX ON audit_events (org_id, record_id);

CREATE TABLE notifications (
  LIKE record_template INCLUDING ALL,
  user_id uuid NOT NULL,
  category text NOT NULL,
  title text NOT NULL,
  body text NOT NULL,
  link_type text NOT NULL,
  link_id uuid NOT NULL,
  read_at timestamptz,
  FOREIGN KEY (org_id, user_id) REFERENCES memberships ON DELETE CASCADE
);
CALL register_record_table('notifications', 'notification');
