import { randomUUID } from 'node:crypto';
import type { Photo } from '@brf/contract/core/files';
import { ApiError } from '@brf/contract/errors';
import type { ParsedInput } from '@brf/contract/protocol/endpoint';
import type { reportRemarkEndpoint } from '@brf/contract/workflows/inspection-faults';
import { attachFiles, getStorageKey } from '../../core/files/files.ts';
import { uploadPhoto } from '../../core/files/upload-files.ts';
import {
  getOwnerHousehold,
  lockCurrentHousehold,
} from '../../core/households/current-households.ts';
import { hasAccessOn } from '../../core/households/occupancy.ts';
import type { Dependencies } from '../../dependencies.ts';
import type { Database } from '../../infrastructure/database/database.ts';
import { assertModuleEnabled, type MemberActor } from '../../infrastructure/http/actor.ts';
import { reportFaultAsStaff } from '../../modules/faults/reports/staff-reports.ts';
import {
  getVisit,
  lockVisit,
  saveVisitFault,
  selectVisits,
  type VisitRow,
} from '../../modules/inspections/visits.ts';

/** The fault report gets a copy, so that either record can lose its photo. */
async function copyPhoto(
  dependencies: Dependencies,
  actor: MemberActor,
  photoId: string,
): Promise<string> {
  const content = await dependencies.fileStorage.openFile(getStorageKey(photoId, 'full'));
  return (await uploadPhoto(dependencies, actor, content)).id;
}

/** After a move, the fault is the new owner's, who must not get a photo of the previous household's home. */
async function getFaultHousehold(
  database: Database,
  actor: MemberActor,
  visit: VisitRow,
): Promise<{ householdId: string; photo: Photo | null }> {
  const household = await database
    .selectFrom('households')
    .select('id')
    .where('id', '=', visit.resultHouseholdId)
    .where(hasAccessOn(actor.today))
    .executeTakeFirst();
  if (household !== undefined) {
    return { householdId: household.id, photo: visit.photo };
  }
  const owner = await getOwnerHousehold(database, actor, visit.apartmentId);
  return { householdId: owner.id, photo: null };
}

export async function reportRemark(
  dependencies: Dependencies,
  actor: MemberActor,
  { visitId, category }: ParsedInput<typeof reportRemarkEndpoint>,
): Promise<{ faultId: string }> {
  const { database } = dependencies;
  assertModuleEnabled(actor, 'faults');
  const initialVisit = await getVisit(selectVisits(database, actor), visitId);
  const { householdId, photo } = await getFaultHousehold(database, actor, initialVisit);
  const photoIds = photo === null ? [] : [await copyPhoto(dependencies, actor, photo.id)];

  return database.transaction().execute(async (transaction) => {
    await lockCurrentHousehold(transaction, actor, householdId);
    const visit = await lockVisit(transaction, selectVisits(transaction, actor), visitId);
    if (visit.faultId !== null) {
      return { faultId: visit.faultId };
    }
    if (visit.result !== 'remark' || visit.photo?.id !== initialVisit.photo?.id) {
      throw new ApiError('INSPECTION_VISIT_CHANGED', { visitId });
    }
    await attachFiles(transaction, actor, 'photo', photoIds);
    const fault = await reportFaultAsStaff(transaction, dependencies, actor, {
      id: randomUUID(),
      householdId,
      category,
      locationDetail: '',
      description: `${visit.title}: ${visit.remark}`,
      isUrgent: false,
      photoIds,
    });
    await saveVisitFault(transaction, visit, fault.id);
    return { faultId: fault.id };
  });
}
