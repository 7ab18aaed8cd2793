// One of the processes that the test kills. The provider and the mailer run in the test process, so their state survives.
import { pino } from 'pino';
import { createDevelopmentServer } from '../../dev/create-development-server.ts';
import { createRemoteServices } from './remote-services.ts';

const { databaseUrl, controlUrl, fileDirectory, port } = JSON.parse(process.argv[2]);
process.once('disconnect', () => process.exit());

const { app } = await createDevelopmentServer({
  databaseUrl,
  publicUrl: `http://127.0.0.1:${port}`,
  fileDirectory,
  // Production looks for interrupted jobs once a minute.
  jobQueueOptions: { superviseIntervalSeconds: 2, monitorIntervalSeconds: 2 },
  overrides: { logger: pino({ enabled: false }), ...createRemoteServices(controlUrl) },
});
await app.listen({ host: '127.0.0.1', port });
process.send?.('listening');
