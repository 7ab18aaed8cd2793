import { redactSecrets } from '@brf/contract/values/redaction';
import { levels, pino, type DestinationStream, type Level, type Logger } from 'pino';
import type { Monitoring } from '../integrations/monitoring/monitoring.ts';

/** The log fields that become tags of an error report: `reqId`, `paymentId` and the like. */
const TAG_NAME_PATTERN = /^(route|jobName|\w+Id)$/;

interface LoggerOptions {
  level: Level;
  monitoring: Monitoring | null;
  /** Standard output by default. */
  destination?: DestinationStream;
}

/** Omits the other properties of an error, where libraries put rows, requests and addresses. */
function serialiseError(error: unknown): object {
  if (!(error instanceof Error)) {
    return { message: redactSecrets(String(error)) };
  }
  return {
    type: error.constructor.name,
    code: 'code' in error ? error.code : undefined,
    message: redactSecrets(error.message),
    stack: error.stack?.match(/(?<=^ {4})at .+/gm),
    cause: error.cause === undefined ? undefined : serialiseError(error.cause),
  };
}

function reportLogEntry(monitoring: Monitoring, logger: Logger, logArguments: unknown[]): void {
  const message = redactSecrets(logArguments.find((value) => typeof value === 'string') ?? '');
  const fields: Record<string, unknown> = {
    ...logger.bindings(),
    ...logArguments.find((value) => typeof value === 'object'),
  };
  const tags = Object.entries(fields)
    .filter(([name]) => TAG_NAME_PATTERN.test(name))
    .map(([name, value]) => [name, redactSecrets(String(value))]);
  monitoring.reportError(fields.err instanceof Error ? fields.err : new Error(message), {
    ...Object.fromEntries(tags),
    logMessage: message,
  });
}

/** Creates the JSON logger. Every entry at level `error` is also reported to `monitoring`. */
export function createLogger({ level, monitoring, destination }: LoggerOptions): Logger {
  return pino(
    {
      level,
      serializers: { err: serialiseError },
      hooks: {
        logMethod(logArguments, writeEntry, entryLevel) {
          if (monitoring !== null && entryLevel === levels.values.error) {
            reportLogEntry(monitoring, this, logArguments);
          }
          writeEntry.apply(this, logArguments);
        },
      },
    },
    destination,
  );
}
