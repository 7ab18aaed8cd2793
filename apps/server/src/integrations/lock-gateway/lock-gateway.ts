import type { LockAction } from '@brf/contract/modules/locks';

export interface GatewayCommand {
  /** The gateway's own id of the lock. */
  lockId: string;
  action: LockAction;
  requestedBy: string;
}

export type ReportedState = 'locked' | 'unlocked' | 'jammed' | 'unavailable';

export interface LockGateway {
  /** Sends `command` once. Throws if no valid response arrives within `LOCK_COMMAND_TIMEOUT_MS`. */
  sendCommand: (command: GatewayCommand) => Promise<ReportedState>;
}
