-- Earlier returns are not counted, because the app reads a stored action without returnCount as 0.
ALTER TABLE actions ADD return_count integer NOT NULL DEFAULT 0 CHECK (return_count >= 0);
