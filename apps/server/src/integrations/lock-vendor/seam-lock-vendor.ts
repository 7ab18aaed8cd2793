import { getTargetState, LOCK_COMMAND_TIMEOUT_MS } from '@brf/contract/modules/locks';
import {
  isSeamActionAttemptFailedError,
  isSeamHttpApiError,
  SeamHttp,
  type AccessCode,
  type Device,
} from '@seamapi/http';
import { SeamWebhook } from '@seamapi/webhook';
import type { GatewayCommand, ReportedState } from '../lock-gateway/lock-gateway.ts';
import type { LockVendor, VendorKeypadCode, VendorLock } from './lock-vendor.ts';
import { convertBatteryLevel, convertSeamEvent } from './seam-events.ts';

const SEAM_ENDPOINT = 'https://connect.getseam.com';
const POLLING_INTERVAL_MS = 250;
const KEYPAD_CODE_LENGTH = 6;
const SIGNATURE_HEADERS = ['svix-id', 'svix-timestamp', 'svix-signature'];

interface SeamOptions {
  apiKey: string;
  webhookSecret: string;
  endpoint?: string;
  /** For a whole operation, including its retries and polls. */
  timeoutMs?: number;
}

function convertDevice({ properties, ...device }: Device): VendorLock {
  const level = properties.battery?.level;
  return {
    id: device.device_id,
    name: properties.appearance.name || device.display_name,
    hasKeypad:
      device.can_program_online_access_codes ??
      device.capabilities_supported.includes('access_code'),
    isLocked: properties.online ? (properties.locked ?? null) : null,
    batteryPercent: level === undefined ? null : convertBatteryLevel(level),
  };
}

function getCodeStatus(code: AccessCode): VendorKeypadCode['status'] {
  if (code.status === 'removing') {
    return 'removing';
  }
  if (code.status === 'set' || code.is_scheduled_on_device === true) {
    return 'set';
  }
  return code.errors.length > 0 ? 'failed' : 'setting';
}

function ignoreNotFound(error: unknown): null {
  if (isSeamHttpApiError(error) && error.statusCode === 404) {
    return null;
  }
  throw error;
}

async function sendCommand(
  { locks }: SeamHttp,
  { lockId, action }: GatewayCommand,
): Promise<ReportedState> {
  const parameters = { device_id: lockId };
  try {
    // The SDK never retries a POST.
    await (action === 'lock' ? locks.lockDoor(parameters) : locks.unlockDoor(parameters));
    return getTargetState(action);
  } catch (error) {
    const isRefused = isSeamHttpApiError(error) && error.statusCode < 500;
    if (isRefused || isSeamActionAttemptFailedError(error)) {
      return 'unavailable';
    }
    throw error;
  }
}

export function createSeamLockVendor({
  apiKey,
  webhookSecret,
  endpoint = SEAM_ENDPOINT,
  timeoutMs = LOCK_COMMAND_TIMEOUT_MS,
}: SeamOptions): LockVendor {
  const webhook = new SeamWebhook(webhookSecret);

  /** The SDK's own timeouts apply per request, so each operation gets a client with one deadline. */
  function createClient(): SeamHttp {
    return new SeamHttp({
      apiKey,
      endpoint,
      axiosOptions: { signal: AbortSignal.timeout(timeoutMs) },
      waitForActionAttempt: { timeout: timeoutMs, pollingInterval: POLLING_INTERVAL_MS },
    });
  }

  // Seam's fake rejects the DELETE requests that the SDK's methods send, and accepts POST.
  async function deleteResource(path: string, parameters: object): Promise<void> {
    await createClient().client.post(path, parameters).catch(ignoreNotFound);
  }

  return {
    sendCommand: (command) => sendCommand(createClient(), command),

    async createConnectPage(returnUrl) {
      const webview = await createClient().connectWebviews.create({
        provider_category: 'consumer_smartlocks',
        custom_redirect_url: returnUrl,
        custom_redirect_failure_url: returnUrl,
        wait_for_device_creation: true,
      });
      return { id: webview.connect_webview_id, url: webview.url };
    },

    async findConnectedAccountId(pageId) {
      const webview = await createClient()
        .connectWebviews.get({ connect_webview_id: pageId })
        .catch(ignoreNotFound);
      return webview?.status === 'authorized' ? webview.connected_account_id : null;
    },

    async deleteConnectPage(pageId) {
      await createClient()
        .connectWebviews.delete({ connect_webview_id: pageId })
        .catch(ignoreNotFound);
    },

    async listLocks(accountId) {
      const devices = await createClient().locks.list({ connected_account_id: accountId });
      return devices.map(convertDevice);
    },

    deleteAccount: (accountId) =>
      deleteResource('/connected_accounts/delete', { connected_account_id: accountId }),

    async createKeypadCode({ lockId, reference, validFrom, validTo }) {
      const accessCode = await createClient().accessCodes.create({
        device_id: lockId,
        name: reference,
        starts_at: validFrom.toISOString(),
        ends_at: validTo.toISOString(),
        preferred_code_length: KEYPAD_CODE_LENGTH,
      });
      if (accessCode.code === null) {
        throw new Error(`Seam returned no digits for access code ${accessCode.access_code_id}`);
      }
      return { id: accessCode.access_code_id, digits: accessCode.code };
    },

    async listKeypadCodes(lockId) {
      const codes = await createClient().accessCodes.list({ device_id: lockId });
      return codes.map((code) => ({
        id: code.access_code_id,
        reference: code.name,
        status: getCodeStatus(code),
      }));
    },

    deleteKeypadCode: (codeId) =>
      deleteResource('/access_codes/delete', { access_code_id: codeId }),

    verifyWebhook(body, headers) {
      const signature = SIGNATURE_HEADERS.map((name) => [name, String(headers[name])] as const);
      return convertSeamEvent(webhook.verify(body.toString(), Object.fromEntries(signature)));
    },
  };
}
