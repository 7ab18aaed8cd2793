import { createHmac, randomUUID } from 'node:crypto';
import type { IncomingHttpHeaders } from 'node:http';
import { setTimeout as sleep } from 'node:timers/promises';
import { getTargetState, LOCK_COMMAND_TIMEOUT_MS } from '@brf/contract/modules/locks';
import type { FastifyInstance } from 'fastify';
import { z } from 'zod';
import type { Clock } from '../../src/infrastructure/clock.ts';
import { loadTemplate, sendPage } from '../../src/infrastructure/http/pages.ts';
import { generateNumericCode, generateToken } from '../../src/infrastructure/secrets.ts';
import type {
  GatewayCommand,
  ReportedState,
} from '../../src/integrations/lock-gateway/lock-gateway.ts';
import {
  LOCK_WEBHOOK_PATH,
  type KeypadCodeRequest,
  type LockVendor,
  type TurnEvent,
  type VendorEvent,
  type VendorKeypadCode,
  type VendorLock,
} from '../../src/integrations/lock-vendor/lock-vendor.ts';
import { FakeService } from './fake-service.ts';

const PAGE_PATH = '/fake-lock-vendor';
const SIGNATURE_HEADER = 'x-fake-signature';
const LOW_BATTERY_PERCENT = 10;

const renderPage = loadTemplate(new URL('fake-lock-vendor-page.eta', import.meta.url));

/** An empty `accountId` cancels. */
const pageQuerySchema = z.object({ pageId: z.string(), accountId: z.string().optional() });

export const lockChangeSchema = z.object({
  lockId: z.string(),
  type: z.enum(['lock', 'unlock', 'keypad', 'lowBattery', 'offline', 'online']),
  webhook: z.enum(['sent', 'lost']).default('sent'),
});

interface FakeLock extends VendorLock {
  accountId: string;
  isOnline: boolean;
}

/** A lock confirms changes of its keypad codes at once, or when it comes online. */
export class FakeLockVendor extends FakeService<GatewayCommand> implements LockVendor {
  readonly locks = new Map<string, FakeLock>();
  readonly keypadCodes = new Map<string, VendorKeypadCode & { lockId: string }>();
  readonly #pages = new Map<string, { returnUrl: string; accountId: string | null }>();
  readonly #webhookSecret = generateToken();
  readonly #publicUrl: string;
  readonly #clock: Clock;
  readonly #timeoutMs: number;
  #app: FastifyInstance | null = null;

  constructor(publicUrl: string, clock: Clock, timeoutMs = LOCK_COMMAND_TIMEOUT_MS) {
    super();
    this.#publicUrl = publicUrl;
    this.#clock = clock;
    this.#timeoutMs = timeoutMs;
  }

  override async applyBehaviour(): Promise<void> {
    if (this.behaviour.delayMs >= this.#timeoutMs) {
      await sleep(this.#timeoutMs);
      throw new Error(`FakeLockVendor timed out after ${this.#timeoutMs} ms`);
    }
    await super.applyBehaviour();
  }

  async createConnectPage(returnUrl: string): Promise<{ id: string; url: string }> {
    await this.applyBehaviour();
    const id = randomUUID();
    this.#pages.set(id, { returnUrl, accountId: null });
    return { id, url: `${this.#publicUrl}${PAGE_PATH}?pageId=${id}` };
  }

  async findConnectedAccountId(pageId: string): Promise<string | null> {
    await this.applyBehaviour();
    return this.#pages.get(pageId)?.accountId ?? null;
  }

  async deleteConnectPage(pageId: string): Promise<void> {
    await this.applyBehaviour();
    this.#pages.delete(pageId);
  }

  async listLocks(accountId: string): Promise<VendorLock[]> {
    await this.applyBehaviour();
    return [...this.locks.values()]
      .filter((lock) => lock.accountId === accountId)
      .map((lock) => ({ ...lock, isLocked: lock.isOnline ? lock.isLocked : null }));
  }

  async deleteAccount(accountId: string): Promise<void> {
    for (const { id } of await this.listLocks(accountId)) {
      this.locks.delete(id);
    }
  }

  async sendCommand(command: GatewayCommand): Promise<ReportedState> {
    this.requests.push(command);
    await this.applyBehaviour();
    const lock = this.locks.get(command.lockId);
    if (lock?.isOnline !== true) {
      return 'unavailable';
    }
    await this.sendEvent(this.#turnLock(lock, command.action, 'command'));
    return getTargetState(command.action);
  }

  async createKeypadCode(request: KeypadCodeRequest): Promise<{ id: string; digits: string }> {
    await this.applyBehaviour();
    const { lockId, reference } = request;
    const status = this.#getLock(lockId).isOnline ? 'set' : 'setting';
    const id = randomUUID();
    this.keypadCodes.set(id, { id, lockId, reference, status });
    await this.sendEvent({ ...this.#createEventFields(lockId), subject: 'keypadCode' });
    return { id, digits: generateNumericCode(6) };
  }

  async listKeypadCodes(lockId: string): Promise<VendorKeypadCode[]> {
    await this.applyBehaviour();
    return this.#listCodes(lockId);
  }

  async deleteKeypadCode(codeId: string): Promise<void> {
    await this.applyBehaviour();
    const code = this.keypadCodes.get(codeId);
    if (code !== undefined) {
      code.status = 'removing';
      this.#confirmCodes(this.#getLock(code.lockId));
    }
  }

  verifyWebhook(body: Buffer, headers: IncomingHttpHeaders): VendorEvent {
    if (headers[SIGNATURE_HEADER] !== this.#signBody(body.toString())) {
      throw new Error(`Invalid ${SIGNATURE_HEADER}`);
    }
    return JSON.parse(body.toString(), (key, value) =>
      key === 'occurredAt' ? new Date(value) : value,
    );
  }

  createWebhookRequest(event: VendorEvent): { body: string; headers: Record<string, string> } {
    const body = JSON.stringify(event);
    const headers = {
      'content-type': 'application/json',
      [SIGNATURE_HEADER]: this.#signBody(body),
    };
    return { body, headers };
  }

  async sendEvent(event: VendorEvent): Promise<void> {
    const request = this.createWebhookRequest(event);
    await this.#app?.inject({ method: 'POST', url: LOCK_WEBHOOK_PATH, ...request });
  }

  /** Has the effect of a sign-in on the page. */
  connectAccount(pageId: string, accountId: string): void {
    const page = this.#pages.get(pageId);
    if (page === undefined) {
      throw new Error(`Unknown pageId ${pageId}`);
    }
    page.accountId = accountId;
    const id = `${accountId}-lock`;
    if (!this.locks.has(id)) {
      const state = { isOnline: true, isLocked: true, batteryPercent: 100 };
      this.locks.set(id, { ...state, id, accountId, name: 'Entrédörr', hasKeypad: true });
    }
  }

  async applyLockChange(change: z.infer<typeof lockChangeSchema>): Promise<void> {
    const event = this.#changeLock(this.#getLock(change.lockId), change.type);
    if (change.webhook === 'sent') {
      await this.sendEvent(event);
    }
  }

  registerPages(app: FastifyInstance): void {
    this.#app = app;
    app.addHook('preClose', async () => {
      this.#app = null;
    });
    app.get(PAGE_PATH, (request, reply) => {
      const { pageId, accountId } = pageQuerySchema.parse(request.query);
      const page = this.#pages.get(pageId);
      if (page === undefined) {
        return reply.code(404).send();
      }
      if (accountId === undefined) {
        const bodyHtml = renderPage({ pageId });
        return sendPage(reply, { language: 'en', title: 'Fake lock vendor', bodyHtml });
      }
      if (accountId !== '') {
        this.connectAccount(pageId, accountId);
      }
      return reply.redirect(page.returnUrl);
    });
  }

  #changeLock(lock: FakeLock, type: z.infer<typeof lockChangeSchema>['type']): VendorEvent {
    const fields = this.#createEventFields(lock.id);
    if (type === 'lock' || type === 'unlock') {
      return this.#turnLock(lock, type, 'manual');
    }
    if (type === 'keypad') {
      const keypadCodeId = this.#listCodes(lock.id).at(-1)?.id ?? null;
      return { ...this.#turnLock(lock, 'unlock', 'keypad'), keypadCodeId };
    }
    if (type === 'lowBattery') {
      lock.batteryPercent = LOW_BATTERY_PERCENT;
      return { ...fields, subject: 'battery', batteryPercent: LOW_BATTERY_PERCENT };
    }
    lock.isOnline = type === 'online';
    this.#confirmCodes(lock);
    return { ...fields, subject: 'keypadCode' };
  }

  #turnLock(lock: FakeLock, action: TurnEvent['action'], method: TurnEvent['method']): TurnEvent {
    lock.isLocked = action === 'lock';
    const fields = this.#createEventFields(lock.id);
    return { ...fields, subject: 'turn', action, method, keypadCodeId: null };
  }

  #confirmCodes(lock: FakeLock): void {
    for (const code of lock.isOnline ? this.#listCodes(lock.id) : []) {
      if (code.status === 'removing') {
        this.keypadCodes.delete(code.id);
      } else if (code.status === 'setting') {
        code.status = 'set';
      }
    }
  }

  #listCodes(lockId: string): VendorKeypadCode[] {
    return [...this.keypadCodes.values()].filter((code) => code.lockId === lockId);
  }

  #getLock(lockId: string): FakeLock {
    const lock = this.locks.get(lockId);
    if (lock === undefined) {
      throw new Error(`Unknown lockId ${lockId}`);
    }
    return lock;
  }

  #createEventFields(lockId: string): Pick<VendorEvent, 'id' | 'lockId' | 'occurredAt'> {
    return { id: randomUUID(), lockId, occurredAt: this.#clock.now() };
  }

  #signBody(body: string): string {
    return createHmac('sha256', this.#webhookSecret).update(body).digest('hex');
  }
}
