import type { HomeInvoices } from '@brf/contract/billing';
import type { ReactNode } from 'react';

export function InvoicesHomeRows(_props: { invoices: HomeInvoices }): ReactNode {
  return null;
}
