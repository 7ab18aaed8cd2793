import { listAuditEventsEndpoint } from '@brf/contract/audit-log';
import { blockUserEndpoint } from '@brf/contract/core/user-blocks';
import {
  listContentReportsEndpoint,
  reportContentEndpoint,
  resolveContentReportEndpoint,
  setPostingSuspendedEndpoint,
  type ContentReference,
} from '@brf/contract/workflows/moderation';
import { createTestPost } from './forum.ts';
import { createTestTraders } from './marketplace.ts';
import type { TestResident, TestUser } from './members.ts';

/** `author` has written a post that `reader` can see. The marketplace is enabled. */
export async function createAuthorAndReader() {
  const { owner: author, neighbour: reader } = await createTestTraders();
  const post = await createTestPost(author, { body: 'A rude post' });
  return { author, reader, admin: author.association.admin, post };
}

export function reportTestContent(
  reporter: TestUser,
  contentType: ContentReference['contentType'],
  contentId: string,
) {
  return reporter.apiClient.callEndpoint(reportContentEndpoint, {
    contentType,
    contentId,
    reason: 'offensive',
    note: 'Please look at this',
  });
}

export async function listTestReports(admin: TestUser) {
  const { items } = await admin.apiClient.callEndpoint(listContentReportsEndpoint, {});
  return items;
}

export async function resolveOldestTestReport(admin: TestUser, decision: 'remove' | 'dismiss') {
  const [report] = await listTestReports(admin);
  await admin.apiClient.callEndpoint(resolveContentReportEndpoint, {
    reportId: String(report?.id),
    decision,
  });
}

export function blockTestUser(blocker: TestUser, { membershipId }: { membershipId: string }) {
  return blocker.apiClient.callEndpoint(blockUserEndpoint, { membershipId });
}

export function setTestSuspended({ association, membershipId }: TestResident, isSuspended = true) {
  return association.admin.apiClient.callEndpoint(setPostingSuspendedEndpoint, {
    membershipId,
    isSuspended,
  });
}

export async function listTestAuditEvents(admin: TestUser) {
  const { items } = await admin.apiClient.callEndpoint(listAuditEventsEndpoint, {});
  return items;
}
