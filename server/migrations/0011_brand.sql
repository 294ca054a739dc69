-- At most one row per organization.
CREATE TABLE brands (
  LIKE record_template INCLUDING ALL,
  logo_url text,
  accent_color text NOT NULL CHECK (accent_color ~ '^#[0-9a-f]{6}$'),
  display_name text,
  header_text text,
  footer_text text,
  CHECK (id = org_id)
);
CALL register_record_table('brands', 'brand');

CREATE TABLE trademarks (
  LIKE record_template INCLUDING ALL,
  name text NOT NULL,
  registration_no text,
  classes text,
  filed_at date,
  renewal_at date NOT NULL,
  notes text
);
CALL register_record_table('trademarks', 'trademark');
