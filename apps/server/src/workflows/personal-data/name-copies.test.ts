import { randomUUID } from 'node:crypto';
import { updateNameEndpoint } from '@brf/contract/core/accounts';
import { changeRoleEndpoint } from '@brf/contract/core/associations';
import { removeCaretakerEndpoint } from '@brf/contract/modules/faults/caretakers';
import { leaveHouseholdEndpoint, removeMemberEndpoint } from '@brf/contract/workflows/move-out';
import { expect, test } from 'vitest';
import { listMatchingTables } from '../../../test/databases/list-matching-tables.ts';
import { createTestCaretaker } from '../../../test/factories/faults.ts';
import { createTestComment, createTestPost } from '../../../test/factories/forum.ts';
import { addTestDoor } from '../../../test/factories/locks.ts';
import {
  createTestAssociation,
  createTestEmail,
  createTestHouseholdMember,
  createTestResident,
  createTestUser,
  type TestResident,
  type TestUser,
} from '../../../test/factories/members.ts';
import {
  createAuthorAndReader,
  listTestAuditEvents,
  reportTestContent,
  resolveOldestTestReport,
  setTestSuspended,
} from '../../../test/factories/moderation.ts';
import { setTestPreference } from '../../../test/factories/notifications.ts';
import { deleteTestAccount } from '../../../test/factories/personal-data.ts';
import { setUpTestServer } from '../../../test/server/set-up-test-server.ts';
import { grantAdminRole } from '../../core/associations/grant-admin-role.ts';

const { dependencies } = await setUpTestServer();
const { database } = dependencies;

type CopyName = (users: {
  member: TestResident;
  partner: TestResident;
  admin: TestUser;
}) => Promise<unknown>;

/** Each event writes the name of `member` to the audit log or to the inbox of `partner`. */
const events: Record<string, CopyName> = {
  'a post': async ({ member, partner }) => {
    await setTestPreference(partner, 'posts', true);
    await createTestPost(member);
  },
  'a reply': async ({ member, partner }) =>
    createTestComment(member, await createTestPost(partner)),
  'a device approval': ({ member }) => addTestDoor(member),
  'a departure': ({ member }) => member.apiClient.callEndpoint(leaveHouseholdEndpoint, {}),
  'a removal': ({ member: { membershipId }, admin }) =>
    admin.apiClient.callEndpoint(removeMemberEndpoint, { membershipId }),
  'a role change': ({ member: { membershipId }, admin }) =>
    admin.apiClient.callEndpoint(changeRoleEndpoint, { membershipId, role: 'admin' }),
  'a suspension': ({ member }) => setTestSuspended(member),
  'a resolved report': async ({ member, partner, admin }) => {
    const post = await createTestPost(member);
    await reportTestContent(partner, 'post', post.id);
    await resolveOldestTestReport(admin, 'dismiss');
  },
};

test.each(Object.entries(events))(
  'erases the earlier name that %s recorded',
  async (_event, copyName) => {
    const association = await createTestAssociation({ modules: ['locks'] });
    const partner = await createTestResident(association);
    const earlierName = randomUUID();
    const member = await createTestHouseholdMember(partner, earlierName);
    await copyName({ member, partner, admin: association.admin });
    await member.apiClient.callEndpoint(updateNameEndpoint, { name: 'Erik Ny' });

    await deleteTestAccount(member);

    expect(await listMatchingTables(database, earlierName)).toEqual([]);
  },
);

test("erases a removed caretaker's name and address", async () => {
  const association = await createTestAssociation();
  const caretaker = await createTestCaretaker(association);
  await association.admin.apiClient.callEndpoint(removeCaretakerEndpoint, {
    membershipId: caretaker.membershipId,
  });

  await deleteTestAccount(caretaker);

  expect(await listMatchingTables(database, `${caretaker.name}|${caretaker.email}`)).toEqual([]);
});

test('erases the address of an admin whom the operator added before their first sign-in', async () => {
  const association = await createTestAssociation();
  const email = createTestEmail();
  await grantAdminRole(dependencies, association.id, email);

  await deleteTestAccount(await createTestUser({ email }));

  expect(await listMatchingTables(database, email)).toEqual([]);
});

test('keeps an audit subject that is the name of another member', async () => {
  const { author, admin } = await createAuthorAndReader();
  const namesake = await createTestResident(author.association, { name: author.name });
  await setTestSuspended(author);

  await deleteTestAccount(namesake);

  const [latestEvent] = await listTestAuditEvents(admin);
  expect(latestEvent).toMatchObject({ action: 'posting_suspended', subject: 'Nils Berg' });
});
