import { sql } from 'kysely';
import { matchMember, matchParent, restrictRows, type TableRule } from './table-rule.ts';

const authoredRows = matchMember('authorMembershipId');
const ownedRows = matchMember('ownerMembershipId');
const ownPosts = restrictRows(authoredRows, sql`category <> 'news'`);
// News belongs to the board, so it outlives its author's account.
const ownNews = restrictRows(authoredRows, sql`category = 'news'`);

/** The forum and the marketplace, except sales. */
export const contentTableRules: TableRule[] = [
  {
    table: 'posts',
    rows: ownPosts,
    onDeletion: { set: sql`status = 'erased', body = '', edited_at = null` },
  },
  {
    table: 'postFiles',
    rows: matchParent('postId', 'posts', ownPosts),
    onDeletion: 'deleteWithFile',
  },
  { table: 'posts', rows: ownNews, onDeletion: 'keep' },
  { table: 'postFiles', rows: matchParent('postId', 'posts', ownNews), onDeletion: 'keep' },
  {
    table: 'comments',
    rows: authoredRows,
    onDeletion: { set: sql`status = 'erased', body = '', edited_at = null` },
  },
  { table: 'hearts', rows: matchMember(), onDeletion: 'delete' },
  { table: 'bookmarks', rows: matchMember(), onDeletion: 'delete' },
  {
    table: 'listings',
    rows: ownedRows,
    onDeletion: { set: sql`status = 'closed', title = '–', description = ''` },
  },
  {
    table: 'listingPhotos',
    rows: matchParent('listingId', 'listings', ownedRows),
    onDeletion: 'deleteWithFile',
  },
  { table: 'listingRequests', rows: ownedRows, onDeletion: 'keep' },
  { table: 'listingRequests', rows: matchMember('requesterMembershipId'), onDeletion: 'keep' },
  { table: 'listingThreads', rows: ownedRows, onDeletion: 'keep' },
  { table: 'listingThreads', rows: matchMember('neighbourMembershipId'), onDeletion: 'keep' },
  { table: 'listingMessages', rows: authoredRows, onDeletion: 'delete' },
];
