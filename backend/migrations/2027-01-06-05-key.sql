-- One row: a hash that only the master key can make, so that a start with another key is refused.
create table key_fingerprints (fingerprint text primary key);
