import * as bankId from '@brf/contract/core/bank-id';
import { defineCase } from '../authorisation-case.ts';

export const cases = [
  defineCase(bankId.getBankIdAvailabilityEndpoint, { access: 'public' }),
  defineCase(bankId.startBankIdEndpoint, { access: 'public' }),
  defineCase(bankId.signInWithBankIdEndpoint, { access: 'public' }),
  defineCase(bankId.getBankIdLinkEndpoint, { access: 'user' }),
  defineCase(bankId.linkBankIdEndpoint, { access: 'user' }),
  defineCase(bankId.unlinkBankIdEndpoint, { access: 'user' }),
];
