create type post_category as enum ('general', 'question', 'news', 'market');
create type content_status as enum ('published', 'removed', 'erased');

create table posts (
  id uuid primary key,
  association_id uuid not null,
  author_membership_id uuid not null,
  category post_category not null,
  status content_status not null default 'published',
  title text,
  body text not null,
  is_pinned boolean not null default false,
  is_important boolean not null default false,
  heart_count integer not null default 0,
  comment_count integer not null default 0,
  created_at timestamptz not null,
  edited_at timestamptz,
  unique (association_id, id),
  foreign key (association_id, author_membership_id) references memberships (association_id, id)
);
create index on posts (association_id, is_pinned, created_at, id);
create index on posts (association_id, category, is_pinned, created_at, id);
create index on posts (author_membership_id, is_pinned, created_at, id);

create table post_files (
  file_id uuid primary key,
  association_id uuid not null,
  post_id uuid not null,
  sort_index integer not null,
  foreign key (association_id, post_id) references posts (association_id, id),
  foreign key (association_id, file_id) references files (association_id, id)
);
create index on post_files (post_id);

create table hearts (
  association_id uuid not null,
  membership_id uuid not null,
  post_id uuid not null,
  created_at timestamptz not null,
  primary key (membership_id, post_id),
  foreign key (association_id, membership_id) references memberships (association_id, id),
  foreign key (association_id, post_id) references posts (association_id, id) on delete cascade
);
create index on hearts (post_id);

create table bookmarks (
  association_id uuid not null,
  membership_id uuid not null,
  post_id uuid not null,
  created_at timestamptz not null,
  primary key (membership_id, post_id),
  foreign key (association_id, membership_id) references memberships (association_id, id),
  foreign key (association_id, post_id) references posts (association_id, id) on delete cascade
);
create index on bookmarks (post_id);

create table comments (
  id uuid primary key,
  association_id uuid not null,
  post_id uuid not null,
  author_membership_id uuid not null,
  status content_status not null default 'published',
  body text not null,
  created_at timestamptz not null,
  edited_at timestamptz,
  foreign key (association_id, author_membership_id) references memberships (association_id, id),
  foreign key (association_id, post_id) references posts (association_id, id) on delete cascade
);
create index on comments (post_id, created_at, id);
create index on comments (author_membership_id);
