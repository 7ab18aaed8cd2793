import { MAX_ITEM_QUANTITY } from '@brf/contract/modules/groceries';
import CirclePlus from 'lucide-react-native/icons/circle-plus';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { IconButton } from '../../ui/buttons/icon-button.tsx';
import { useFeedback } from '../../ui/feedback/use-feedback.ts';
import { Stepper } from '../../ui/inputs/stepper.tsx';
import { useCart, type CartItem } from './use-cart.ts';

interface QuantityControlProps {
  supplierId: string;
  product: Omit<CartItem, 'quantity'>;
}

/** Edits the product's quantity in the cart. */
export function QuantityControl({ supplierId, product }: QuantityControlProps): ReactNode {
  const { t } = useTranslation();
  const { showError } = useFeedback();
  const { items, putItems } = useCart(supplierId);
  const { sku, name, priceOre } = product;
  const cartItem = items.find((item) => item.sku === sku);

  function setQuantity(quantity: number): void {
    putItems([{ sku, name, priceOre, quantity }]).catch(showError);
  }

  return cartItem === undefined ? (
    <IconButton
      icon={CirclePlus}
      colour="primary"
      label={t('groceries.addProduct', { name })}
      onPress={() => setQuantity(1)}
    />
  ) : (
    <Stepper
      label={name}
      value={cartItem.quantity}
      min={0}
      max={MAX_ITEM_QUANTITY}
      onChange={setQuantity}
    />
  );
}
