-- The time of the automatic refund. It applies only while the status is 'disputed'.
alter table sales add column refund_due_at timestamptz;
update sales set refund_due_at = now() + interval '30 days' where status = 'disputed';

alter type listing_request_status add value 'cancelled';
alter type listing_request_status add value 'expired';
alter type listing_request_status add value 'unreturned';
