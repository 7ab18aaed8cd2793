import { screen } from '@testing-library/react-native';
import { setFakeBehaviour } from '../../../server/test/clients/control-client.ts';
import {
  createTestDoor,
  listGatewayCommands,
  sendTestCommand,
} from '../../../server/test/factories/locks.ts';
import { renderApp } from '../test-phone.tsx';
import { pressButton } from '../user-actions.ts';

test('a gateway that takes 15 seconds gives "Door did not respond" after 10 and an unknown state', async () => {
  const door = await createTestDoor();
  await sendTestCommand(door, 'lock');
  await setFakeBehaviour('lockGateway', { delayMs: 15_000 });
  await renderApp(door.resident, 'door');
  await screen.findByText('Locked');
  const startMs = Date.now();

  await pressButton('Unlock');
  await screen.findByRole('alert', { name: 'Door did not respond' }, { timeout: 14_000 });

  expect(Date.now() - startMs).toBeGreaterThanOrEqual(10_000);
  expect(screen.getByText('Unknown')).toBeOnTheScreen();
  expect(screen.getByText(/The door may still lock or unlock/)).toBeOnTheScreen();
  expect(await listGatewayCommands(door)).toMatchObject([
    { action: 'lock' },
    { action: 'unlock', isAborted: true },
  ]);
});
