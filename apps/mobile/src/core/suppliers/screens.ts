import type { SupplierFields } from '@brf/contract/core/suppliers';
import type { ScreenDefinitions } from '../../navigation/screen-definition.ts';
import { EditServiceScreen } from './edit-service-screen.tsx';
import { EditSupplierScreen, NewSupplierScreen } from './supplier-form-screens.tsx';
import { SupplierScreen } from './supplier-screen.tsx';
import { SuppliersScreen } from './suppliers-screen.tsx';

export type SuppliersParamList = {
  Suppliers: undefined;
  Supplier: { supplierId: string };
  NewSupplier: { category: SupplierFields['category'] };
  EditSupplier: { supplierId: string };
  /** Without `serviceId`, the form adds a service. */
  EditService: { supplierId: string; serviceId?: string };
};

const adminAccess = { access: 'manage_facilities', module: 'service-orders' } as const;

export const suppliersScreens: ScreenDefinitions<SuppliersParamList> = {
  Suppliers: {
    ...adminAccess,
    component: SuppliersScreen,
    titleKey: 'suppliers.title',
    path: 'admin/suppliers',
  },
  Supplier: {
    ...adminAccess,
    component: SupplierScreen,
    titleKey: 'suppliers.supplier',
    path: 'admin/suppliers/:supplierId',
  },
  EditService: { ...adminAccess, component: EditServiceScreen, titleKey: 'suppliers.priceList' },
  NewSupplier: {
    access: 'manage_facilities',
    component: NewSupplierScreen,
    titleKey: 'suppliers.add',
  },
  EditSupplier: {
    access: 'manage_facilities',
    component: EditSupplierScreen,
    titleKey: 'suppliers.edit',
  },
};
