import { randomUUID } from 'node:crypto';
import { listEntrancesEndpoint } from '@brf/contract/core/entrances';
import {
  answerOwnVisitEndpoint,
  createRoundEndpoint,
  getRoundEndpoint,
  listOwnVisitsEndpoint,
  listRoundVisitsEndpoint,
  recordAnswerEndpoint,
  setRoundFinishedEndpoint,
  updateRoundEndpoint,
  type RoundFields,
  type RoundVisit,
  type VisitFilter,
  type VisitPeriod,
} from '@brf/contract/modules/inspections';
import type { EndpointInput } from '@brf/contract/protocol/endpoint';
import { FIRST_VERSION } from '@brf/contract/protocol/record-version';
import type { InspectionAnswer } from '../../src/infrastructure/database/schema.generated.ts';
import { listMails, runJobs } from '../clients/control-client.ts';
import { TEST_IMAGE } from './files.ts';
import {
  createTestAssociation,
  createTestEmail,
  createTestResident,
  type TestAssociation,
  type TestResident,
} from './members.ts';

/** A week after the tests' start time. */
export const VISIT_PERIOD = { date: '2027-02-08', startTime: '08:00', endTime: '12:00' };
export const VISIT_TIME = '2027-02-08T08:00:00Z';

export type TestRound = Awaited<ReturnType<typeof createTestRound>>;
type Occupant = Pick<TestResident, 'apartment'>;

/** By default, every entrance is visited in `VISIT_PERIOD`. */
export async function createTestRound(
  { admin }: TestAssociation,
  fields: Partial<EndpointInput<typeof createRoundEndpoint>> = {},
  period = VISIT_PERIOD,
) {
  const entrances = await admin.apiClient.callEndpoint(listEntrancesEndpoint, {});
  const input = {
    id: randomUUID(),
    title: 'Ventilation inspection',
    instructions: 'Keep the vents clear.',
    inspectorEmail: createTestEmail(),
    previousRoundId: null,
    windows: entrances.map(({ id }) => ({ entranceId: id, ...period })),
    ...fields,
  };
  await admin.apiClient.callEndpoint(createRoundEndpoint, input);
  return {
    input: { ...input, roundId: input.id, version: FIRST_VERSION },
    roundId: input.id,
    admin,
  };
}

/** Creates an association with one resident, who has been asked about a visit. */
export async function createTestVisit(period = VISIT_PERIOD) {
  const association = await createTestAssociation({ modules: ['inspections', 'locks'] });
  const resident = await createTestResident(association);
  const round = await createTestRound(association, {}, period);
  return { association, resident, round, visitId: (await getTestVisit(round, resident)).id };
}

export function updateTestRound({ admin, input }: TestRound, fields: Partial<RoundFields>) {
  return admin.apiClient.callEndpoint(updateRoundEndpoint, { ...input, ...fields });
}

export function moveTestRound(round: TestRound, period: Partial<VisitPeriod>) {
  return updateTestRound(round, {
    windows: round.input.windows.map((window) => ({ ...window, ...period })),
  });
}

export function finishTestRound({ admin, roundId }: TestRound, isFinished = true) {
  return admin.apiClient.callEndpoint(setRoundFinishedEndpoint, { roundId, isFinished });
}

export function getTestRound({ admin, roundId }: TestRound) {
  return admin.apiClient.callEndpoint(getRoundEndpoint, { roundId });
}

/** Returns every page. */
export async function listTestVisits({ admin, roundId }: TestRound, filter: VisitFilter = 'all') {
  const visits: RoundVisit[] = [];
  let cursor: string | undefined;
  do {
    const page = await admin.apiClient.callEndpoint(listRoundVisitsEndpoint, {
      roundId,
      filter,
      cursor,
    });
    visits.push(...page.items);
    cursor = page.nextCursor ?? undefined;
  } while (cursor !== undefined);
  return visits;
}

export async function getTestVisit(round: TestRound, { apartment }: Occupant) {
  const visits = await listTestVisits(round);
  return visits.filter(({ apartmentNumber }) => apartmentNumber === apartment.apartmentNumber)[0];
}

export async function listOwnTestVisits({ apiClient }: TestResident) {
  return (await apiClient.callEndpoint(listOwnVisitsEndpoint, {})).items;
}

/** Answers the household's latest visit. */
export async function answerTestVisit(resident: TestResident, answer: InspectionAnswer, note = '') {
  const [{ id: visitId, date, startTime, endTime }] = await listOwnTestVisits(resident);
  await resident.apiClient.callEndpoint(answerOwnVisitEndpoint, {
    visitId,
    date,
    startTime,
    endTime,
    answer,
    note,
  });
}

export async function recordTestAnswer(
  round: TestRound,
  occupant: Occupant,
  answer: EndpointInput<typeof recordAnswerEndpoint>['answer'],
) {
  const visit = await getTestVisit(round, occupant);
  await round.admin.apiClient.callEndpoint(recordAnswerEndpoint, {
    ...visit,
    visitId: visit.id,
    householdId: String(visit.householdId),
    answer,
  });
}

/** Runs the due jobs, and returns the link in the latest e-mail to the inspector. */
export async function getInspectorUrl({ input }: TestRound, email = input.inspectorEmail) {
  await runJobs();
  return String((await listMails(email)).at(-1)?.text.match(/http\S+/)?.[0]);
}

export async function fetchInspectorPage(url: string, request: RequestInit = {}) {
  const response = await fetch(url, { ...request, headers: { 'accept-language': 'en' } });
  return { status: response.status, html: await response.text() };
}

export function submitInspectorAction(url: string, visitId: string, action: string) {
  return fetchInspectorPage(`${url}?visitId=${visitId}`, {
    method: 'POST',
    body: new URLSearchParams({ action }),
  });
}

/** With a null `photo`, it sends the empty part that a browser sends. */
export function submitInspectorRemark(
  url: string,
  visitId: string,
  {
    remark = 'The kitchen vent is blocked',
    photo = TEST_IMAGE as Buffer | null,
    keepsPhoto = false,
  } = {},
) {
  const body = new FormData();
  body.set('action', 'remark');
  body.set('remark', remark);
  if (keepsPhoto) {
    body.set('keepsPhoto', 'on');
  }
  body.set(
    'photo',
    new Blob(photo === null ? [] : [new Uint8Array(photo)]),
    photo === null ? '' : 'vent.png',
  );
  return fetchInspectorPage(`${url}?visitId=${visitId}`, { method: 'POST', body });
}

/** Creates a round on the tests' first day, in which the resident's apartment has a remark with a photo. */
export async function createTestRemark(resident: TestResident) {
  const round = await createTestRound(
    resident.association,
    {},
    { ...VISIT_PERIOD, date: '2027-02-01' },
  );
  const { id: visitId } = await getTestVisit(round, resident);
  const url = await getInspectorUrl(round);
  await submitInspectorRemark(url, visitId);
  const { photo } = await getTestVisit(round, resident);
  return { round, url, visitId, fileId: String(photo?.id) };
}
