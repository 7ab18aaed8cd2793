import { replacePayoutAccountEndpoint } from '@brf/contract/core/billing';
import * as payeeChanges from '@brf/contract/core/payee-changes';
import { callControlRoute } from '../../clients/control-client.ts';
import type { TestResident } from '../../factories/members.ts';
import { defineCase } from '../authorisation-case.ts';

/** Another admin requests the change when `owner` has held office for a week. */
async function createInput({ association, apiClient }: TestResident) {
  await callControlRoute('/established-offices', { associationId: association.id });
  await association.admin.apiClient.callEndpoint(replacePayoutAccountEndpoint, {});
  const [{ id }] = await apiClient.callEndpoint(payeeChanges.listPayeeChangesEndpoint, {});
  return { changeId: id };
}

export const cases = [
  defineCase(payeeChanges.listPayeeChangesEndpoint, { access: 'open_board_area' }),
  defineCase(payeeChanges.approvePayeeChangeEndpoint, { access: 'manage_registers', createInput }),
  defineCase(payeeChanges.cancelPayeeChangeEndpoint, { access: 'open_board_area', createInput }),
];
