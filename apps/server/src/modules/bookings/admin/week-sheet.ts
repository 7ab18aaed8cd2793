import { ApiError } from '@brf/contract/errors';
import type { downloadWeekSheetEndpoint } from '@brf/contract/modules/bookings/admin';
import { shortenHours } from '@brf/contract/modules/bookings/week-table';
import type { ParsedInput } from '@brf/contract/protocol/endpoint';
import { addDays, getWeekday } from '@brf/contract/values/dates';
import type { Language } from '@brf/contract/values/fields';
import { Temporal } from 'temporal-polyfill';
import { getAssociation } from '../../../core/associations/read-association.ts';
import type { Dependencies } from '../../../dependencies.ts';
import { formatDate, formatLocalTime } from '../../../infrastructure/calendar.ts';
import type { MemberActor } from '../../../infrastructure/http/actor.ts';
import type { FileResponse } from '../../../infrastructure/http/router.ts';
import type { Block, Report } from '../../../infrastructure/pdf/printed-document.ts';
import { renderPdf } from '../../../infrastructure/pdf/render-pdf.ts';
import { listRooms } from '../resources.ts';
import { formatCell, formatDay, loadWeek, type Week } from '../slots/week-table.ts';
import { bookingsTranslations } from '../translations.ts';

/** The days are the columns, because a day can have more slots than a page has room for. */
function createTable({ hours, days }: Week, language: Language): Block {
  return {
    type: 'table',
    columns: ['', ...days.map(({ date }) => formatDay(date, language))].map((header) => ({
      header,
      width: 1,
    })),
    rows: hours.map((slotHours, index) => [
      shortenHours(slotHours),
      ...days.map(({ cells }) => {
        const cell = cells[index];
        return cell ? formatCell(cell, language) : '–';
      }),
    ]),
  };
}

/** Renders a table per room. It is posted in public, so it marks no booking as the actor's own. */
export async function renderWeekSheet(
  dependencies: Dependencies,
  actor: MemberActor,
  { resourceId, date }: ParsedInput<typeof downloadWeekSheetEndpoint>,
): Promise<FileResponse> {
  const { database, clock } = dependencies;
  const { language, timeZone } = actor;
  const texts = bookingsTranslations[language];
  const monday = addDays(date, 1 - getWeekday(date));
  const viewer = { ...actor, householdId: null, membershipId: null };

  const blocks: Block[] = [];
  for (const room of await listRooms(database, actor, resourceId)) {
    if (room.schedule.type === 'nights') {
      throw new ApiError('INVALID_INPUT', {
        issues: ['resourceId: A schedule of nights has no week sheet'],
      });
    }
    const week = await loadWeek(dependencies, viewer, [room], monday);
    blocks.push(
      { type: 'subheading', text: room.name },
      createTable(week, language),
      ...week.closureTexts.map((text): Block => ({ type: 'paragraph', text })),
    );
  }
  const { name } = await getAssociation(database, actor.associationId);
  const report: Report = {
    language,
    sender: { name, lines: [] },
    heading: texts.formatWeekNumber(Temporal.PlainDate.from(monday).weekOfYear ?? 0),
    subtitle: `${formatDate(monday, language)} – ${formatDate(addDays(monday, 6), language)}`,
    blocks,
    contact: texts.formatSheetHint(formatLocalTime(clock.now(), timeZone, language)),
  };
  return renderPdf(report.heading, [report]);
}
