import type { ProductFields } from '@brf/contract/modules/groceries/store';
import { formatAmount } from '@brf/contract/values/money';
import Trash2 from 'lucide-react-native/icons/trash-2';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { joinDetails } from '../../i18n/join-details.ts';
import { IconButton } from '../../ui/buttons/icon-button.tsx';
import { Notice } from '../../ui/feedback/notice.tsx';
import { ListGroup, ListRow } from '../../ui/lists/list-row.tsx';
import { QuantityControl } from './quantity-control.tsx';
import { useCart, type CartItem } from './use-cart.ts';

export interface CartLine {
  item: CartItem;
  /** Undefined if the store no longer has it. */
  product: ProductFields | undefined;
}

function CartRow({ supplierId, item, product }: CartLine & { supplierId: string }): ReactNode {
  const { t } = useTranslation();
  const { putItems } = useCart(supplierId);
  if (product === undefined) {
    return (
      <ListRow
        title={item.name}
        subtitle={t('groceries.unavailable')}
        trailing={
          <IconButton
            icon={Trash2}
            label={t('groceries.removeProduct', { name: item.name })}
            onPress={() => putItems([{ ...item, quantity: 0 }])}
          />
        }
      />
    );
  }
  const priceChange =
    product.priceOre !== item.priceOre &&
    t('groceries.previousPrice', { price: formatAmount(item.priceOre) });
  return (
    <ListRow
      title={product.name}
      subtitle={joinDetails(formatAmount(product.priceOre), priceChange)}
      trailing={<QuantityControl supplierId={supplierId} product={item} />}
    />
  );
}

export function CartLines({
  supplierId,
  lines,
}: {
  supplierId: string;
  lines: CartLine[];
}): ReactNode {
  const { t } = useTranslation();
  const hasChanges = lines.some(({ item, product }) => product?.priceOre !== item.priceOre);
  return (
    <>
      {hasChanges && <Notice tone="warning" message={t('groceries.cartChanged')} />}
      <ListGroup>
        {lines.map((line) => (
          <CartRow key={line.item.sku} supplierId={supplierId} {...line} />
        ))}
      </ListGroup>
    </>
  );
}
