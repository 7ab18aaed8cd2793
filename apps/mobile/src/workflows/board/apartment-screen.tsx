import {
  createApartmentInviteEndpoint,
  deleteApartmentEndpoint,
  getApartmentEndpoint,
} from '@brf/contract/core/households';
import { getMoveOutEndpoint } from '@brf/contract/workflows/move-out';
import { useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useEndpointMutation } from '../../api/mutations.ts';
import { useEndpointQuery } from '../../api/queries.ts';
import { useHasAccess } from '../../api/session-context.ts';
import { ApartmentHeading } from '../../core/households/apartment-heading.tsx';
import { HouseholdSections } from '../../core/households/household-sections.tsx';
import { InviteButton } from '../../core/households/invite-button.tsx';
import { ApartmentPersonsSections } from '../../core/registers/apartment-persons.tsx';
import { registersApartmentItems } from '../../core/registers/menu-items.ts';
import { applicationsApartmentItems } from '../../modules/applications/menu-items.ts';
import { documentsApartmentItems } from '../../modules/documents/menu-items.ts';
import { faultsApartmentItems } from '../../modules/faults/menu-items.ts';
import { messagesApartmentItems } from '../../modules/messages/menu-items.ts';
import { spacesApartmentItems } from '../../modules/spaces/menu-items.ts';
import { Menu } from '../../navigation/menu.tsx';
import { useRouteParams } from '../../navigation/use-route-params.ts';
import { Button } from '../../ui/buttons/button.tsx';
import { Notice } from '../../ui/feedback/notice.tsx';
import { DeleteButton } from '../../ui/form/delete-button.tsx';
import { QueryScreen } from '../../ui/screens/scroll-screen.tsx';
import { accountingApartmentItems } from '../accounting/menu-items.ts';
import { ScheduledMoveOutNotice } from '../move-out/scheduled-move-out-notice.tsx';
import { ApartmentSubletsSection } from '../sublets/sublet-sections.tsx';

const apartmentItems = [
  ...accountingApartmentItems,
  ...messagesApartmentItems,
  ...applicationsApartmentItems,
  ...spacesApartmentItems,
  ...faultsApartmentItems,
  ...documentsApartmentItems,
  ...registersApartmentItems,
];

export function ApartmentScreen(): ReactNode {
  const { t } = useTranslation();
  const canManage = useHasAccess('manage_registers');
  const navigation = useNavigation();
  const { apartmentId } = useRouteParams<'Apartment'>();
  const query = useEndpointQuery(getApartmentEndpoint, { apartmentId });
  const moveOutDate = useEndpointQuery(getMoveOutEndpoint, { apartmentId }).data?.scheduledDate;
  const createInvite = useEndpointMutation(createApartmentInviteEndpoint);
  const deleteApartment = useEndpointMutation(deleteApartmentEndpoint);
  const moveOutAction = {
    label: t('moveOut.register'),
    onPress: () => navigation.navigate('MoveOut', { apartmentId }),
  };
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
          <ApartmentHeading apartmentId={apartmentId} />
          {moveOutDate && <ScheduledMoveOutNotice apartmentId={apartmentId} date={moveOutDate} />}
          {canManage && apartment.household.isAbandoned && (
            <Notice tone="warning" message={t('households.abandoned')} action={moveOutAction} />
          )}
          <ApartmentPersonsSections apartmentId={apartmentId} />
          <Menu items={apartmentItems} params={{ apartmentId }} />
          <HouseholdSections household={apartment.household} canRevokeInvites={canManage} />
          {apartment.memberCount > 0 && <Notice message={t('households.householdInvitesItself')} />}
          <ApartmentSubletsSection
            apartmentId={apartmentId}
            hasOwnerJoined={apartment.memberCount > 0}
          />
          {canManage && moveOutDate === null && <Button variant="danger" {...moveOutAction} />}
          {canManage &&
            moveOutDate === null &&
            apartment.memberCount === 0 &&
            !apartment.household.isAbandoned && (
              <DeleteButton
                label={t('households.deleteApartment')}
                question={t('households.deleteQuestion')}
                onDelete={() => deleteApartment({ apartmentId })}
              />
            )}
        </>
      )}
    </QueryScreen>
  );
}
