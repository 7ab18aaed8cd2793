import type { Supplier } from '@brf/contract/core/suppliers';
import Droplets from 'lucide-react-native/icons/droplets';
import Hammer from 'lucide-react-native/icons/hammer';
import PaintRoller from 'lucide-react-native/icons/paint-roller';
import Plug from 'lucide-react-native/icons/plug';
import ShoppingBasket from 'lucide-react-native/icons/shopping-basket';
import Sparkles from 'lucide-react-native/icons/sparkles';
import Truck from 'lucide-react-native/icons/truck';
import Wrench from 'lucide-react-native/icons/wrench';
import type { IconSource } from '../../ui/content/icon.tsx';

export const categoryIcons: Record<Supplier['category'], IconSource> = {
  cleaning: Sparkles,
  carpentry: Hammer,
  plumbing: Droplets,
  electrical: Plug,
  painting: PaintRoller,
  moving: Truck,
  other: Wrench,
  unknown: Wrench,
  groceries: ShoppingBasket,
};
