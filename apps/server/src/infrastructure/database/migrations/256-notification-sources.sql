-- The record that the notification is about. Correcting or deleting it applies to the notification too.
alter table notifications add column source_id uuid;
update notifications set source_id = substr(path, 7)::uuid where path ~ '^posts/[0-9a-f-]{36}$';
create index on notifications (source_id) where source_id is not null;

delete from notifications
where source_id is not null
  and not exists (select from posts where posts.id = source_id and posts.status = 'published');

update notifications
set body = case when posts.is_important then posts.title || E'\n\n' || posts.body else posts.title end
from posts
where posts.id = source_id and posts.edited_at is not null and notifications.category = 'news';
