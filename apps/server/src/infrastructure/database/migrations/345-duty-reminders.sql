-- The due date of the latest reminder. It is cleared when another member becomes responsible.
alter table duties add column reminded_due_on date;
