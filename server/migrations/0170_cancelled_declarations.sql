ALTER TABLE transport_declarations
  ADD is_cancelled boolean NOT NULL DEFAULT false CHECK (status = 'sent' OR NOT is_cancelled);
