import type { ModuleDefinition } from '../../core/features/feature-definition.ts';
import { cancelAssociationOrders, cancelMemberOrders } from './cancel-open-orders.ts';
import { registerServiceOrdersJobs } from './jobs.ts';
import { listPendingServiceOrdersRecords } from './pending-records.ts';
import { serviceOrdersPersonalDataRules } from './personal-data.ts';
import { registerServiceOrdersRoutes } from './routes.ts';

export const serviceOrdersModule: ModuleDefinition = {
  requiredService: 'paymentProvider',
  registerRoutes: registerServiceOrdersRoutes,
  registerJobs: registerServiceOrdersJobs,
  listCalendarEntries: null,
  listHomeTasks: null,
  listPendingRecords: listPendingServiceOrdersRecords,
  listBoardTasks: null,
  endHousehold: null,
  endMembership: cancelMemberOrders,
  disableModule: cancelAssociationOrders,
  personalDataRules: serviceOrdersPersonalDataRules,
};
