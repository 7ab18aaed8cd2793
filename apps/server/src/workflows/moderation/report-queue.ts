import { ApiError } from '@brf/contract/errors';
import { hasAccess } from '@brf/contract/protocol/access';
import type { ParsedInput } from '@brf/contract/protocol/endpoint';
import type { Page } from '@brf/contract/protocol/pagination';
import type { Known } from '@brf/contract/protocol/unknown-values';
import {
  contentReportsLink,
  type ContentReport,
  type resolveContentReportEndpoint,
} from '@brf/contract/workflows/moderation';
import type { SelectQueryBuilder } from 'kysely';
import { selectMemberName } from '../../core/accounts/member-name.ts';
import { closeContentReports } from '../../core/content-reports/content-reports.ts';
import {
  summariseWaitingRecords,
  type BoardTask,
  type BoardTaskContext,
} from '../../core/features/board-tasks.ts';
import type { Dependencies } from '../../dependencies.ts';
import type { Database } from '../../infrastructure/database/database.ts';
import { fetchPage } from '../../infrastructure/database/pagination.ts';
import type { DB } from '../../infrastructure/database/schema.generated.ts';
import type { MemberActor } from '../../infrastructure/http/actor.ts';
import { removeContent } from './reported-content.ts';
import { moderationTranslations } from './translations.ts';

type ReportRow = Omit<Known<ContentReport>, 'createdAt'> & { createdAt: Date };

/** Excludes reports about the actor, who must neither see the reporter nor resolve the report. */
function selectReports(
  database: Database,
  actor: Pick<MemberActor, 'associationId' | 'userId'>,
): SelectQueryBuilder<DB, 'contentReports' | 'memberships', ReportRow> {
  return database
    .selectFrom('contentReports')
    .innerJoin('memberships', 'memberships.id', 'contentReports.authorMembershipId')
    .selectAll('contentReports')
    .select((builder) => [
      builder
        .selectFrom('comments')
        .select('postId')
        .whereRef('comments.id', '=', 'contentReports.contentId')
        .where('contentType', '=', 'comment')
        .as('postId'),
      'memberships.isPostingSuspended as isAuthorSuspended',
      selectMemberName('contentReports.authorMembershipId').as('authorName'),
      selectMemberName('contentReports.reporterMembershipId').as('reporterName'),
    ])
    .where('contentReports.associationId', '=', actor.associationId)
    .where('memberships.userId', '<>', actor.userId);
}

export function listContentReports(
  { database }: Dependencies,
  actor: MemberActor,
  cursor: string | undefined,
): Promise<Page<ReportRow>> {
  return fetchPage(selectReports(database, actor), {
    orderBy: ['contentReports.createdAt', 'contentReports.id'],
    direction: 'asc',
    cursor,
  });
}

export async function listModerationBoardTasks(
  database: Database,
  context: BoardTaskContext,
): Promise<BoardTask[]> {
  if (!hasAccess('moderate_content', context)) {
    return [];
  }
  const reports = selectReports(database, context)
    .clearSelect()
    .select('contentReports.createdAt as waitingSince');
  return summariseWaitingRecords(database, reports, {
    kind: 'moderation',
    getTitle: (language) => moderationTranslations[language].reportsTask,
    path: contentReportsLink.buildPath({}),
  });
}

export async function resolveContentReport(
  dependencies: Dependencies,
  actor: MemberActor,
  { reportId, decision }: ParsedInput<typeof resolveContentReportEndpoint>,
): Promise<void> {
  const { database } = dependencies;
  const report = await selectReports(database, actor)
    .where('contentReports.id', '=', reportId)
    .executeTakeFirstOrThrow(() => new ApiError('NOT_FOUND', { reportId }));
  // A removal closes the reports itself, unless the author has already deleted the content.
  if (decision === 'remove') {
    await removeContent(dependencies, actor, report);
  }

  const action = decision === 'remove' ? 'report_upheld' : 'report_dismissed';
  await database
    .transaction()
    .execute((transaction) =>
      closeContentReports(transaction, dependencies, actor, report, action),
    );
}
