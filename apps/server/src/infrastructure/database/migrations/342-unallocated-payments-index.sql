-- Without it, a fee run reads every payment of each household to find its credit.
create index on payments (household_id) where unallocated_ore <> 0;
