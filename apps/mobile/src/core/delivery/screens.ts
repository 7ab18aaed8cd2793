import { printQueueLink } from '@brf/contract/core/delivery';
import type { ScreenDefinitions } from '../../navigation/screen-definition.ts';
import { PrintQueueScreen } from './print-queue-screen.tsx';

export type DeliveryParamList = { PrintQueue: undefined };

export const deliveryScreens: ScreenDefinitions<DeliveryParamList> = {
  PrintQueue: {
    component: PrintQueueScreen,
    titleKey: 'delivery.printQueue',
    path: printQueueLink.pattern,
    access: 'manage_content',
  },
};
