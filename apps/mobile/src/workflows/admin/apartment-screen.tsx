import { createApartmentInviteEndpoint, getApartmentEndpoint } from '@brf/contract/core/households';
import { getMoveOutEndpoint } from '@brf/contract/workflows/move-out';
import { useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useEndpointMutation } from '../../api/mutations.ts';
import { useEndpointQuery } from '../../api/queries.ts';
import { RequiresAccess } from '../../api/requires-access.tsx';
import { useHasAccess } from '../../api/session-context.ts';
import { HouseholdSections } from '../../core/households/household-sections.tsx';
import { InviteButton } from '../../core/households/invite-button.tsx';
import { useFormatters } from '../../i18n/use-formatters.ts';
import { useRouteParams } from '../../navigation/use-route-params.ts';
import { Button } from '../../ui/buttons/button.tsx';
import { Notice } from '../../ui/feedback/notice.tsx';
import { Card } from '../../ui/layout.tsx';
import { DetailRow } from '../../ui/lists/detail-row.tsx';
import { QueryScreen } from '../../ui/screens/scroll-screen.tsx';
import { ScheduledMoveOutNotice } from '../move-out/scheduled-move-out-notice.tsx';
import { ApartmentSubletsSection } from '../sublets/sublet-sections.tsx';

export function ApartmentScreen(): ReactNode {
  const { t } = useTranslation();
  const canManage = useHasAccess('manage_registers');
  const navigation = useNavigation();
  const { formatDate } = useFormatters();
  const { apartmentId } = useRouteParams<'Apartment'>();
  const query = useEndpointQuery(getApartmentEndpoint, { apartmentId });
  const moveOutDate = useEndpointQuery(getMoveOutEndpoint, { apartmentId }).data?.scheduledDate;
  const createInvite = useEndpointMutation(createApartmentInviteEndpoint);
  return (
    <QueryScreen
      query={query}
      renderFooter={({ memberCount }) =>
        canManage &&
        memberCount === 0 && (
          <InviteButton
            label={t('households.inviteHousehold')}
            createInvite={(id) => createInvite({ id, apartmentId })}
          />
        )
      }
    >
      {(apartment) => (
        <>
          {moveOutDate && <ScheduledMoveOutNotice apartmentId={apartmentId} date={moveOutDate} />}
          <Card>
            <DetailRow label={t('households.apartmentNumber')} value={apartment.apartmentNumber} />
            <DetailRow
              label={t('households.streetAddress')}
              value={apartment.streetAddress || '–'}
            />
            <DetailRow
              label={t('households.nationalNumber')}
              value={apartment.nationalApartmentNumber || '–'}
            />
            <DetailRow
              label={t('households.moveInDate')}
              value={formatDate(apartment.moveInDate)}
            />
            <RequiresAccess access="manage_registers">
              <Button
                variant="secondary"
                label={t('common.edit')}
                onPress={() => navigation.navigate('EditApartment', { apartmentId })}
              />
            </RequiresAccess>
          </Card>
          <HouseholdSections household={apartment.household} canRevokeInvites={canManage} />
          {apartment.memberCount > 0 && <Notice message={t('households.householdInvitesItself')} />}
          <ApartmentSubletsSection
            apartmentId={apartmentId}
            hasOwnerJoined={apartment.memberCount > 0}
          />
          {moveOutDate === null && (
            <RequiresAccess access="manage_registers">
              <Button
                variant="danger"
                label={t('moveOut.register')}
                onPress={() => navigation.navigate('MoveOut', { apartmentId })}
              />
            </RequiresAccess>
          )}
        </>
      )}
    </QueryScreen>
  );
}
