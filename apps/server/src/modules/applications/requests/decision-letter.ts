import { ApiError } from '@brf/contract/errors';
import { sharedTranslations } from '@brf/contract/translations';
import type { Language } from '@brf/contract/values/fields';
import { formatAmount } from '@brf/contract/values/money';
import type { LetterContent } from '../../../core/delivery/notice.ts';
import { formatDate } from '../../../infrastructure/calendar.ts';
import type { Database } from '../../../infrastructure/database/database.ts';
import type { MemberActor } from '../../../infrastructure/http/actor.ts';
import type { FileResponse } from '../../../infrastructure/http/router.ts';
import { createSectionBlocks, formatDayRange, renderDecision } from '../decision-pdf.ts';
import {
  computeMonthlySubletFee,
  getPriceBaseAmount,
  listPriceBaseAmounts,
} from '../price-base-amounts.ts';
import { applicationsTranslations } from '../translations.ts';
import { getApplication, type ApplicationRow } from './read-applications.ts';

/** It names no owner, because a renovation's decision stays with the apartment. */
export async function createDecisionLetter(
  database: Database,
  application: ApplicationRow,
  language: Language,
): Promise<LetterContent> {
  const { id, kind, status, decidedOn, decisionText, firstDay, subletFeePercent } = application;
  if (decidedOn === null) {
    throw new ApiError('APPLICATION_STATUS_CONFLICT', { applicationId: id, status });
  }
  const texts = applicationsTranslations[language];
  const isApproved = status === 'approved';
  const feeOre = computeMonthlySubletFee(
    getPriceBaseAmount(await listPriceBaseAmounts(database), firstDay),
    subletFeePercent,
  );
  const workTypes = application.workTypes.map(
    (type) => sharedTranslations[language].workTypes[type],
  );
  const fields = [
    { label: texts.apartment, value: application.apartmentNumber },
    { label: texts.partyLabels[kind], value: application.partyName },
    { label: texts.period, value: formatDayRange(application, language) },
    {
      label: texts.scope,
      value:
        kind === 'sublet'
          ? texts.formatSubletScope(application.isWholeApartment)
          : workTypes.join('; '),
    },
    { label: texts.fee, value: feeOre > 0 ? texts.formatSubletFee(formatAmount(feeOre)) : '' },
  ];
  const sections = [
    { title: texts.plannedWork, text: kind === 'renovation' ? application.description : '' },
    { title: isApproved ? texts.conditions : texts.reason, text: decisionText },
    { title: texts.appeal, text: isApproved && decisionText === '' ? '' : texts.applicationAppeal },
  ];
  return {
    heading: texts.kinds[kind],
    subtitle: texts.formatDecisionDate(formatDate(decidedOn, language)),
    action: { text: isApproved ? texts.approved : texts.refused },
    blocks: [
      { type: 'fields', fields: fields.filter(({ value }) => value !== '') },
      ...createSectionBlocks(sections),
    ],
  };
}

export async function downloadApplicationDecision(
  database: Database,
  actor: MemberActor,
  applicationId: string,
): Promise<FileResponse> {
  const application = await getApplication(database, actor, applicationId);
  return renderDecision(
    database,
    actor,
    await createDecisionLetter(database, application, actor.language),
  );
}
