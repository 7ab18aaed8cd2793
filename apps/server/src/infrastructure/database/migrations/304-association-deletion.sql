create or replace function refuse_journal_change() returns trigger language plpgsql as $$
begin
  -- Only deleteAssociation sets this, for its own transaction.
  if tg_op = 'DELETE' and current_setting('brf.deletes_association', true) = 'on' then
    return null;
  end if;
  raise exception '% is append-only', tg_table_name;
end
$$;
