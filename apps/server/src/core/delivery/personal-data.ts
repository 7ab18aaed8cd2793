import { addMilliseconds, DAY_MS } from '../../infrastructure/clock.ts';
import type { PersonalDataRules } from '../features/personal-data-rules.ts';
import { selectLinkedPersonIds } from '../registers/personal-data.ts';

/** As long as the notifications from which a report counts who has opened the notice. */
const RETENTION_MS = 365 * DAY_MS;

/** A delivery belongs to a household or to a person in the registers, so an account deletion keeps it. */
export const deliveryPersonalDataRules: PersonalDataRules = {
  selectExportedRows: (database, user) => ({
    deliveries: database
      .selectFrom('deliveries')
      .select(['id', 'sourceId', 'channel', 'status', 'letterReason', 'createdAt', 'deliveredAt'])
      .where('personId', 'in', selectLinkedPersonIds(database, user)),
  }),
  eraseRows: null,
  erasedTopics: [],
  async deleteExpiredRows(database, now) {
    await database
      .deleteFrom('deliveries')
      .where('createdAt', '<', addMilliseconds(now, -RETENTION_MS))
      .execute();
  },
};
