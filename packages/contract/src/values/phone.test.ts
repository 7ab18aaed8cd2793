import { expect, test } from 'vitest';
import { formatPhone, phoneSchema, servicePhoneSchema } from './phone.ts';

test.each([
  ['070-123 45 67', '+46701234567'],
  ['070–123 45 67', '+46701234567'],
  ['0046 70 123 45 67', '+46701234567'],
  ['+46 (0)70 123 45 67', '+46701234567'],
  ['\u202A070-123 45 67\u202C', '+46701234567'],
  ['+48 512 345 678', '+48512345678'],
  [' ', ''],
])('normalises %j to %j', (text, expected) => {
  expect(phoneSchema.parse(text)).toBe(expected);
});

test.each(['070-12', 'call 0701234567', '0701234567 ext. 2', '112'])('refuses %j', (text) => {
  expect(phoneSchema.safeParse(text).success).toBe(false);
});

test.each(['112', '114 14', '1177'])('accepts %s as a service number', (text) => {
  expect(servicePhoneSchema.parse(text)).toBe(text);
});

test.each([
  ['+46701234567', '070-123 45 67'],
  ['+48512345678', '+48 512 345 678'],
  ['112', '112'],
])('formats %s as %s', (storedPhone, expected) => {
  expect(formatPhone(storedPhone)).toBe(expected);
});
