import { expect, test } from 'vitest';
import { defineLink } from './links.ts';

test('buildPath fills the path parameters and the query string', () => {
  const link = defineLink('resources/:resourceId', ['date']);

  expect(link.buildPath({ resourceId: 'r1', date: '2027-02-01' })).toBe(
    'resources/r1?date=2027-02-01',
  );
});

test('a parameter value cannot add a path segment', () => {
  expect(defineLink('posts/:postId').buildPath({ postId: '1/edit' })).toBe('posts/1%2Fedit');
});
