create index on audit_entries (subject_id, seq);
