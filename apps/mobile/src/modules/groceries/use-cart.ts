import { cartItemSchema, MAX_CART_ITEM_COUNT } from '@brf/contract/modules/groceries';
import { useTranslation } from 'react-i18next';
import { toast } from 'sonner-native';
import { z } from 'zod';
import { useStoredValue } from '../../api/use-stored-value.ts';

const cartSchema = z.array(cartItemSchema.extend({ name: z.string() }));

/** `priceOre` is the price when the resident added the product, and is used to detect a later change. */
export type CartItem = z.infer<typeof cartSchema>[number];

interface Cart {
  items: CartItem[];
  isLoaded: boolean;
  /** Adds or replaces the given items. A quantity of 0 removes one. */
  putItems: (items: CartItem[]) => Promise<void>;
  clearCart: () => Promise<void>;
}

export function useCart(supplierId: string): Cart {
  const { t } = useTranslation();
  const { value, storeValue } = useStoredValue(`grocery-cart:${supplierId}`, cartSchema);
  const items = value ?? [];

  async function putItems(changedItems: CartItem[]): Promise<void> {
    const itemsBySku = new Map([...items, ...changedItems].map((item) => [item.sku, item]));
    const newItems = [...itemsBySku.values()].filter(({ quantity }) => quantity > 0);
    if (newItems.length > MAX_CART_ITEM_COUNT) {
      toast.error(t('groceries.cartFull', { limit: MAX_CART_ITEM_COUNT }));
    } else {
      await storeValue(newItems);
    }
  }

  return { items, isLoaded: value !== undefined, putItems, clearCart: () => storeValue(null) };
}
