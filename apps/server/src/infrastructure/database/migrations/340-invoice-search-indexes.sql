-- With these, every alternative of the invoice search has an index.
create index invoices_search_index on invoices using gin
  (payee_id, description collate swedish gin_trgm_ops);
create index on invoices (payee_id, amount_ore);
