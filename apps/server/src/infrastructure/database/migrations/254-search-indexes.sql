-- Both extensions are trusted, so the owner of the database can create them.
create extension if not exists pg_trgm;
create extension if not exists btree_gin;

-- The collation must be the one that matchSearch uses.
create index posts_search_index on posts using gin
  (association_id, title collate swedish gin_trgm_ops, body collate swedish gin_trgm_ops);
create index listings_search_index on listings using gin
  (association_id, title collate swedish gin_trgm_ops, description collate swedish gin_trgm_ops);
create index grocery_products_search_index on grocery_products using gin
  (supplier_id, name collate swedish gin_trgm_ops);
