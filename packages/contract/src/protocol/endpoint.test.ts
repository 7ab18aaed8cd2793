import { expect, test } from 'vitest';
import { getPostEndpoint, listPostsEndpoint, setHeartEndpoint } from '../modules/forum.ts';
import { decodeResponse } from '../response.ts';
import { encodeRequest } from './endpoint.ts';

test('a GET request escapes its input in the query string', () => {
  expect(encodeRequest(listPostsEndpoint, { search: 'a&b=ö', cursor: undefined })).toEqual({
    path: '/v1/posts?search=a%26b%3D%C3%B6',
  });
});

test('a PUT request splits its input into path and body', () => {
  expect(encodeRequest(setHeartEndpoint, { postId: 'a/b', isHearted: true })).toEqual({
    path: '/v1/posts/a%2Fb/heart',
    json: { isHearted: true },
  });
});

test.each([
  { status: 200, body: '{"id":1}' },
  { status: 502, body: '<html>Bad gateway</html>' },
])('status $status with the body $body is an invalid response', (response) => {
  expect(() => decodeResponse(getPostEndpoint, response)).toThrow(
    expect.objectContaining({ code: 'INVALID_RESPONSE' }),
  );
});
