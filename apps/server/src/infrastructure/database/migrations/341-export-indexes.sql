-- The association export reads these tables by association_id.
create index on bank_payouts (association_id);
create index on bookings (association_id);
create index on duty_completions (association_id);
create index on event_sign_ups (association_id);
create index on fault_contractors (association_id);
create index on fault_photos (association_id);
create index on fee_rates (association_id);
create index on household_collections (association_id);
create index on journal_lines (association_id);
create index on meeting_attendances (association_id);
create index on meeting_documents (association_id);
create index on meeting_notice_recipients (association_id);
create index on meeting_proxies (association_id);
create index on meeting_rulings (association_id);
create index on resource_blocks (association_id);
create index on space_offers (association_id);
create index on sublets (association_id);
