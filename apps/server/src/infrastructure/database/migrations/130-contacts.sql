-- In the order of the directory. Suppliers and neighbours come from their own tables.
create type contact_kind as enum ('emergency', 'board', 'caretaker', 'supplier', 'neighbour');

create table contacts (
  id uuid primary key,
  association_id uuid not null references associations,
  kind contact_kind not null check (kind in ('emergency', 'board', 'caretaker')),
  name text collate swedish not null,
  description text not null,
  phone text not null,
  email text not null
);
create index on contacts (association_id, kind, name, id);
