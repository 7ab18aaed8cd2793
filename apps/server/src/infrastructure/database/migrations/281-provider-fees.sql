alter type ledger_account add value 'payment_costs';
alter type journal_entry_type add value 'provider_fee';

-- Null until the provider has reported it.
alter table payments add column fee_ore integer;
create index on payments (created_at) where status = 'succeeded' and provider_reference is not null and fee_ore is null;

-- What the provider has sent from an association's account to its bank.
create table bank_payouts (
  provider_reference text primary key,
  association_id uuid not null references associations,
  -- Negative if the provider has debited the bank account.
  amount_ore bigint not null,
  arrived_on date not null,
  -- The text that the bank shows.
  descriptor text not null,
  bank_transaction_id uuid unique,
  returned_at timestamptz,
  foreign key (association_id, bank_transaction_id) references bank_transactions (association_id, id)
);
create index on bank_payouts (association_id) where bank_transaction_id is null;
