import { randomUUID } from 'node:crypto';
import { z } from 'zod';
import {
  ProviderRefusalError,
  type BankPayout,
} from '../../src/integrations/payment-provider/payment-provider.ts';

/** A change that the provider makes to a payee's account. */
export const accountEventSchema = z.object({
  accountId: z.string(),
  type: z.enum(['restricted', 'activated', 'bankPayoutPaid', 'bankPayoutFailed']),
  webhook: z.enum(['sent', 'lost']).default('sent'),
});
export type AccountEvent = z.infer<typeof accountEventSchema>;

interface FakeAccount {
  isActive: boolean;
  /** Of the latest onboarding. */
  returnUrl: string;
  /** After the provider's fees. */
  balanceOre: number;
  bankPayouts: BankPayout[];
}

/** The payees' accounts at the fake provider. */
export class FakeAccounts {
  readonly byId = new Map<string, FakeAccount>();

  /** An account from before a restart is active and empty. */
  getAccount(accountId: string): FakeAccount {
    const account = this.byId.get(accountId) ?? {
      isActive: true,
      returnUrl: '/',
      balanceOre: 0,
      bankPayouts: [],
    };
    this.byId.set(accountId, account);
    return account;
  }

  createAccount(accountId: string): void {
    if (!this.byId.has(accountId)) {
      this.getAccount(accountId).isActive = false;
    }
  }

  activateAccount(accountId: string): void {
    this.getAccount(accountId).isActive = true;
  }

  assertActive(accountId: string | null): void {
    if (accountId !== null && !this.getAccount(accountId).isActive) {
      throw new ProviderRefusalError(`Account ${accountId} is not active`);
    }
  }

  /** The platform's balance is not tracked. */
  addToBalance(accountId: string | null, amountOre: number): void {
    if (accountId !== null) {
      this.getAccount(accountId).balanceOre += amountOre;
    }
  }

  applyEvent({ accountId, type }: AccountEvent, today: string): void {
    const account = this.getAccount(accountId);
    switch (type) {
      case 'restricted':
      case 'activated':
        account.isActive = type === 'activated';
        break;
      case 'bankPayoutPaid':
        if (account.balanceOre <= 0) {
          throw new Error(`Account ${accountId} has the balance ${account.balanceOre} öre`);
        }
        account.bankPayouts.push({
          reference: `bank-payout-${randomUUID()}`,
          status: 'paid',
          amountOre: account.balanceOre,
          arrivedOn: today,
          descriptor: 'TEST PROVIDER',
        });
        account.balanceOre = 0;
        break;
      case 'bankPayoutFailed': {
        const payout = account.bankPayouts.findLast(({ status }) => status === 'paid');
        if (payout === undefined) {
          throw new Error(`Account ${accountId} has no paid bank payout`);
        }
        payout.status = 'failed';
        account.balanceOre += payout.amountOre;
      }
    }
  }
}
