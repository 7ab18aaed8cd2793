import type { ModuleName } from '@brf/contract/protocol/module-names';
import HandCoins from 'lucide-react-native/icons/hand-coins';
import ShoppingBag from 'lucide-react-native/icons/shopping-bag';
import ShoppingBasket from 'lucide-react-native/icons/shopping-basket';
import Wrench from 'lucide-react-native/icons/wrench';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useMembership, useSession } from '../../api/session-context.ts';
import { billingMenuItems } from '../../core/billing/menu-items.ts';
import { Menu } from '../../navigation/menu.tsx';
import type { MenuItem } from '../../navigation/screen-definition.ts';
import { Notice } from '../../ui/feedback/notice.tsx';

const orderMenuItems: (MenuItem & { module: ModuleName })[] = [
  { module: 'marketplace', screen: 'Payouts', titleKey: 'moveOut.payouts', icon: HandCoins },
  {
    module: 'marketplace',
    screen: 'PaidTrades',
    titleKey: 'marketplace.own.title',
    icon: ShoppingBag,
  },
  {
    module: 'service-orders',
    screen: 'ServiceOrders',
    titleKey: 'serviceOrders.title',
    icon: Wrench,
  },
  {
    module: 'groceries',
    screen: 'GroceryOrders',
    titleKey: 'groceries.title',
    icon: ShoppingBasket,
  },
];

/** A former resident has no Home, and reaches Payments from Me. */
export function FormerResidentSection(): ReactNode {
  const { t } = useTranslation();
  const { id, role, association } = useMembership();
  const isCancelled = useSession().memberships.some(
    (membership) => membership.id === id && membership.isCancelled,
  );
  if (role !== 'former_resident') {
    return null;
  }
  return (
    <>
      <Notice
        message={t(isCancelled ? 'moveOut.cancelledNotice' : 'moveOut.formerNotice', {
          associationName: association.name,
        })}
      />
      <Menu
        items={[
          ...billingMenuItems,
          ...orderMenuItems.filter(({ module }) => association.enabledModules.includes(module)),
        ]}
      />
    </>
  );
}
