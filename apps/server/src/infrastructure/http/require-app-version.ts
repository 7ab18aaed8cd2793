import { ApiError } from '@brf/contract/errors';
import { APP_VERSION_HEADER } from '@brf/contract/protocol/app-version';
import type { FastifyInstance } from 'fastify';

const versionCollator = new Intl.Collator('en', { numeric: true });

/** Refuses apps older than `minAppVersion`. Browsers and webhooks send no version, and are accepted. */
export function requireAppVersion(app: FastifyInstance, minAppVersion: string): void {
  app.addHook('onRequest', (request, _reply, done) => {
    const appVersion = request.headers[APP_VERSION_HEADER];
    const isOutdated =
      typeof appVersion === 'string' && versionCollator.compare(appVersion, minAppVersion) < 0;
    done(isOutdated ? new ApiError('APP_UPDATE_REQUIRED', { minAppVersion }) : undefined);
  });
}
