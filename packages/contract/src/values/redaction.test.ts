import { expect, test } from 'vitest';
import { redactErrorReport, redactSecrets } from './redaction.ts';

test.each([
  ['an e-mail address', 'alva.sjöberg+brf@example.com'],
  ['a session token', 'hK3v_Zq9-TtY0cXb1LmNoPq2RsUv4WxYz5AbCdEfGhI'],
  ['a sign-in code', '012345'],
  ['an invite code', 'K7QM-2345-67XZ'],
  ['an invite code as typed', 'k7qm234567xz'],
  ['a lower-case code without digits', 'kqmx-abcd-efgh'],
  ['a short personal ID number', '850101-2382'],
  ['a long personal ID number', '198501012382'],
])('redacts %s', (_kind, secret) => {
  expect(redactSecrets(`Value (${secret}) is invalid`)).toBe('Value ([redacted]) is invalid');
});

test.each([
  'Payment 12345678-1234-4234-8234-123456789012 has no payout',
  'duplicate key value violates unique constraint "payments_one_pending"',
  'timeout exceeded when trying to connect',
  'that was the same text 5 times',
  'connect ECONNREFUSED 127.0.0.1:5432',
])('keeps "%s"', (message) => {
  expect(redactSecrets(message)).toBe(message);
});

test('a report keeps only its redacted exception', () => {
  const report = {
    exception: { values: [{ type: 'Error', value: 'No user alva@example.com' }] },
    request: { url: '/guest/token' },
    user: { ip_address: '192.0.2.1' },
    breadcrumbs: [{ message: 'Tapped Unlock' }],
  };

  expect(redactErrorReport(report)).toEqual({
    exception: { values: [{ type: 'Error', value: 'No user [redacted]' }] },
  });
});
