alter table timeline_entries
  -- The name of an author without an account, such as a contractor.
  add column external_author_name text,
  -- The member whom an event names. The name is read from the membership, so no copy of it exists.
  add column subject_membership_id uuid,
  add foreign key (association_id, subject_membership_id) references memberships (association_id, id),
  drop constraint timeline_entries_check1,
  add constraint timeline_entries_author_check check (
    num_nonnulls(author_membership_id, external_author_name) = 1
    or (kind = 'event' and external_author_name is null)
  );
create index on timeline_entries (subject_membership_id) where subject_membership_id is not null;
