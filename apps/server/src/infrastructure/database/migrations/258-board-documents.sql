alter type file_kind add value 'board_document';

alter table documents
  add column is_board_only boolean not null default false,
  add check (not is_board_only or apartment_id is null);
