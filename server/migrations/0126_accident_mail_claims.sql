-- Set while the mail is being sent, and NULL once it is delivered. After a crash the claim expires.
ALTER TABLE accident_mails ADD COLUMN claim_expires_at timestamptz;
