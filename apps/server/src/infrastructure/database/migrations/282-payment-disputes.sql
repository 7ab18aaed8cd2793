-- In the order in which a dispute can have them.
create type dispute_status as enum ('open', 'lost', 'won');
alter type journal_entry_type add value 'returned_chargeback';
alter type transfer_kind add value 'payout_restoration';

create table payment_disputes (
  provider_reference text primary key,
  association_id uuid not null,
  payment_id uuid not null,
  status dispute_status not null,
  -- What the provider has withdrawn and not reinstated.
  withdrawn_ore integer not null,
  fee_ore integer not null,
  foreign key (association_id, payment_id) references payments (association_id, id)
);
create index on payment_disputes (payment_id);
create index on payment_disputes (association_id) where status = 'open';

-- The part of an external refund or chargeback that replaced refunds which the payer was owed.
alter table transfers add column replaced_ore integer not null default 0;

-- A negative note of the kind refund reverts the note of a chargeback that was returned.
alter table credit_notes
  drop constraint credit_notes_amount_ore_check,
  add check (amount_ore > 0 or (amount_ore < 0 and kind = 'refund'));
