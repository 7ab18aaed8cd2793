import ShoppingBasket from 'lucide-react-native/icons/shopping-basket';
import type { MenuItem } from '../../navigation/screen-definition.ts';

export const groceriesHomeTiles: MenuItem[] = [
  { screen: 'Groceries', titleKey: 'groceries.title', icon: ShoppingBasket },
];

export const groceriesAdminItems: MenuItem[] = [
  { screen: 'GroceryStore', titleKey: 'groceries.admin.title', icon: ShoppingBasket },
];
