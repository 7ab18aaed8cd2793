import type { Dependencies } from '../../../dependencies.ts';
import type { Transaction } from '../../../infrastructure/database/database.ts';
import type { InvoiceRow } from './invoice-events.ts';

/** What the module that issues a kind of invoice does when its money moves. The caller has locked the invoice. */
export interface Fulfilment {
  /** Runs before the invoice is marked paid. If it returns false, the payment is refunded. */
  fulfilInvoice:
    | ((
        transaction: Transaction,
        dependencies: Dependencies,
        invoiceId: string,
      ) => Promise<boolean>)
    | null;
  /** Runs after an external refund or a chargeback has taken `deductedOre` from `invoice`. */
  revertFulfilment:
    | ((
        transaction: Transaction,
        dependencies: Dependencies,
        invoice: InvoiceRow,
        deductedOre: number,
      ) => Promise<void>)
    | null;
}
