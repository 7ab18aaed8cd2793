-- Without these, PostgreSQL expects a date to be in 0.5% of the periods, and joins them in quadratic time.
create statistics household_periods on (daterange(starts_on, ends_on)) from households;
create statistics household_person_periods on (daterange(starts_on, ends_on)) from household_persons;
