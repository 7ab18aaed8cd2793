import { ApiError } from '@brf/contract/errors';
import type { Language } from '@brf/contract/values/fields';
import { formatAmount } from '@brf/contract/values/money';
import { formatNumber } from '@brf/contract/values/numbers';
import type { LetterContent } from '../../../core/delivery/notice.ts';
import { formatDate } from '../../../infrastructure/calendar.ts';
import type { Database } from '../../../infrastructure/database/database.ts';
import type { MemberActor } from '../../../infrastructure/http/actor.ts';
import type { FileResponse } from '../../../infrastructure/http/router.ts';
import { createSectionBlocks, renderDecision } from '../decision-pdf.ts';
import { applicationsTranslations } from '../translations.ts';
import { getApartmentTransferRow, type ApartmentTransferRow } from './read-transfers.ts';

export function createMembershipLetter(
  transfer: ApartmentTransferRow,
  language: Language,
): LetterContent {
  const { id, status, decidedOn, decisionText, owners, feeOre } = transfer;
  if (decidedOn === null || status === 'cancelled') {
    throw new ApiError('APARTMENT_TRANSFER_STATUS_CONFLICT', { transferId: id, status });
  }
  const texts = applicationsTranslations[language];
  const isApproved = status === 'approved';
  const ownerNames = owners.map(({ name, ownershipShare }) =>
    ownershipShare === null ? name : `${name} (${formatNumber(ownershipShare)} %)`,
  );
  return {
    heading: texts.membership,
    subtitle: texts.formatDecisionDate(formatDate(decidedOn, language)),
    action: { text: isApproved ? texts.membershipApproved : texts.membershipRefused },
    blocks: [
      {
        type: 'fields',
        fields: [
          { label: texts.apartment, value: transfer.apartmentNumber },
          { label: texts.acquirers, value: ownerNames.join(', ') },
          { label: texts.contractDate, value: formatDate(transfer.contractDate, language) },
          { label: texts.takeoverDate, value: formatDate(transfer.takeoverDate, language) },
          ...(feeOre > 0 ? [{ label: texts.transferFee, value: formatAmount(feeOre) }] : []),
        ],
      },
      ...createSectionBlocks([
        { title: isApproved ? texts.conditions : texts.reason, text: decisionText },
        { title: texts.appeal, text: isApproved ? '' : texts.membershipAppeal },
      ]),
    ],
  };
}

export async function downloadMembershipDecision(
  database: Database,
  actor: MemberActor,
  transferId: string,
): Promise<FileResponse> {
  const transfer = await getApartmentTransferRow(database, actor, transferId);
  return renderDecision(database, actor, createMembershipLetter(transfer, actor.language));
}
