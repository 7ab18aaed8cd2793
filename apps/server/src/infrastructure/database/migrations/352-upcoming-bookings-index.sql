drop index bookings_association_id_idx;
create index on bookings (association_id, ends_at);
