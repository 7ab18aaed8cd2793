import { redactErrorReport } from '@brf/contract/values/redaction';
import {
  defaultStackParser,
  linkedErrorsIntegration,
  makeNodeTransport,
  NodeClient,
  Scope,
} from '@sentry/node';
import type { Monitoring } from './monitoring.ts';

const FLUSH_TIMEOUT_MS = 2000;

export function createSentryMonitoring(dsn: string, release: string): Monitoring {
  // Sentry's default integrations would instrument every request and collect its data.
  const client = new NodeClient({
    dsn,
    release,
    transport: makeNodeTransport,
    stackParser: defaultStackParser,
    integrations: [linkedErrorsIntegration()],
    enableRuntimeChannelInjection: false,
    dataCollection: { userInfo: false },
    beforeSend: redactErrorReport,
  });
  const scope = new Scope();
  scope.setClient(client);
  client.init();

  return {
    reportError(error, tags) {
      scope.captureException(error, { captureContext: { tags } });
    },
    async flushReports() {
      await client.flush(FLUSH_TIMEOUT_MS);
    },
  };
}
