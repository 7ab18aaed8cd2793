import type { ScreenDefinitions } from '../../navigation/screen-definition.ts';
import { CartScreen } from './cart-screen.tsx';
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
  GroceryStore: undefined;
  StoreSettings: undefined;
  ImportCatalogue: undefined;
};

const household = { access: 'household', module: 'groceries' } as const;
const admin = { access: 'admin', module: 'groceries' } as const;

export const groceriesScreens: ScreenDefinitions<GroceriesParamList> = {
  Groceries: {
    ...household,
    component: GroceriesScreen,
    titleKey: 'groceries.title',
    path: 'groceries',
  },
  GroceryCart: {
    ...household,
    component: CartScreen,
    titleKey: 'groceries.cart',
    path: 'groceries/cart',
  },
  GroceryOrders: {
    ...household,
    component: GroceryOrdersScreen,
    titleKey: 'groceries.myOrders',
    path: 'grocery-orders',
  },
  GroceryOrder: {
    ...household,
    component: GroceryOrderScreen,
    titleKey: 'groceries.order',
    path: 'grocery-orders/:orderId',
  },
  GroceryStore: {
    ...admin,
    component: GroceryStoreScreen,
    titleKey: 'groceries.admin.title',
    path: 'admin/grocery-store',
  },
  StoreSettings: {
    ...admin,
    component: StoreSettingsScreen,
    titleKey: 'groceries.admin.settings',
    path: 'admin/grocery-store/settings',
  },
  ImportCatalogue: {
    ...admin,
    component: ImportCatalogueScreen,
    titleKey: 'groceries.admin.import',
    path: 'admin/grocery-store/import',
  },
};
