-- Without these, a fee run and an import of opening balances read each household's whole history.
create index on payments (household_id) where unallocated_ore <> 0;
create index on payments (household_id) where method = 'opening';
create index on invoice_lines (invoice_id) where account = 'opening';
