import { z } from 'zod';
import { accountsErrors } from './core/accounts.ts';
import { associationsErrors } from './core/associations.ts';
import { bankIdErrors } from './core/bank-id.ts';
import { billingErrors } from './core/billing.ts';
import { deliveryErrors } from './core/delivery.ts';
import { filesErrors } from './core/files.ts';
import { householdsErrors } from './core/households.ts';
import { notificationsErrors } from './core/notifications.ts';
import { payeeChangesErrors } from './core/payee-changes.ts';
import { registersErrors } from './core/registers.ts';
import { spreadsheetsErrors } from './core/spreadsheets.ts';
import { suppliersErrors } from './core/suppliers.ts';
import { applicationsErrors } from './modules/applications.ts';
import { bookingsErrors } from './modules/bookings.ts';
import { consumptionErrors } from './modules/consumption.ts';
import { contactsErrors } from './modules/contacts.ts';
import { dutiesErrors } from './modules/duties.ts';
import { eventsErrors } from './modules/events.ts';
import { faultsErrors } from './modules/faults.ts';
import { feesErrors } from './modules/fees.ts';
import { forumErrors } from './modules/forum.ts';
import { groceriesErrors } from './modules/groceries.ts';
import { gymErrors } from './modules/gym.ts';
import { inspectionsErrors } from './modules/inspections.ts';
import { locksErrors } from './modules/locks.ts';
import { marketplaceErrors } from './modules/marketplace.ts';
import { meetingsErrors } from './modules/meetings.ts';
import { messagesErrors } from './modules/messages.ts';
import { serviceOrdersErrors } from './modules/service-orders.ts';
import { spacesErrors } from './modules/spaces.ts';
import { accountingErrors } from './workflows/accounting.ts';
import { moderationErrors } from './workflows/moderation.ts';
import { moduleSettingsErrors } from './workflows/module-settings.ts';
import { moveOutErrors } from './workflows/move-out.ts';
import { personalDataErrors } from './workflows/personal-data.ts';
import { subletsErrors } from './workflows/sublets.ts';

/** The HTTP status and technical message of each error code. */
const errorDefinitions = {
  INVALID_INPUT: [400, 'The request does not match the input schema'],
  UNAUTHENTICATED: [401, 'The session token is missing, expired or revoked'],
  FORBIDDEN: [403, 'The membership lacks the required access'],
  MODULE_DISABLED: [403, 'The module is disabled for the association'],
  NOT_FOUND: [404, 'The record does not exist'],
  ROUTE_NOT_FOUND: [404, 'No endpoint matches the method and path'],
  ALREADY_CREATED: [409, 'An earlier request with this id created a record with other content'],
  NO_LONGER_ACTIVE: [409, 'The record with this id is cancelled, expired or removed. Use a new id'],
  EDIT_CONFLICT: [409, 'The record has changed since version was read'],
  REQUEST_TOO_LARGE: [413, 'The request body exceeds the size limit'],
  STORAGE_LIMIT_REACHED: [413, 'The files of the account exceed its storage limit'],
  APP_UPDATE_REQUIRED: [426, 'The app version is older than the minimum version'],
  TOO_MANY_ATTEMPTS: [429, 'The attempt limit is reached'],
  TOO_MANY_REQUESTS: [429, 'The request rate exceeds the limit'],
  SERVER_BUSY: [429, 'Too many heavy requests are running'],
  INTERNAL_ERROR: [500, 'The server failed to handle the request'],
  UNKNOWN_ERROR: [500, 'The server sent an error code that this client does not have'],
  INVALID_RESPONSE: [502, 'The response does not match the output schema'],
  SERVER_UNREACHABLE: [503, 'The client received no response'],
  STORAGE_FULL: [507, 'The file storage has no free space'],
  ...accountsErrors,
  ...associationsErrors,
  ...filesErrors,
  ...householdsErrors,
  ...registersErrors,
  ...spreadsheetsErrors,
  ...forumErrors,
  ...notificationsErrors,
  ...deliveryErrors,
  ...messagesErrors,
  ...eventsErrors,
  ...meetingsErrors,
  ...faultsErrors,
  ...contactsErrors,
  ...billingErrors,
  ...payeeChangesErrors,
  ...bankIdErrors,
  ...feesErrors,
  ...gymErrors,
  ...accountingErrors,
  ...bookingsErrors,
  ...locksErrors,
  ...consumptionErrors,
  ...marketplaceErrors,
  ...suppliersErrors,
  ...serviceOrdersErrors,
  ...groceriesErrors,
  ...moduleSettingsErrors,
  ...moveOutErrors,
  ...subletsErrors,
  ...applicationsErrors,
  ...spacesErrors,
  ...inspectionsErrors,
  ...dutiesErrors,
  ...personalDataErrors,
  ...moderationErrors,
} as const satisfies Record<string, readonly [status: number, message: string]>;

export type ErrorCode = keyof typeof errorDefinitions;
export type ErrorDetails = Record<string, unknown>;

export function isErrorCode(code: string): code is ErrorCode {
  return Object.hasOwn(errorDefinitions, code);
}

export const errorResponseSchema = z.object({
  code: z.string(),
  message: z.string(),
  details: z.record(z.string(), z.unknown()),
});

/** `details` reaches the client, where it fills the translated text. It must hold no secret. */
export class ApiError extends Error {
  readonly code: ErrorCode;
  readonly status: number;
  readonly details: ErrorDetails;

  constructor(
    code: ErrorCode,
    details: ErrorDetails = {},
    options?: ErrorOptions & { status?: number },
  ) {
    const [status, message] = errorDefinitions[code];
    const detailTexts = Object.entries(details).map(
      ([name, value]) => `${name}=${JSON.stringify(value)}`,
    );
    super(detailTexts.length === 0 ? message : `${message}: ${detailTexts.join(', ')}`, options);
    this.name = 'ApiError';
    this.code = code;
    this.status = options?.status ?? status;
    this.details = details;
  }
}

export function hasErrorCode(error: unknown, code: ErrorCode): boolean {
  return error instanceof ApiError && error.code === code;
}
