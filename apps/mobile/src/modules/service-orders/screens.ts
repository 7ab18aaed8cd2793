import { serviceOrderLink } from '@brf/contract/modules/service-orders';
import type { ScreenDefinitions } from '../../navigation/screen-definition.ts';
import { ServiceDisputeScreen } from './dispute-screen.tsx';
import { NewServiceOrderScreen } from './new-service-order-screen.tsx';
import { ServiceOrderScreen } from './service-order-screen.tsx';
import { ServiceOrdersScreen } from './service-orders-screen.tsx';
import { ServicesScreen } from './services-screen.tsx';

export type ServiceOrdersParamList = {
  Services: undefined;
  NewServiceOrder: { supplierId: string; serviceId: string };
  ServiceOrders: undefined;
  ServiceOrder: { orderId: string };
  ServiceDispute: { orderId: string };
};

const householdAccess = { access: 'household', module: 'service-orders' } as const;

export const serviceOrdersScreens: ScreenDefinitions<ServiceOrdersParamList> = {
  Services: {
    ...householdAccess,
    component: ServicesScreen,
    titleKey: 'serviceOrders.title',
    path: 'services',
  },
  NewServiceOrder: {
    ...householdAccess,
    component: NewServiceOrderScreen,
    titleKey: 'serviceOrders.order',
    path: 'services/:supplierId/:serviceId',
  },
  // These stay available after a move-out and while the module is disabled.
  ServiceDispute: {
    access: 'payer',
    component: ServiceDisputeScreen,
    titleKey: 'serviceOrders.dispute',
  },
  ServiceOrders: {
    access: 'payer',
    component: ServiceOrdersScreen,
    titleKey: 'serviceOrders.myOrders',
    path: 'service-orders',
  },
  ServiceOrder: {
    access: 'payer',
    component: ServiceOrderScreen,
    titleKey: 'serviceOrders.order',
    path: serviceOrderLink.pattern,
  },
};
