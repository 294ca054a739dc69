CREATE DOMAIN un_number AS text CHECK (VALUE ~ '^\d{4}$');
CREATE DOMAIN adr_class AS text
  CHECK (VALUE IN ('1', '2.1', '2.2', '2.3', '3', '4.1', '4.2', '4.3', '5.1', '5.2', '6.1', '6.2', '7', '8', '9'));
CREATE DOMAIN packing_group AS text CHECK (VALUE IN ('I', 'II', 'III'));
CREATE DOMAIN transport_category AS integer CHECK (VALUE BETWEEN 0 AND 4);
CREATE DOMAIN physical_state AS text CHECK (VALUE IN ('liquid', 'solid', 'liquefiedGas', 'compressedGas'));

CREATE TABLE work_plan_items (
  LIKE record_template INCLUDING ALL,
  unit_id uuid,
  year integer NOT NULL CHECK (year BETWEEN 2000 AND 2100),
  month integer NOT NULL CHECK (month BETWEEN 1 AND 12),
  title text NOT NULL,
  notes text,
  status text NOT NULL DEFAULT 'planned' CHECK (status IN ('planned', 'done')),
  FOREIGN KEY (org_id, unit_id) REFERENCES units
);
CREATE INDEX ON work_plan_items (unit_id);
CALL register_record_table('work_plan_items', 'workPlanItem');

CREATE TABLE materials (
  LIKE record_template INCLUDING ALL,
  unit_id uuid,
  un_number un_number NOT NULL,
  shipping_name text NOT NULL,
  adr_class adr_class NOT NULL,
  subsidiary_classes text[] NOT NULL,
  packing_group packing_group,
  transport_category transport_category,
  tunnel_code text,
  physical_state physical_state,
  uetds_un_id text,
  trade_name text,
  storage_location text,
  stored_quantity numeric CHECK (stored_quantity >= 0),
  stored_quantity_unit text NOT NULL CHECK (stored_quantity_unit IN ('kg', 'L')),
  safety_data_sheet_url text,
  safety_data_sheet_review_at date,
  FOREIGN KEY (org_id, unit_id) REFERENCES units
);
CREATE INDEX ON materials (unit_id);
CALL register_record_table('materials', 'material');

CREATE TABLE transport_declarations (
  LIKE record_template INCLUDING ALL,
  unit_id uuid,
  vehicle_plate text NOT NULL,
  trailer_plate text,
  transport_mode text NOT NULL CHECK (transport_mode IN ('packages', 'tank', 'bulk')),
  depart_at timestamptz NOT NULL,
  arrive_at timestamptz CHECK (arrive_at > depart_at),
  driver_name text,
  driver_national_id text CHECK (driver_national_id ~ '^\d{11}$'),
  consignor_name text,
  consignor_tax_no text CHECK (consignor_tax_no ~ '^\d{10,11}$'),
  origin_address text,
  origin_district text,
  origin_province_code integer CHECK (origin_province_code BETWEEN 1 AND 81),
  consignee_name text,
  consignee_tax_no text CHECK (consignee_tax_no ~ '^\d{10,11}$'),
  destination_address text,
  destination_district text,
  destination_province_code integer CHECK (destination_province_code BETWEEN 1 AND 81),
  status text NOT NULL DEFAULT 'draft' CHECK (status IN ('draft', 'queued', 'sent', 'rejected')),
  is_declared_by_carrier boolean NOT NULL DEFAULT false CHECK (status = 'draft' OR NOT is_declared_by_carrier),
  remote_ref text CHECK ((remote_ref IS NOT NULL) = (status = 'sent')),
  error text CHECK ((error IS NOT NULL) = (status = 'rejected')),
  failure_reason text,
  missing_fields text[] NOT NULL DEFAULT '{}',
  queued_by uuid,
  queued_at timestamptz,
  last_attempt_at timestamptz,
  -- The gateway's TripCheckpoint. It outlives a rejection, so that a corrected declaration reuses its trip.
  trip_checkpoint jsonb,
  FOREIGN KEY (org_id, unit_id) REFERENCES units
);
CREATE INDEX ON transport_declarations (unit_id);
CREATE INDEX ON transport_declarations (org_id, depart_at);
CALL register_record_table('transport_declarations', 'transportDeclaration');

-- Written only with their declaration. They copy a material's classification, so editing it alters no past shipment.
CREATE TABLE transport_loads (
  org_id uuid NOT NULL,
  declaration_id uuid NOT NULL,
  load_index integer NOT NULL CHECK (load_index >= 0),
  un_number un_number NOT NULL,
  shipping_name text,
  adr_class adr_class,
  subsidiary_classes text[] NOT NULL,
  packing_group packing_group,
  transport_category transport_category,
  tunnel_code text,
  physical_state physical_state,
  uetds_un_id text,
  quantity_kg numeric NOT NULL CHECK (quantity_kg > 0),
  quantity_litres numeric CHECK (quantity_litres > 0),
  package_count integer CHECK (package_count > 0),
  package_type text,
  PRIMARY KEY (org_id, declaration_id, load_index),
  FOREIGN KEY (org_id, declaration_id) REFERENCES transport_declarations ON DELETE CASCADE
);

CREATE TABLE transport_credentials (
  org_id uuid PRIMARY KEY REFERENCES organizations (id),
  encrypted_value bytea NOT NULL,
  saved_at timestamptz NOT NULL
);
