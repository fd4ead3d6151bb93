alter table item_hashes drop constraint item_hashes_subject_check,
  add constraint item_hashes_subject_check
    check (subject in ('identity', 'id_number', 'number', 'photo'));

-- Papers in review are read again, for their use and their start date.
update item_checks
set state = 'waiting', priority = 2, tries = 0, results = '[]', sealed_readings = null
where kind = 'document' and id in (select id from review_items);

-- Stored identities keep their results. They are hashed again, by more forms of the name and by
-- their ID's number: those in review with the papers, and the rest after all new work.
update item_checks
set priority = case when id in (select id from review_items) then 2 else 30000 end, tries = 0
where kind = 'identity' and state <> 'waiting';
