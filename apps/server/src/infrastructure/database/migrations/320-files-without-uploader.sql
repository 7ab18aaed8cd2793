-- Null for a file from a page behind an e-mailed link.
alter table files alter column uploader_membership_id drop not null;
create index on files (association_id) where uploader_membership_id is null;
