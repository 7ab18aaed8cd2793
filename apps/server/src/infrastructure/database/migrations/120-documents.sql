create table documents (
  id uuid primary key,
  association_id uuid not null,
  -- Null for an association document.
  apartment_id uuid,
  -- The only household that can read the document. Null if it stays with the apartment.
  household_id uuid check (household_id is null or apartment_id is not null),
  -- Admins manage the board's documents, and do not see the others.
  is_from_board boolean not null check (is_from_board or apartment_id is not null),
  folder text collate swedish not null,
  title text collate swedish not null,
  file_id uuid not null unique,
  uploader_membership_id uuid not null,
  created_at timestamptz not null,
  foreign key (association_id, apartment_id) references apartments (association_id, id),
  foreign key (association_id, household_id) references households (association_id, id),
  foreign key (association_id, uploader_membership_id) references memberships (association_id, id),
  -- Deferred, so that attaching an unknown file fails with NOT_FOUND before this check.
  foreign key (association_id, file_id) references files (association_id, id)
    deferrable initially deferred
);
create index on documents (association_id, apartment_id, folder, title, id);
create index on documents (uploader_membership_id);
