/** JSON texts that are malformed in every field. */
export const UNSTORABLE_JSON_TEXTS = [
  String.raw`"a\u0000b"`,
  String.raw`"a\ud800b"`,
  String.raw`"\udfff"`,
  `"${'x'.repeat(100_000)}"`,
  '1e308',
  '-1e308',
  '1e999',
  `${'['.repeat(20_000)}${']'.repeat(20_000)}`,
];

/** Values that are malformed in most fields, and boundary cases in the others. */
export const UNUSUAL_JSON_TEXTS = [
  [null, true, '', ' ', 'text', '%', '\\', "'", '__proto__', '😀'.repeat(50), [], [null], {}],
  [0, -1, 0.5, 2 ** 31, -(2 ** 31) - 1, Number.MAX_SAFE_INTEGER],
  ['2027-02-30', '0000-01-01', '1900-01-01', '2199-12-31', '9999-12-31'],
  ['2027-13', '1900-01', '2199-12', '24:60'],
  ['2027-02-30T10:00:00Z', '1900-01-01T00:00:00Z', '2199-12-31T23:59:59Z'],
  ['[1e99]', '["x","y"]', String.raw`["\u0000",true,1]`].map((cursor) =>
    Buffer.from(cursor).toString('base64url'),
  ),
]
  .flat()
  .map((value) => JSON.stringify(value));

/** Percent-encoded texts that are malformed in every path and query parameter. */
export const UNSTORABLE_URL_TEXTS = ['a%00b', 'x'.repeat(8000)];

export const MALFORMED_BODIES = [
  { contentType: 'application/json', body: '{"id":' },
  { contentType: 'application/json', body: '{"__proto__":{"role":"admin"}}' },
  { contentType: 'application/json', body: '{"a":'.repeat(20_000) },
  { contentType: 'application/json', body: JSON.stringify({ text: 'x'.repeat(270_000) }) },
  { contentType: 'application/xml', body: '<input/>' },
];
