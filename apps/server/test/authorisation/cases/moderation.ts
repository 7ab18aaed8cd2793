import { listAuditEventsEndpoint } from '@brf/contract/audit-log';
import * as userBlocks from '@brf/contract/core/user-blocks';
import * as moderation from '@brf/contract/workflows/moderation';
import { createTestPost } from '../../factories/forum.ts';
import { blockTestUser, listTestReports, reportTestContent } from '../../factories/moderation.ts';
import { defineCase } from '../authorisation-case.ts';

export const cases = [
  defineCase(moderation.reportContentEndpoint, {
    access: 'resident',
    async createInput({ association }) {
      const post = await createTestPost(association.admin);
      return { contentType: 'post', contentId: post.id, reason: 'spam', note: '' } as const;
    },
  }),
  defineCase(moderation.listContentReportsEndpoint, { access: 'moderate_content' }),
  defineCase(moderation.resolveContentReportEndpoint, {
    access: 'moderate_content',
    async createInput(owner) {
      const post = await createTestPost(owner.association.admin);
      await reportTestContent(owner, 'post', post.id);
      const [report] = await listTestReports(owner);
      return { reportId: String(report?.id), decision: 'remove' } as const;
    },
  }),
  defineCase(moderation.listPostingStatusesEndpoint, { access: 'moderate_content' }),
  defineCase(moderation.setPostingSuspendedEndpoint, {
    access: 'moderate_content',
    createInput: async ({ association }) => ({
      membershipId: association.admin.membershipId,
      isSuspended: true,
    }),
  }),
  defineCase(listAuditEventsEndpoint, { access: 'read_audit_log' }),
  defineCase(userBlocks.listUserBlocksEndpoint, { access: 'resident' }),
  defineCase(userBlocks.blockUserEndpoint, {
    access: 'resident',
    createInput: async ({ association }) => ({ membershipId: association.admin.membershipId }),
  }),
  defineCase(userBlocks.unblockUserEndpoint, {
    access: 'resident',
    isPrivate: true,
    async createInput(owner) {
      const block = await blockTestUser(owner, owner.association.admin);
      return { blockId: block.id };
    },
  }),
];
