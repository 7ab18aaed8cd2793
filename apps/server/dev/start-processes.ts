import path from 'node:path';
import { concurrently } from 'concurrently';
import { exitWithError } from '../src/infrastructure/exit-with-error.ts';
import { LAN_ADDRESS, METRO_PORT, PREVIEW_PORT, SERVER_PORT } from './addresses.ts';
import { createDevelopmentDatabaseIfMissing } from './databases.ts';

const mobileDirectory = path.join(import.meta.dirname, '../../mobile');

await createDevelopmentDatabaseIfMissing().catch(exitWithError);

const { result } = concurrently(
  [
    {
      name: 'server',
      command: 'node --watch --watch-preserve-output main.ts',
      cwd: import.meta.dirname,
    },
    {
      name: 'phone',
      command: `expo start --dev-client --offline --port ${METRO_PORT}`,
      cwd: mobileDirectory,
      env: {
        EXPO_PUBLIC_SERVER_URL: `http://${LAN_ADDRESS}:${SERVER_PORT}`,
        REACT_NATIVE_PACKAGER_HOSTNAME: LAN_ADDRESS,
      },
    },
    {
      name: 'preview',
      command: `expo start dev --web --offline --port ${PREVIEW_PORT}`,
      cwd: mobileDirectory,
      env: { EXPO_PUBLIC_SERVER_URL: `http://127.0.0.1:${SERVER_PORT}`, BROWSER: 'none' },
    },
  ],
  { killOthersOn: ['failure', 'success'], prefixColors: ['auto'] },
);
await result.catch(() => {
  process.exitCode = 1;
});
