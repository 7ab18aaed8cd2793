import type { AuditAction } from '@brf/contract/audit-log';
import { moduleNameSchema } from '@brf/contract/protocol/module-names';
import type { TFunction } from 'i18next';
import { translateName } from '../../i18n/translate-name.ts';

/** Their subject starts with an apartment number. */
const APARTMENT_ACTIONS: ReadonlySet<string> = new Set<AuditAction>([
  'account_linked',
  'apartment_created',
  'apartment_deleted',
  'apartment_transfer_cancelled',
  'apartment_transfer_decided',
  'apartment_transfer_saved',
  'apartment_updated',
  'application_decided',
  'application_reopened',
  'charge_created',
  'door_code_issued',
  'fee_deleted',
  'fee_extra_created',
  'fee_updated',
  'invite_created',
  'invite_revoked',
  'meeting_proxy_seen',
  'meter_reading_corrected',
  'move_out_date_changed',
  'move_out_scheduled',
  'move_out_undone',
  'notice_consent_recorded',
  'persons_merged',
  'pledge_deleted',
  'pledge_holders_notified',
  'pledge_saved',
  'register_entry_deleted',
  'register_entry_saved',
  'reminders_paused',
  'reminders_resumed',
  'repayment_recorded',
  'sublet_end_changed',
  'sublet_recorded',
]);

/** Their subject starts with an invoice number. */
const INVOICE_ACTIONS: ReadonlySet<string> = new Set<AuditAction>([
  'invoice_credited',
  'invoice_voided',
  'invoice_written_off',
  'reminder_sent',
]);

const COUNT_ACTIONS: ReadonlySet<string> = new Set<AuditAction>([
  'apartments_imported',
  'fee_invoices_issued',
  'fees_imported',
  'invite_letters_created',
  'invite_mails_queued',
  'letters_delivered',
  'locks_imported',
  'meter_readings_imported',
  'opening_balances_imported',
  'space_queue_imported',
  'spaces_imported',
]);

export function formatSubject(t: TFunction, action: string, subject: string): string {
  if (APARTMENT_ACTIONS.has(action)) {
    return t('common.apartment', { apartmentNumber: subject });
  }
  if (INVOICE_ACTIONS.has(action)) {
    return t('auditLog.invoice', { subject });
  }
  if (COUNT_ACTIONS.has(action)) {
    return t('auditLog.count', { subject });
  }
  const module = moduleNameSchema.safeParse(subject).data;
  return action.startsWith('module_') && module !== undefined
    ? t(`associations.moduleNames.${module}`)
    : translateName(t, subject);
}
