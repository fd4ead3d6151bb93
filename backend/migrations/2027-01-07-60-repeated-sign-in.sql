-- The code that this one replaced, and the Idempotency-Keys that asked for it and used it.
alter table sign_in_codes
  add column earlier_code_hash text,
  add column sent_for text,
  add column used_by text;
