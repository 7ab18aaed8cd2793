-- Without these, one association's request reads the rows of all of them.
create index on post_files (association_id);
create index on service_series (association_id);
