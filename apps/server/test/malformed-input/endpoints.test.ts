import { randomUUID } from 'node:crypto';
import { errorResponseSchema } from '@brf/contract/errors';
import {
  encodeRequest,
  hasJsonBody,
  isPathParameter,
  type Endpoint,
} from '@brf/contract/protocol/endpoint';
import { UPLOAD_CONTENT_TYPE } from '@brf/contract/uploads';
import * as fc from 'fast-check';
import { beforeAll, describe, expect, test } from 'vitest';
import { authorisationCases } from '../authorisation/all-cases.ts';
import type { AuthorisationCase } from '../authorisation/authorisation-case.ts';
import { createCaller, createCompleteInput } from '../authorisation/case-fixture.ts';
import { TEST_PDF } from '../factories/files.ts';
import { setUpTestServer } from '../server/set-up-test-server.ts';
import {
  MALFORMED_BODIES,
  UNSTORABLE_JSON_TEXTS,
  UNSTORABLE_URL_TEXTS,
  UNUSUAL_JSON_TEXTS,
} from './malformed-values.ts';
import { listFieldPaths, replaceField } from './sample-input.ts';

const SEED = Number(process.env.MALFORMED_INPUT_SEED ?? 1);
const RUNS_PER_FIELD = Number(process.env.MALFORMED_INPUT_RUNS_PER_FIELD ?? 8);
const PLACEHOLDER = 'MALFORMED_VALUE';
const DATE_PATTERN = /^\d{4}-\d\d(-\d\d)?/;
const REFUSAL_PATTERN = /^4\d\d [A-Z_]+$/;
const SUCCESS_OR_REFUSAL_PATTERN = /^(2\d\d|4\d\d [A-Z_]+)$/;

const server = await setUpTestServer();

interface RawRequest {
  path: string;
  token?: string;
  contentType: string;
  body?: BodyInit;
}

/** Returns the status, followed by the error code if the response has one. */
async function sendRawRequest(
  { method }: Endpoint,
  { path, token, contentType, body }: RawRequest,
) {
  const response = await fetch(server.urls.serverUrl + path, {
    method,
    headers: { authorization: `Bearer ${token}`, ...(body && { 'content-type': contentType }) },
    body,
  });
  const text = await response.text();
  return response.ok
    ? String(response.status)
    : `${response.status} ${errorResponseSchema.parse(JSON.parse(text)).code}`;
}

async function createFixture(testCase: AuthorisationCase) {
  const { endpoint } = testCase;
  const caller = await createCaller(testCase);
  const input = await createCompleteInput(testCase, caller);
  const fieldPaths = listFieldPaths(input).filter(([name]) => name in endpoint.input.shape);
  return { endpoint, token: caller.token, input, fieldPaths };
}

type Fixture = Awaited<ReturnType<typeof createFixture>>;

function isBodyField(endpoint: Endpoint, [name]: string[]) {
  return hasJsonBody(endpoint) && !isPathParameter(endpoint, name);
}

/** `encodedValue` is inserted as text, because no encoder produces the most malformed values. */
function sendFieldValue(
  { endpoint, token, input }: Fixture,
  fieldPath: string[],
  encodedValue: string,
) {
  // A repeated id would return the first record without using the other fields.
  const newInput = 'id' in input ? { ...input, id: randomUUID() } : input;
  const { path, json } = encodeRequest(endpoint, replaceField(newInput, fieldPath, PLACEHOLDER));
  const content =
    'maxUploadBytes' in endpoint
      ? { contentType: UPLOAD_CONTENT_TYPE, body: TEST_PDF }
      : {
          contentType: 'application/json',
          body: json && JSON.stringify(json).replace(`"${PLACEHOLDER}"`, encodedValue),
        };
  return sendRawRequest(endpoint, {
    path: path.replace(PLACEHOLDER, encodedValue),
    token,
    ...content,
  });
}

/** Returns 30 February for each field that holds a date, a month or a timestamp. */
function listImpossibleDates({ endpoint, input, fieldPaths }: Fixture) {
  return fieldPaths.flatMap((fieldPath) => {
    const value = fieldPath.reduce<unknown>(
      (parent, key) => Reflect.get(Object(parent), key),
      input,
    );
    if (typeof value !== 'string' || !DATE_PATTERN.test(value)) {
      return [];
    }
    const date = value.replace(DATE_PATTERN, '2027-02-30');
    return { fieldPath, text: isBodyField(endpoint, fieldPath) ? JSON.stringify(date) : date };
  });
}

async function checkFieldValues(
  fixture: Fixture,
  texts: { json: string[]; url: string[] },
  expectedResult: RegExp,
) {
  const changes = fixture.fieldPaths.flatMap((fieldPath) =>
    texts[isBodyField(fixture.endpoint, fieldPath) ? 'json' : 'url'].map((text) => ({
      fieldPath,
      text,
    })),
  );
  await fc.assert(
    fc.asyncProperty(
      fc.noBias(fc.noShrink(fc.constantFrom(...changes, ...listImpossibleDates(fixture)))),
      async ({ fieldPath, text }) => {
        expect(await sendFieldValue(fixture, fieldPath, text)).toMatch(expectedResult);
      },
    ),
    { seed: SEED, numRuns: RUNS_PER_FIELD * fixture.fieldPaths.length },
  );
}

describe.each(
  authorisationCases.filter(({ endpoint }) => Object.keys(endpoint.input.shape).length > 0),
)('$title', (testCase) => {
  let fixture: Fixture;
  beforeAll(async () => {
    fixture = await createFixture(testCase);
  });

  test('the unchanged input is valid', () => {
    expect(fixture.endpoint.input.safeParse(fixture.input).error?.issues).toBeUndefined();
  });

  test('refuses NUL, lone surrogates, huge values, impossible dates and deep nesting', async () => {
    await checkFieldValues(
      fixture,
      { json: UNSTORABLE_JSON_TEXTS, url: UNSTORABLE_URL_TEXTS },
      REFUSAL_PATTERN,
    );
  });

  test('never fails on wrong types and boundary values', async () => {
    const urlTexts = UNUSUAL_JSON_TEXTS.map((text) => encodeURIComponent(JSON.parse(text)));

    await checkFieldValues(
      fixture,
      { json: UNUSUAL_JSON_TEXTS, url: urlTexts },
      SUCCESS_OR_REFUSAL_PATTERN,
    );
  });
});

test.each(authorisationCases.filter(({ endpoint }) => hasJsonBody(endpoint)))(
  '$title refuses truncated, oversized and non-JSON bodies',
  async ({ endpoint }) => {
    const results = await Promise.all(
      MALFORMED_BODIES.map((content) =>
        sendRawRequest(endpoint, { path: endpoint.path, ...content }),
      ),
    );

    expect(new Set(results)).toEqual(new Set(['400 INVALID_INPUT', '413 REQUEST_TOO_LARGE']));
  },
);
