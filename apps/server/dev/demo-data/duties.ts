import { randomUUID } from 'node:crypto';
import { addDays, addMonthsToDate } from '@brf/contract/values/dates';
import { createDuty } from '../../src/modules/duties/edit-duties.ts';
import type { DemoContext } from './demo-context.ts';

const DUTIES = [
  { title: 'Hissbesiktning', intervalMonthCount: 12, hasFixedDate: false, remainingDayCount: 40 },
  {
    title: 'Säga upp avtalet om snöröjning',
    intervalMonthCount: 12,
    hasFixedDate: true,
    remainingDayCount: 140,
  },
  {
    title: 'Energideklaration',
    intervalMonthCount: 120,
    hasFixedDate: false,
    remainingDayCount: 900,
  },
];

export async function seedDuties({ dependencies, admin }: DemoContext): Promise<void> {
  for (const { remainingDayCount, ...duty } of DUTIES) {
    const dueOn = addDays(admin.today, remainingDayCount);
    await createDuty(dependencies, admin, {
      ...duty,
      id: randomUUID(),
      note: '',
      dueOn,
      lastDoneOn: addMonthsToDate(dueOn, -duty.intervalMonthCount),
      responsibleId: admin.membershipId,
    });
  }
}
