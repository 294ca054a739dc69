ALTER TABLE incidents
  ADD is_fatal boolean NOT NULL DEFAULT false,
  ADD incapacity_degree double precision NOT NULL DEFAULT 0 CHECK (incapacity_degree BETWEEN 0 AND 100);
