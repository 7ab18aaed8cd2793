import {
  ownVisitLink,
  ownVisitsLink,
  recordedAnswerSchema,
  type VisitPeriod,
} from '@brf/contract/modules/inspections';
import { createPlainContent, type Notice } from '../../core/delivery/notice.ts';
import { formatDate } from '../../infrastructure/calendar.ts';
import type { InspectionResult, Language } from '../../infrastructure/database/schema.generated.ts';
import { inspectionsTranslations, letterTexts } from './translations.ts';
import type { VisitRow } from './visits.ts';

type Texts = (typeof inspectionsTranslations)['en'];
type NoticeText = ReturnType<Notice['getText']>;

/** A household that has been asked about a visit. */
export type VisitWithRequest = VisitRow & { requestId: string; householdId: string };

export function hasRequest(visit: VisitRow): visit is VisitWithRequest {
  return visit.requestId !== null && visit.householdId !== null;
}

export function formatPeriod(
  { date, startTime, endTime }: VisitPeriod,
  language: Language,
): string {
  return `${formatDate(date, language)}, ${startTime}–${endTime}`;
}

function createNotice(
  visit: VisitRow,
  { sourceId, householdId }: { sourceId: string; householdId: string },
  getText: (texts: Texts, period: string) => NoticeText,
): Notice {
  return {
    ...createPlainContent((language) =>
      getText(inspectionsTranslations[language], formatPeriod(visit, language)),
    ),
    associationId: visit.associationId,
    sourceId,
    addressees: { householdIds: [householdId], to: 'residents' },
    permission: 'manage_content',
    category: 'inspections',
    path: ownVisitLink.buildPath({ visitId: visit.id }),
  };
}

function createRequestNotice(
  visit: VisitWithRequest,
  getText: (texts: Texts, period: string) => NoticeText,
): Notice {
  return createNotice(
    visit,
    { sourceId: visit.requestId, householdId: visit.householdId },
    getText,
  );
}

/** The letter is also the form on which a household without the app answers. */
export function createQuestionNotice(
  visit: VisitWithRequest,
  reason: keyof Texts['questionTitles'],
): Notice {
  const notice = createRequestNotice(visit, (texts, period) => ({
    title: texts.questionTitles[reason](visit.title),
    body: texts.formatQuestion(period),
  }));
  const { answers, questionTitles } = inspectionsTranslations.sv;
  return {
    ...notice,
    attachesLetter: true,
    letter: {
      heading: questionTitles[reason](visit.title),
      action: {
        text: letterTexts.action,
        fields: [{ label: letterTexts.time, value: formatPeriod(visit, 'sv') }],
      },
      blocks: [
        { type: 'paragraph', text: visit.instructions },
        { type: 'subheading', text: letterTexts.formatSlipHeading(visit.apartmentNumber) },
        {
          type: 'table',
          columns: [
            { header: letterTexts.answer, width: 3 },
            { header: letterTexts.tick, width: 1 },
          ],
          rows: recordedAnswerSchema.options.map((answer) => [answers[answer], '[    ]']),
        },
        { type: 'blankLines', labels: [letterTexts.note, letterTexts.signature] },
      ],
    },
  };
}

export function createNarrowedNotice(visit: VisitWithRequest): Notice {
  return createRequestNotice(visit, (texts, period) => ({
    title: texts.questionTitles.moved(visit.title),
    body: texts.formatNarrowed(period),
  }));
}

export function createRecordedAnswerNotice(visit: VisitWithRequest): Notice {
  const notice = createRequestNotice(visit, (texts, period) => ({
    title: texts.formatRecordedTitle(visit.title),
    body: texts.formatRecorded(period, texts.answers[visit.answer ?? 'none']),
  }));
  return { ...notice, sendsMail: true };
}

/** The visit is cancelled, or has passed to another household. */
export function createCancelledNotice(
  visit: VisitRow,
  request: { id: string; householdId: string },
): Notice {
  const notice = createNotice(
    visit,
    { sourceId: request.id, householdId: request.householdId },
    (texts) => ({
      title: texts.formatCancelledTitle(visit.title),
      body: texts.cancelled,
    }),
  );
  return { ...notice, path: ownVisitsLink.buildPath({}) };
}

export function createResultNotice(
  visit: VisitRow & { result: InspectionResult; resultHouseholdId: string },
): Notice {
  return createNotice(
    visit,
    { sourceId: visit.id, householdId: visit.resultHouseholdId },
    (texts) => ({
      title: texts.formatResultTitle(visit.title),
      body: [texts.resultMessages[visit.result], visit.remark].filter(Boolean).join(' '),
    }),
  );
}
