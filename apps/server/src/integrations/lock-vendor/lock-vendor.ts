import type { IncomingHttpHeaders } from 'node:http';
import type { LockAction, LockMethod } from '@brf/contract/modules/locks';
import type { LockGateway } from '../lock-gateway/lock-gateway.ts';

export const LOCK_WEBHOOK_PATH = '/webhooks/locks';

export interface VendorLock {
  id: string;
  name: string;
  hasKeypad: boolean;
  /** Null if the lock is offline or reports no state. */
  isLocked: boolean | null;
  batteryPercent: number | null;
}

export interface KeypadCodeRequest {
  lockId: string;
  /** Identifies the code in `listKeypadCodes` if the response is lost. */
  reference: string;
  validFrom: Date;
  validTo: Date;
}

export interface VendorKeypadCode {
  id: string;
  reference: string | null;
  status: 'setting' | 'set' | 'failed' | 'removing';
}

interface BaseEvent {
  id: string;
  lockId: string;
  occurredAt: Date;
}

export interface TurnEvent extends BaseEvent {
  subject: 'turn';
  action: LockAction;
  /** `command` is the effect of `sendCommand`. */
  method: LockMethod | 'command';
  keypadCodeId: string | null;
}

interface BatteryEvent extends BaseEvent {
  subject: 'battery';
  batteryPercent: number;
}

export type VendorEvent = TurnEvent | BatteryEvent | (BaseEvent & { subject: 'keypadCode' });

/**
 * A service through which households connect their own lock accounts. A call throws if the vendor
 * fails or exceeds `LOCK_COMMAND_TIMEOUT_MS`. Deleting what does not exist succeeds.
 */
export interface LockVendor extends LockGateway {
  /** The page sends the browser to `returnUrl`, whether or not an account was connected. */
  createConnectPage: (returnUrl: string) => Promise<{ id: string; url: string }>;
  /** Null unless an account has been connected on the page. */
  findConnectedAccountId: (pageId: string) => Promise<string | null>;
  deleteConnectPage: (pageId: string) => Promise<void>;
  listLocks: (accountId: string) => Promise<VendorLock[]>;
  deleteAccount: (accountId: string) => Promise<void>;
  /** The vendor chooses the digits, because each lock model has its own rules for them. */
  createKeypadCode: (request: KeypadCodeRequest) => Promise<{ id: string; digits: string }>;
  /** A deleted code is listed until the lock has removed it. */
  listKeypadCodes: (lockId: string) => Promise<VendorKeypadCode[]>;
  deleteKeypadCode: (codeId: string) => Promise<void>;
  /** Throws if the signature is invalid. Returns null for an event that the server does not use. */
  verifyWebhook: (body: Buffer, headers: IncomingHttpHeaders) => VendorEvent | null;
}
