-- Legal obligations sum the visits of two months.
CREATE INDEX ON visits (org_id, date);
