import type { Database } from '../../../infrastructure/database/database.ts';
import type { Language } from '../../../infrastructure/database/schema.generated.ts';
import { loadTemplate } from '../../../infrastructure/http/pages.ts';
import { formatPeriod } from '../notices.ts';
import { getRoundSummary, listWindows } from '../read-rounds.ts';
import type { RoundDay } from '../rounds.ts';
import { inspectionsTranslations } from '../translations.ts';
import { sortInWalkingOrder, type VisitRow } from '../visits.ts';
import { inspectorPageTranslations } from './translations.ts';
import { canAnnounceArrival, canRecordResult, selectRoundVisits } from './visit-actions.ts';
import { MAX_REMARK_LENGTH } from './visit-form.ts';

export const SCRIPT_PATH = '/inspector/page.js';

const renderPage = loadTemplate(new URL('browser/page.eta', import.meta.url));
const renderVisit = loadTemplate(new URL('browser/visit.eta', import.meta.url));
const renderRemarkForm = loadTemplate(new URL('browser/remark-form.eta', import.meta.url));

export type Outcome = keyof typeof inspectorPageTranslations.en.outcomes;

export interface PageState {
  language: Language;
  /** The entrance to list. By default, the first whose day has not passed. */
  windowId?: string;
  /** The visit that the last action was about, and its outcome. */
  visitId?: string;
  outcome?: Outcome;
  /** Shows only that visit, with the form for a remark. */
  isEditing: boolean;
  /** The remark to show again after an error. */
  remark?: string;
}

/** A consent is for the stated day, so the page names the key on no later day. */
function describeEntry(visit: VisitRow, today: string, language: Language): string {
  const { entries, dayPassed, vacant } = inspectorPageTranslations[language];
  if (visit.date < today) {
    return dayPassed;
  }
  return visit.householdId === null ? vacant : entries[visit.answer ?? 'none'];
}

function renderVisitCard(
  visit: VisitRow,
  today: string,
  { language, visitId, outcome, isEditing }: PageState,
): string {
  return renderVisit({
    texts: inspectorPageTranslations[language],
    visit,
    isEditing,
    outcome: visit.id === visitId ? outcome : undefined,
    entry: describeEntry(visit, today, language),
    resultLabel: visit.result && inspectionsTranslations[language].results[visit.result],
    canRecordResult: canRecordResult(visit, today),
    canAnnounceArrival: canAnnounceArrival(visit, today),
  });
}

export async function renderInspectorPage(
  database: Database,
  day: RoundDay,
  state: PageState,
): Promise<{ title: string; bodyHtml: string }> {
  const { language, visitId, isEditing } = state;
  const texts = inspectorPageTranslations[language];
  const { title } = await getRoundSummary(database, day.associationId, day.roundId);
  const windows = (await listWindows(database, day.roundId)).map((window) => ({
    ...window,
    period: formatPeriod(window, language),
  }));
  const window =
    windows.find(({ id }) => id === state.windowId) ??
    windows.find(({ date }) => date >= day.today) ??
    windows[0];
  const visits = await sortInWalkingOrder(selectRoundVisits(database, day))
    .where('windowId', '=', window?.id ?? null)
    .execute();
  const editedVisit = isEditing ? visits.find(({ id }) => id === visitId) : undefined;
  const shownVisits = editedVisit === undefined ? visits : [editedVisit];

  const bodyHtml = renderPage({
    texts,
    window,
    otherWindows: windows.filter((otherWindow) => otherWindow !== window),
    isToday: window?.date === day.today,
    progress: texts.formatProgress(
      visits.filter(({ result }) => result !== null).length,
      visits.length,
    ),
    visitsHtml: shownVisits.map((visit) => renderVisitCard(visit, day.today, state)).join(''),
    remarkFormHtml:
      editedVisit &&
      renderRemarkForm({
        texts,
        visit: editedVisit,
        remark: state.remark ?? editedVisit.remark,
        maxLength: MAX_REMARK_LENGTH,
      }),
    scriptPath: SCRIPT_PATH,
  });
  return { title, bodyHtml };
}
