-- An account's total is read from the index alone.
drop index journal_lines_association_id_idx;
create index on journal_lines (association_id, account) include (amount_ore);

drop statistics household_periods;
