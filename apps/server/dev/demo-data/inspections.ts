import { randomUUID } from 'node:crypto';
import { addDays } from '@brf/contract/values/dates';
import { getApartmentRow } from '../../src/core/households/apartments/apartments.ts';
import { listEntrances } from '../../src/core/households/apartments/entrances.ts';
import { answerOwnVisit } from '../../src/modules/inspections/answers.ts';
import { createRound } from '../../src/modules/inspections/edit-rounds.ts';
import {
  recordResult,
  selectRoundVisits,
} from '../../src/modules/inspections/inspector/visit-actions.ts';
import { sortInWalkingOrder } from '../../src/modules/inspections/visits.ts';
import { DEMO_INSPECTOR_EMAIL } from './accounts.ts';
import type { DemoContext } from './demo-context.ts';

const REMARK = 'Frånluftsventilen i köket är övermålad och går inte att justera.';

/** The demo resident's entrance is asked about next week, and the inspector is in the other one today. */
export async function seedInspections({
  dependencies,
  admin,
  resident,
  neighbours,
}: DemoContext): Promise<void> {
  const { database } = dependencies;
  const { associationId, today } = admin;
  const { streetAddress } = await getApartmentRow(database, admin, resident.apartmentId);
  const entrances = await listEntrances(dependencies, admin);
  const roundId = randomUUID();
  await createRound(dependencies, admin, {
    id: roundId,
    title: 'Ventilationskontroll',
    instructions:
      'Det tar ungefär tio minuter. Se till att ventilerna i kök och badrum går att komma åt.',
    inspectorEmail: DEMO_INSPECTOR_EMAIL,
    previousRoundId: null,
    windows: entrances.map((entrance) => ({
      entranceId: entrance.id,
      date: entrance.streetAddress === streetAddress ? addDays(today, 9) : today,
      startTime: '08:00',
      endTime: '12:00',
    })),
  });

  const day = { associationId, today, roundId };
  const visits = await sortInWalkingOrder(selectRoundVisits(database, day)).execute();
  for (const [index, neighbour] of Object.values(neighbours).entries()) {
    for (const visit of visits.filter(({ householdId }) => householdId === neighbour.householdId)) {
      const answer = index % 2 === 0 ? 'service_key' : 'at_home';
      await answerOwnVisit(dependencies, neighbour, {
        ...visit,
        visitId: visit.id,
        answer,
        note: index === 0 ? 'Släpp inte ut katten.' : '',
      });
    }
  }
  const results = ['done', 'remark', 'no_access'] as const;
  for (const [index, result] of results.entries()) {
    const visit = visits[index];
    if (visit?.date === today) {
      await recordResult(dependencies, day, visit.id, {
        result,
        remark: result === 'remark' ? REMARK : '',
        photoId: null,
      });
    }
  }
}
