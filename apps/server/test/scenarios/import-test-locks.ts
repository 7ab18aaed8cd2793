import { pino } from 'pino';
import { DEVELOPMENT_SECRET_KEY } from '../../dev/create-development-server.ts';
import { systemClock } from '../../src/infrastructure/clock.ts';
import { connectDatabase } from '../../src/infrastructure/database/database.ts';
import { importLocks } from '../../src/modules/locks/import-locks.ts';
import { testServerUrls } from '../clients/control-client.ts';

/** Does what `import-locks` does, without the start-up time of a CLI process. For Vitest only. */
export async function importTestLocks(associationId: string, content: string) {
  await using database = await connectDatabase(testServerUrls.databaseUrl, pino());
  return await importLocks(
    { database, clock: systemClock, secretKey: DEVELOPMENT_SECRET_KEY },
    { associationId, membershipId: null, timeZone: 'Europe/Stockholm', today: '2027-02-01' },
    Buffer.from(content),
    'save',
  );
}
