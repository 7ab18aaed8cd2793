import path from 'node:path';
import closeWithGrace from 'close-with-grace';
import { loadEnvironment } from '../src/configuration.ts';
import { exitWithError } from '../src/infrastructure/exit-with-error.ts';
import { CONTROL_PORT, LAN_ADDRESS, METRO_PORT, PREVIEW_PORT, SERVER_PORT } from './addresses.ts';
import { getDevelopmentDatabaseUrl } from './databases.ts';
import { describeDemoAccess, seedDemoDataIfEmpty } from './demo-data/seed-demo-data.ts';
import { reconnectDemoSuppliers } from './demo-data/suppliers.ts';
import { createSimulationServer } from './simulation/create-simulation-server.ts';

const DEFAULT_FILE_DIRECTORY = path.join(import.meta.dirname, '../../../.data/files');

async function main(): Promise<void> {
  const publicUrl = `http://${LAN_ADDRESS}:${SERVER_PORT}`;
  const { app, controlApp, dependencies, fakes } = await createSimulationServer({
    databaseUrl: getDevelopmentDatabaseUrl(),
    publicUrl,
    fileDirectory: loadEnvironment().FILE_DIRECTORY || DEFAULT_FILE_DIRECTORY,
  });
  closeWithGrace({ delay: 2000 }, () => app.close());
  await app.listen({ host: '0.0.0.0', port: SERVER_PORT });
  await controlApp.listen({ host: '127.0.0.1', port: CONTROL_PORT });
  await seedDemoDataIfEmpty(dependencies, fakes);
  await reconnectDemoSuppliers(dependencies, fakes.supplier);
  fakes.mailer.onMail = ({ to, subject }) => console.log(`Mail to ${to}: ${subject}`);

  const summary = {
    'Browser preview': `http://localhost:${PREVIEW_PORT}`,
    'Metro for a phone': `http://${LAN_ADDRESS}:${METRO_PORT}`,
    Server: publicUrl,
    'Mail and fakes': `http://127.0.0.1:${CONTROL_PORT}`,
    'Clock and demo size': `http://127.0.0.1:${CONTROL_PORT}/simulation`,
    ...(await describeDemoAccess(dependencies)),
  };
  for (const [label, value] of Object.entries(summary)) {
    console.log(`${label.padEnd(22)}${value}`);
  }
}

await main().catch(exitWithError);
