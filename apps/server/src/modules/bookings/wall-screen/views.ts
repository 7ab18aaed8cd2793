import type { Resource } from '@brf/contract/modules/bookings';
import {
  DAYS_PER_WEEK,
  getViewName,
  groupByView,
  shortenHours,
} from '@brf/contract/modules/bookings/week-table';
import { NEWS_LIFETIME_DAYS } from '@brf/contract/modules/forum/news-fields';
import { addDays } from '@brf/contract/values/dates';
import type { Language } from '@brf/contract/values/fields';
import type { Dependencies } from '../../../dependencies.ts';
import { addMilliseconds, DAY_MS } from '../../../infrastructure/clock.ts';
import { loadTemplate } from '../../../infrastructure/http/pages.ts';
import { selectHouseholdBookings } from '../bookings.ts';
import type { SlotViewer } from '../slots/slots.ts';
import { formatCell, formatDay, loadWeek } from '../slots/week-table.ts';
import { describeSlot } from '../translations.ts';
import type { PageRequest } from './page-request.ts';
import { PIN_LENGTH } from './pins.ts';
import type { WallSession } from './sessions.ts';
import { wallScreenTranslations } from './translations.ts';
import type { WallScreen } from './wall-screens.ts';

const MAX_NEWS_COUNT = 3;

const renderWeekTemplate = loadTemplate(new URL('browser/week.eta', import.meta.url));
const renderStepTemplate = loadTemplate(new URL('browser/step.eta', import.meta.url));

export interface PageContext {
  dependencies: Dependencies;
  language: Language;
  request: PageRequest;
  screen: WallScreen;
  session: WallSession | null;
}

export interface Message {
  tone: 'success' | 'error';
  text: string;
}

export function getViewer({
  screen,
  session,
  language,
}: PageContext): SlotViewer & { language: Language } {
  return { ...screen, language, householdId: session?.householdId ?? null, membershipId: null };
}

/** Returns the rooms of the requested view, or of the first one. */
export function findRooms({ screen, request }: PageContext): [Resource, ...Resource[]] | undefined {
  const views = groupByView<Resource>(screen.resources);
  return views.find(([room]) => room.id === request.resourceId) ?? views[0];
}

/** News shows until its period ends. Without a period, it shows while it is pinned or recent. */
function listNews({
  dependencies,
  screen,
}: PageContext): Promise<{ title: string | null; body: string }[]> {
  const now = dependencies.clock.now();
  return dependencies.database
    .selectFrom('posts')
    .select(['title', 'body'])
    .where('associationId', '=', screen.associationId)
    .where('isOnWallScreen', '=', true)
    .where('status', '=', 'published')
    .where('isScheduled', '=', false)
    .where((builder) =>
      builder.or([
        builder('endsAt', '>', now),
        builder('endsAt', 'is', null).and(
          builder('isPinned', '=', true).or(
            'createdAt',
            '>',
            addMilliseconds(now, -NEWS_LIFETIME_DAYS * DAY_MS),
          ),
        ),
      ]),
    )
    .orderBy('createdAt', 'desc')
    .limit(MAX_NEWS_COUNT)
    .execute();
}

export async function renderWeek(context: PageContext, message?: Message): Promise<string> {
  const { dependencies, language, request, screen, session } = context;
  const texts = wallScreenTranslations[language];
  const rooms = findRooms(context);
  if (rooms === undefined) {
    return renderStepTemplate({ step: 'unavailable', texts, fields: {} });
  }
  const { weekIndex } = request;
  const firstDate = addDays(screen.today, weekIndex * DAYS_PER_WEEK);
  const week = await loadWeek(dependencies, getViewer(context), rooms, firstDate);
  return renderWeekTemplate({
    texts,
    message,
    associationName: screen.associationName,
    sessionToken: session?.token,
    resourceId: rooms[0].id,
    title: getViewName(rooms),
    views: groupByView<Resource>(screen.resources).map((view) => ({
      id: view[0].id,
      name: getViewName(view),
    })),
    weekIndex,
    hasNextWeek: rooms.some(
      ({ maxAdvanceDays }) => maxAdvanceDays >= (weekIndex + 1) * DAYS_PER_WEEK,
    ),
    hours: week.hours.map(shortenHours),
    days: week.days.map(({ date, cells }) => ({
      label: date === screen.today ? texts.today : formatDay(date, language, 'short'),
      cells: cells.map((cell) => cell && { ...cell.slot, label: formatCell(cell, language) }),
    })),
    closureTexts: week.closureTexts,
    news: await listNews(context),
  });
}

interface Step {
  step: 'signIn' | 'choosePin' | 'confirm' | 'result' | 'bookings';
  heading: string;
  message?: Message;
  /** The hidden fields of the step's form. */
  fields?: Partial<PageRequest>;
  submitLabel?: string;
  /** Kept after a wrong PIN. */
  apartmentNumber?: string;
  hasLettersInNumbers?: boolean;
  bookings?: object[];
}

export function renderStep({ language, request, session }: PageContext, step: Step): string {
  return renderStepTemplate({
    ...step,
    texts: wallScreenTranslations[language],
    pinLength: PIN_LENGTH,
    sessionToken: session?.token,
    fields: step.fields ?? {},
    weekFields: { resourceId: request.resourceId, weekIndex: request.weekIndex },
  });
}

export function renderPairing(language: Language, message?: Message): string {
  return renderStepTemplate({
    step: 'pair',
    texts: wallScreenTranslations[language],
    message,
    fields: {},
  });
}

/** Lists only what this screen can book, so that a PIN gives no access to a paid booking. */
export async function listScreenBookings(
  { dependencies, language, screen }: PageContext,
  householdId: string,
): Promise<{ id: string; text: string; action: 'cancel' | 'finish' | null }[]> {
  const now = dependencies.clock.now();
  const bookings = await selectHouseholdBookings(dependencies.database, now, householdId)
    .where('bookings.priceOre', '=', 0)
    .execute();
  return bookings
    .filter(({ resourceId }) => screen.resources.some(({ id }) => id === resourceId))
    .map((booking) => {
      const lateAction = now > booking.startsAt ? 'finish' : null;
      return {
        id: booking.id,
        text: describeSlot(booking, language),
        action: now <= booking.cancelDeadline ? 'cancel' : lateAction,
      };
    });
}
