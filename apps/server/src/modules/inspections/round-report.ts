import { getLetterSender } from '../../core/associations/letter-sender.ts';
import { formatDate } from '../../infrastructure/calendar.ts';
import type { Database } from '../../infrastructure/database/database.ts';
import type { Language } from '../../infrastructure/database/schema.generated.ts';
import type { MemberActor } from '../../infrastructure/http/actor.ts';
import type { FileResponse } from '../../infrastructure/http/router.ts';
import type { Block } from '../../infrastructure/pdf/printed-document.ts';
import { renderPdf } from '../../infrastructure/pdf/render-pdf.ts';
import { formatPeriod } from './notices.ts';
import { getRoundSummary, listWindows, type WindowRow } from './read-rounds.ts';
import { inspectionsTranslations } from './translations.ts';
import { selectVisits, sortInWalkingOrder, type VisitRow } from './visits.ts';

function createWindowBlocks(window: WindowRow, visits: VisitRow[], language: Language): Block[] {
  const { report, answers, results } = inspectionsTranslations[language];
  return [
    {
      type: 'subheading',
      text: [window.streetAddress, formatPeriod(window, language)].filter(Boolean).join(', '),
    },
    {
      type: 'table',
      columns: [
        { header: report.apartment, width: 2 },
        { header: report.answer, width: 4 },
        { header: report.result, width: 3 },
        { header: report.remark, width: 5 },
      ],
      rows: visits.map((visit) => [
        visit.apartmentNumber,
        answers[visit.answer ?? 'none'],
        results[visit.result ?? 'none'],
        visit.photo === null ? visit.remark : `${visit.remark} ${report.hasPhoto}`,
      ]),
    },
  ];
}

export async function renderRoundReport(
  database: Database,
  actor: MemberActor,
  roundId: string,
): Promise<FileResponse> {
  const { associationId, language, today } = actor;
  const texts = inspectionsTranslations[language].report;
  const round = await getRoundSummary(database, associationId, roundId);
  const windows = await listWindows(database, roundId);
  const visits = await sortInWalkingOrder(selectVisits(database, actor))
    .where('roundId', '=', roundId)
    .execute();
  const visitsByWindowId = Map.groupBy(visits, ({ windowId }) => windowId);
  const formatCount = (isCounted: (visit: VisitRow) => boolean): string =>
    String(visits.filter(isCounted).length);

  return renderPdf(round.title, [
    {
      language,
      sender: await getLetterSender(database, associationId),
      heading: round.title,
      subtitle: `${texts.statuses[round.status]}, ${formatDate(today, language)}`,
      blocks: [
        {
          type: 'fields',
          fields: [
            { label: texts.visitCount, value: String(visits.length) },
            { label: texts.inspectedCount, value: formatCount(({ isInspected }) => isInspected) },
            { label: texts.remarkCount, value: formatCount(({ result }) => result === 'remark') },
            { label: texts.missedCount, value: formatCount(({ isMissed }) => isMissed) },
          ],
        },
        ...windows.flatMap((window) =>
          createWindowBlocks(window, visitsByWindowId.get(window.id) ?? [], language),
        ),
      ],
    },
  ]);
}
