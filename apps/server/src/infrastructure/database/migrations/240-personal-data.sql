-- For the job that deletes expired rows.
create index on sessions (expires_at);
create index on invites (expires_at);
create index on attempts (expires_at);
create index on waitlist_entries (ends_at);
create index on content_reports (created_at);

-- For exporting and deleting an account, where no other index leads to the user's rows.
create index on fault_events (author_membership_id);
create index on fault_followers (membership_id);
create index on bookings (creator_membership_id);
create index on lock_events (membership_id);
