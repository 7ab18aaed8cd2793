import { groceryOrderLink } from '@brf/contract/modules/groceries';
import type { ScreenDefinitions } from '../../navigation/screen-definition.ts';
import { CartScreen } from './cart-screen.tsx';
import { GroceryDisputeScreen } from './dispute-screen.tsx';
import { GroceriesScreen } from './groceries-screen.tsx';
import { GroceryOrderScreen } from './grocery-order-screen.tsx';
import { GroceryOrdersScreen } from './grocery-orders-screen.tsx';
import { GroceryStoreScreen, ImportCatalogueScreen } from './store-admin-screens.tsx';
import { StoreSettingsScreen } from './store-settings-screen.tsx';

export type GroceriesParamList = {
  Groceries: undefined;
  GroceryCart: undefined;
  GroceryOrders: undefined;
  GroceryOrder: { orderId: string };
  GroceryDispute: { orderId: string };
  GroceryStore: undefined;
  StoreSettings: undefined;
  ImportCatalogue: undefined;
};

const householdAccess = { access: 'household', module: 'groceries' } as const;
const adminAccess = { access: 'manage_facilities', module: 'groceries' } as const;

export const groceriesScreens: ScreenDefinitions<GroceriesParamList> = {
  Groceries: {
    ...householdAccess,
    component: GroceriesScreen,
    titleKey: 'groceries.title',
    path: 'groceries',
  },
  GroceryCart: {
    ...householdAccess,
    component: CartScreen,
    titleKey: 'groceries.cart',
    path: 'groceries/cart',
  },
  // These stay available after a move-out and while the module is disabled.
  GroceryDispute: {
    access: 'payer',
    component: GroceryDisputeScreen,
    titleKey: 'groceries.dispute',
  },
  GroceryOrders: {
    access: 'payer',
    component: GroceryOrdersScreen,
    titleKey: 'groceries.myOrders',
    path: 'grocery-orders',
  },
  GroceryOrder: {
    access: 'payer',
    component: GroceryOrderScreen,
    titleKey: 'groceries.order',
    path: groceryOrderLink.pattern,
  },
  GroceryStore: {
    ...adminAccess,
    component: GroceryStoreScreen,
    titleKey: 'groceries.admin.title',
    path: 'admin/grocery-store',
  },
  StoreSettings: {
    ...adminAccess,
    component: StoreSettingsScreen,
    titleKey: 'groceries.admin.settings',
    path: 'admin/grocery-store/settings',
  },
  ImportCatalogue: {
    ...adminAccess,
    component: ImportCatalogueScreen,
    titleKey: 'groceries.admin.import',
    path: 'admin/grocery-store/import',
  },
};
