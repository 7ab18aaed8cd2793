import ShoppingBasket from 'lucide-react-native/icons/shopping-basket';
import type { GroupedMenuItem } from '../../navigation/screen-definition.ts';

export const groceriesMenuItems: GroupedMenuItem[] = [
  {
    group: 'neighbourhood',
    screen: 'Groceries',
    titleKey: 'groceries.title',
    icon: ShoppingBasket,
  },
  {
    group: 'property',
    screen: 'GroceryStore',
    titleKey: 'groceries.admin.title',
    icon: ShoppingBasket,
  },
];
