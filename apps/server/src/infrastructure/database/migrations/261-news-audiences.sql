create type audience_type as enum ('all', 'entrances', 'apartments', 'owners');

alter table posts
  add column audience_type audience_type not null default 'all',
  -- The entrances or apartments that the author chose.
  add column audience_ids uuid[] not null default '{}',
  -- Their apartments at that time, so that correcting a street address does not change the audience.
  add column audience_apartment_ids uuid[] not null default '{}',
  add column starts_at timestamptz,
  add column ends_at timestamptz,
  -- The publication time that the author chose. Publishing sets created_at.
  add column publishes_at timestamptz,
  add column is_scheduled boolean not null default false,
  -- The version that was last sent as a correction.
  add column corrected_version integer,
  add check ((starts_at is null) = (ends_at is null) and ends_at >= starts_at);
create index on posts (association_id, ends_at) where ends_at is not null;
