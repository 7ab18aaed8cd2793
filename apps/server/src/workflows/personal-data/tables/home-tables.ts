import { sql } from 'kysely';
import {
  DELETED_USER_NAME,
  matchMember,
  matchParent,
  matchUser,
  restrictRows,
  type RowCondition,
  type TableRule,
} from './table-rule.ts';

const createdRows = matchMember('creatorMembershipId');
const authoredRows = matchMember('authorMembershipId');
const ownFaults = matchMember('reporterMembershipId');
const ownHouseholds = matchParent('id', 'memberships', matchUser('userId'), 'householdId');
const apartmentRows = matchParent('apartmentId', 'households', ownHouseholds, 'apartmentId');

/** The whole months in which the household lived in the apartment, until the membership ended. */
const ownMeterReadings: RowCondition = (userId) => sql`${apartmentRows(userId)} and exists (
  select from memberships join households on households.id = memberships.household_id
  where memberships.user_id = ${userId}
    and households.apartment_id = meter_readings.apartment_id
    and month >= to_char(starts_on - 1 + interval '1 month', 'YYYY-MM')
    and month < coalesce(to_char(least(ends_on, ended_at::date), 'YYYY-MM'), '9999-12')
)`;

/** Faults, bookings, locks and consumption. */
export const homeTableRules: TableRule[] = [
  {
    table: 'caretakers',
    rows: matchMember(),
    onDeletion: { set: sql`name = ${DELETED_USER_NAME}` },
  },
  { table: 'faults', rows: ownFaults, onDeletion: 'keep' },
  {
    table: 'faults',
    rows: matchMember('assigneeMembershipId'),
    isExported: false,
    onDeletion: { set: sql`assignee_membership_id = null` },
  },
  {
    table: 'faultPhotos',
    rows: matchParent('faultId', 'faults', ownFaults),
    onDeletion: 'deleteWithFile',
  },
  {
    table: 'faultEvents',
    rows: restrictRows(authoredRows, sql`status is null`),
    onDeletion: 'delete',
  },
  {
    table: 'faultEvents',
    rows: restrictRows(authoredRows, sql`status is not null`),
    onDeletion: 'keep',
  },
  { table: 'faultFollowers', rows: matchMember(), onDeletion: 'delete' },
  { table: 'bookings', rows: createdRows, onDeletion: 'keep' },
  { table: 'waitlistEntries', rows: matchMember(), onDeletion: 'delete' },
  { table: 'approvedDevices', rows: matchMember(), onDeletion: 'delete' },
  {
    table: 'guestAccesses',
    rows: createdRows,
    omittedColumns: ['code_hash', 'token_hash'],
    onDeletion: 'delete',
  },
  { table: 'lockEvents', rows: matchMember(), onDeletion: 'keep' },
  { table: 'meterReadings', rows: ownMeterReadings, onDeletion: 'keep' },
  { table: 'leaderboardNames', rows: matchMember(), onDeletion: 'delete' },
];
