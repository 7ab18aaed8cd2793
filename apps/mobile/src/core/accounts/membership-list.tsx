import { switchMembershipEndpoint } from '@brf/contract/core/accounts';
import Building from 'lucide-react-native/icons/building';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useEndpointMutation } from '../../api/mutations.ts';
import { useSession } from '../../api/session-context.ts';
import { joinDetails } from '../../i18n/join-details.ts';
import { getLabelKey } from '../../i18n/label-key.ts';
import { useFormatters } from '../../i18n/use-formatters.ts';
import { Badge } from '../../ui/content/badge.tsx';
import { ListGroup, ListRow } from '../../ui/lists/list-row.tsx';

export function MembershipList(): ReactNode {
  const { t } = useTranslation();
  const { formatDate } = useFormatters();
  const session = useSession();
  const switchMembership = useEndpointMutation(switchMembershipEndpoint);
  return (
    <ListGroup>
      {session.memberships.map(
        ({ id, associationName, apartmentNumber, role, moveInDate, isActive }) => {
          const isSelectable = isActive || role === 'former_resident';
          const isCurrent = id === session.membership?.id;
          return (
            <ListRow
              key={id}
              icon={Building}
              title={associationName}
              subtitle={joinDetails(
                apartmentNumber && t('common.apartment', { apartmentNumber }),
                !isSelectable && moveInDate
                  ? t('accounts.accessFrom', { date: formatDate(moveInDate) })
                  : t(getLabelKey(`associations.roles.${role}`)),
              )}
              trailing={isCurrent ? <Badge label={t('accounts.currentMembership')} /> : undefined}
              onPress={
                isSelectable && !isCurrent
                  ? () => switchMembership({ membershipId: id })
                  : undefined
              }
            />
          );
        },
      )}
    </ListGroup>
  );
}
