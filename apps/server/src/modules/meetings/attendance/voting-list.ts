import { ApiError } from '@brf/contract/errors';
import type { Vote, VotingList } from '@brf/contract/modules/meetings/attendance';
import { idSchema } from '@brf/contract/values/fields';
import { sql, type Selectable } from 'kysely';
import { selectLegalMembers } from '../../../core/registers/read-entries.ts';
import type { Database } from '../../../infrastructure/database/database.ts';
import type { DB } from '../../../infrastructure/database/schema.generated.ts';
import type { MeetingRow } from '../read-meetings.ts';
import { countVotes, listVotingRights, type Voter, type VotingRight } from '../rules/votes.ts';

interface AttendanceRecords {
  attendancesByEntryId: Map<string, Selectable<DB['meetingAttendances']>[]>;
  proxies: Selectable<DB['meetingProxies']>[];
  rulings: Selectable<DB['meetingRulings']>[];
}

export async function loadVotingRights(
  database: Database,
  { associationId, date }: MeetingRow,
): Promise<VotingRight[]> {
  return listVotingRights(await selectLegalMembers(database, associationId, date).execute());
}

export async function loadAttendanceRecords(
  database: Database,
  meetingId: string,
): Promise<AttendanceRecords> {
  const attendances = await database
    .selectFrom('meetingAttendances')
    .selectAll()
    .where('meetingId', '=', meetingId)
    .execute();
  return {
    attendancesByEntryId: Map.groupBy(attendances, ({ entryId }) => entryId),
    proxies: await database
      .selectFrom('meetingProxies')
      .selectAll()
      .where('meetingId', '=', meetingId)
      .execute(),
    rulings: await database
      .selectFrom('meetingRulings')
      .selectAll()
      .where('meetingId', '=', meetingId)
      .execute(),
  };
}

/** Returns the vote that the register entry has a part in, and the entry's person. */
export function getVoter(
  rights: VotingRight[],
  entryId: string,
): { right: VotingRight; voter: Voter } {
  const right = rights.find(({ entryIds }) => entryIds.includes(entryId));
  const voter = right?.owners.find(({ entryIds }) => entryIds.includes(entryId));
  if (right === undefined || voter === undefined) {
    throw new ApiError('NOT_FOUND', { entryId });
  }
  return { right, voter };
}

export function createVote(right: VotingRight, records: AttendanceRecords): Vote {
  const belongsToVote = ({ entryId }: { entryId: string }): boolean =>
    right.entryIds.includes(entryId);
  const attendances = right.entryIds
    .flatMap((entryId) => records.attendancesByEntryId.get(entryId) ?? [])
    .toSorted((first, second) => first.arrivedAt.getTime() - second.arrivedAt.getTime());
  const openAttendances = attendances.filter(({ leftAt }) => leftAt === null);
  const proxy = records.proxies.find(belongsToVote);
  return {
    id: idSchema.parse(right.entryIds[0]),
    apartmentNumbers: right.apartmentNumbers,
    owners: right.owners.map(({ entryId, entryIds, name }) => ({
      entryId,
      name,
      isPresent: openAttendances.some(
        (row) => row.proxyName === null && entryIds.includes(row.entryId),
      ),
    })),
    proxy: proxy
      ? {
          name: proxy.holderName,
          signedOn: proxy.signedOn,
          isPresent: openAttendances.some(({ proxyName }) => proxyName !== null),
        }
      : null,
    attendances: attendances.map(({ entryId, proxyName, arrivedAt, leftAt }) => ({
      name: proxyName ?? getVoter([right], entryId).voter.name,
      isProxy: proxyName !== null,
      arrivedAt: arrivedAt.toISOString(),
      leftAt: leftAt?.toISOString() ?? null,
    })),
    isFlagged: right.isFlagged,
    isEntitled: right.isFlagged ? (records.rulings.find(belongsToVote)?.isEntitled ?? null) : true,
  };
}

/** Follows the register until the meeting is finished, and is the stored copy afterwards. */
export async function getVotingList(database: Database, meeting: MeetingRow): Promise<VotingList> {
  if (meeting.status === 'finished') {
    const { votingList } = await database
      .selectFrom('meetings')
      .select(sql<VotingList>`final_voting_list`.as('votingList'))
      .where('id', '=', meeting.id)
      .executeTakeFirstOrThrow();
    return votingList;
  }
  const rights = await loadVotingRights(database, meeting);
  const records = await loadAttendanceRecords(database, meeting.id);
  const votes = rights.map((right) => createVote(right, records));
  return { votes, ...countVotes(votes) };
}
