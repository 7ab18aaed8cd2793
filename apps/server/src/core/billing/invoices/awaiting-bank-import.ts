import { sql, type RawBuilder } from 'kysely';

/** True if a payment of the enclosing query's invoice can be in a bank file that is not imported yet. */
export function isAwaitingBankImport(): RawBuilder<boolean> {
  return sql`(
    ocr is not null and (select bankgiro from payees where id = payee_id) <> ''
    and coalesce((select max(booked_on) from bank_transactions where association_id = payee_id) <= due_date, true)
  )`;
}
