import { sql } from 'kysely';
import {
  DELETED_USER_NAME,
  matchMember,
  matchParent,
  matchUser,
  type TableRule,
} from './table-rule.ts';

const ownRows = matchUser('userId');
const ownHouseholds = matchParent('id', 'memberships', ownRows, 'householdId');

export const accountTableRules: TableRule[] = [
  {
    table: 'users',
    rows: matchUser('id'),
    // The new value of `email` is not an address, so nobody can sign in to the row.
    onDeletion: {
      set: sql`email = 'deleted-' || id, name = ${DELETED_USER_NAME}, suggested_name = '', phone = '', language = default, has_chosen_language = false`,
    },
  },
  {
    table: 'memberships',
    rows: ownRows,
    onDeletion: { set: sql`is_listed = false, shows_email = false, shows_phone = false` },
  },
  {
    table: 'associations',
    rows: matchParent('id', 'memberships', ownRows, 'associationId'),
    onDeletion: 'keep',
  },
  { table: 'households', rows: ownHouseholds, onDeletion: 'keep' },
  {
    table: 'apartments',
    rows: matchParent('id', 'households', ownHouseholds, 'apartmentId'),
    onDeletion: 'keep',
  },
  { table: 'sessions', rows: ownRows, omittedColumns: ['token_hash'], onDeletion: 'delete' },
  {
    table: 'pushTokens',
    rows: matchParent('sessionId', 'sessions', ownRows),
    omittedColumns: ['push_token'],
    onDeletion: 'delete',
  },
  {
    table: 'signInCodes',
    rows: matchParent('email', 'users', matchUser('id'), 'email'),
    omittedColumns: ['code_hash'],
    onDeletion: 'delete',
  },
  {
    table: 'invites',
    rows: matchMember('creatorMembershipId'),
    omittedColumns: ['code_hash'],
    onDeletion: 'keep',
  },
  {
    table: 'notifications',
    rows: matchMember(),
    omittedColumns: ['subject_membership_id'],
    onDeletion: 'delete',
  },
  {
    table: 'notifications',
    rows: matchMember('subjectMembershipId'),
    isExported: false,
    onDeletion: 'delete',
  },
  { table: 'notificationPreferences', rows: matchMember(), onDeletion: 'delete' },
  {
    table: 'auditEvents',
    rows: matchMember('actorMembershipId'),
    omittedColumns: ['subject', 'subject_membership_id'],
    onDeletion: 'keep',
  },
  {
    table: 'auditEvents',
    rows: matchMember('subjectMembershipId'),
    isExported: false,
    onDeletion: { set: sql`subject = ${DELETED_USER_NAME}` },
  },
  { table: 'userBlocks', rows: matchUser('blockerUserId'), onDeletion: 'delete' },
  {
    table: 'userBlocks',
    rows: matchUser('blockedUserId'),
    isExported: false,
    onDeletion: 'delete',
  },
  {
    table: 'contentReports',
    rows: matchMember('reporterMembershipId'),
    omittedColumns: ['content_text'],
    onDeletion: { set: sql`note = ''` },
  },
  {
    table: 'contentReports',
    rows: matchMember('authorMembershipId'),
    isExported: false,
    onDeletion: 'delete',
  },
];
