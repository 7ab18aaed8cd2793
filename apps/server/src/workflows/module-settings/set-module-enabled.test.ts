import { expect, test } from 'vitest';
import { createTestAssociation, setTestModuleEnabled } from '../../../test/factories/members.ts';
import { setUpTestServer } from '../../../test/server/set-up-test-server.ts';

await setUpTestServer({ lockGateway: null, lockVendor: null });

test('the locks module cannot be enabled without a gateway', async () => {
  const { admin } = await createTestAssociation();

  await expect(setTestModuleEnabled(admin, 'locks', true)).rejects.toMatchObject({
    code: 'LOCK_GATEWAY_MISSING',
  });
});
