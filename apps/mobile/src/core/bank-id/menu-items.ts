import { getBankIdLinkEndpoint } from '@brf/contract/core/bank-id';
import ShieldCheck from 'lucide-react-native/icons/shield-check';
import { useEndpointQuery } from '../../api/queries.ts';
import type { MenuItem } from '../../navigation/screen-definition.ts';

export function useBankIdSettingsItems(): MenuItem[] {
  const link = useEndpointQuery(getBankIdLinkEndpoint, {}).data;
  return link?.isAvailable || link?.linkedAt
    ? [{ screen: 'BankId', titleKey: 'bankId.title', icon: ShieldCheck }]
    : [];
}
