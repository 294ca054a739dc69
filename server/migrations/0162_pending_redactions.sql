-- The texts in the note, its history or its file names that a completed deletion request matched, until a reader reviews them.
ALTER TABLE medical_notes ADD COLUMN pending_redactions text[] CHECK (pending_redactions <> '{}');
