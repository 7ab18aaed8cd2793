import { serviceOrderLink } from '@brf/contract/modules/service-orders';
import type { ScreenDefinitions } from '../../navigation/screen-definition.ts';
import { NewServiceOrderScreen } from './new-service-order-screen.tsx';
import { ServiceOrderScreen } from './service-order-screen.tsx';
import { ServiceOrdersScreen } from './service-orders-screen.tsx';
import { ServicesScreen } from './services-screen.tsx';

export type ServiceOrdersParamList = {
  Services: undefined;
  NewServiceOrder: { supplierId: string; serviceId: string };
  ServiceOrders: undefined;
  ServiceOrder: { orderId: string };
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
  ServiceOrders: {
    ...householdAccess,
    component: ServiceOrdersScreen,
    titleKey: 'serviceOrders.myOrders',
    path: 'service-orders',
  },
  ServiceOrder: {
    ...householdAccess,
    component: ServiceOrderScreen,
    titleKey: 'serviceOrders.order',
    path: serviceOrderLink.pattern,
  },
};
