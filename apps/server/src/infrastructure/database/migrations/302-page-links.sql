alter type supplier_link_kind rename to page_link_kind;
alter type page_link_kind add value 'fault';
alter type page_link_kind add value 'inspection';

alter table supplier_links rename to page_links;
alter table page_links drop constraint supplier_links_supplier_id_fkey;
alter table page_links rename column supplier_id to owner_id;
create index on page_links (owner_id);
