import { expect, test } from 'vitest';
import { describeDemoAccess } from '../../dev/demo-data/seed-demo-data.ts';
import { setUpUpgradedServer } from './set-up-upgraded-server.ts';

const { server } = await setUpUpgradedServer('format-1');

test('the development summary lists only the demo accounts that the database has', async () => {
  const summary = await describeDemoAccess(server.dependencies);

  expect(summary).toHaveProperty('Demo caretaker', 'jonas@example.com');
  expect(summary).not.toHaveProperty('Demo auditor');
});
