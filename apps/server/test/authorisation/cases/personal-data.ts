import * as personalData from '@brf/contract/workflows/personal-data';
import { defineCase } from '../authorisation-case.ts';

export const cases = [
  defineCase(personalData.exportPersonalDataEndpoint, { access: 'user' }),
  defineCase(personalData.listDeletionBlockersEndpoint, { access: 'user' }),
  defineCase(personalData.deleteAccountEndpoint, { access: 'user' }),
  defineCase(personalData.requestEmailChangeEndpoint, { access: 'user' }),
  defineCase(personalData.changeEmailEndpoint, { access: 'user' }),
];
