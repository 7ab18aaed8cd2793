import { randomInt } from 'node:crypto';
import { linkBankIdEndpoint, startBankIdEndpoint } from '@brf/contract/core/bank-id';
import { hasValidLuhnDigit } from '@brf/contract/values/luhn';
import type { TestUser } from './members.ts';

export interface TestIdentity {
  personalIdNumber: string;
  outcome?: 'bankId' | 'otherMethod' | 'cancel';
}

let identityCount = 0;

export function createTestIdentity(): TestIdentity {
  identityCount += 1;
  const prefix = `198001${String(1 + (identityCount % 28)).padStart(2, '0')}${String(randomInt(1000)).padStart(3, '0')}`;
  const numbers = Array.from({ length: 10 }, (_value, digit) => `${prefix}${digit}`);
  return { personalIdNumber: numbers.filter((number) => hasValidLuhnDigit(number.slice(2)))[0] };
}

/** Acts as the browser on the fake's page, and returns the app link that the callback opens. */
export async function submitTestIdentity(
  url: string,
  { personalIdNumber, outcome = 'bankId' }: TestIdentity,
) {
  const redirect = await fetch(`${url}&personalIdNumber=${personalIdNumber}&outcome=${outcome}`, {
    redirect: 'manual',
  });
  const page = await (await fetch(String(redirect.headers.get('location')))).text();
  return String(/minbrf:[^"]+/.exec(page));
}

export async function identifyWithTestBankId(
  { apiClient }: Pick<TestUser, 'apiClient'>,
  identity: TestIdentity,
) {
  const { attemptToken, url } = await apiClient.callEndpoint(startBankIdEndpoint, {
    platform: 'ios',
  });
  return {
    attemptToken,
    resultCode: (await submitTestIdentity(url, identity)).split('resultCode=')[1],
  };
}

export async function linkTestBankId(
  user: Pick<TestUser, 'apiClient'>,
  identity = createTestIdentity(),
) {
  await user.apiClient.callEndpoint(
    linkBankIdEndpoint,
    await identifyWithTestBankId(user, identity),
  );
  return identity;
}
