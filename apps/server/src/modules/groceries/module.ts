import type { ModuleDefinition } from '../../core/features/feature-definition.ts';
import { registerGroceriesJobs } from './jobs.ts';
import { cancelAssociationOrders, cancelMemberOrders } from './orders/cancel-order.ts';
import { listPendingGroceriesRecords } from './pending-records.ts';
import { groceriesPersonalDataRules } from './personal-data.ts';
import { registerGroceriesRoutes } from './routes.ts';

export const groceriesModule: ModuleDefinition = {
  requiredService: 'paymentProvider',
  registerRoutes: registerGroceriesRoutes,
  registerJobs: registerGroceriesJobs,
  listCalendarEntries: null,
  listHomeTasks: null,
  listPendingRecords: listPendingGroceriesRecords,
  listBoardTasks: null,
  endHousehold: null,
  endMembership: cancelMemberOrders,
  disableModule: cancelAssociationOrders,
  personalDataRules: groceriesPersonalDataRules,
};
