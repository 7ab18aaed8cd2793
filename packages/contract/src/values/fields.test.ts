import { expect, test } from 'vitest';
import { createTextSchema } from './fields.ts';

test.each([
  { text: 'Hej 👋', isValid: true },
  { text: 'a\0b', isValid: false },
  { text: 'a\uD83D', isValid: false },
  { text: ' ', isValid: false },
])('text must be storable and not blank: case %#', ({ text, isValid }) => {
  expect(createTextSchema(10).safeParse(text).success).toBe(isValid);
});
