import { getApartmentEndpoint } from '@brf/contract/core/households';
import {
  downloadApartmentExtractEndpoint,
  getApartmentRegisterEndpoint,
  type Pledge,
} from '@brf/contract/core/registers';
import { useNavigation } from '@react-navigation/native';
import UsersRound from 'lucide-react-native/icons/users-round';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useEndpointQuery } from '../../api/queries.ts';
import { useHasAccess } from '../../api/session-context.ts';
import { joinDetails } from '../../i18n/join-details.ts';
import { useFormatters } from '../../i18n/use-formatters.ts';
import { useRouteParams } from '../../navigation/use-route-params.ts';
import { Button } from '../../ui/buttons/button.tsx';
import { Section } from '../../ui/content/section.tsx';
import { Caption } from '../../ui/content/text.tsx';
import { EmptyState } from '../../ui/feedback/empty-state.tsx';
import { QueryView } from '../../ui/feedback/query-view.tsx';
import { ListGroup, ListRow } from '../../ui/lists/list-row.tsx';
import { QueryScreen } from '../../ui/screens/scroll-screen.tsx';
import { useOpenFile } from '../files/use-open-file.ts';
import { ApartmentCard } from '../households/apartment-card.tsx';
import { ApartmentHeading } from '../households/apartment-heading.tsx';
import { EntryRow } from './apartment-persons.tsx';

function PledgesSection({
  apartmentId,
  pledges,
}: {
  apartmentId: string;
  pledges: Pledge[];
}): ReactNode {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { formatDate } = useFormatters();
  const canManage = useHasAccess('manage_registers');
  const addAction = {
    label: t('registers.addPledge'),
    onPress: () => navigation.navigate('NewPledge', { apartmentId }),
  };
  return (
    <Section title={t('registers.pledges')} action={canManage ? addAction : undefined}>
      {pledges.length === 0 ? (
        <Caption>{t('registers.noPledges')}</Caption>
      ) : (
        <ListGroup>
          {pledges.map(({ id: pledgeId, lender, reference, pledgedOn, releasedOn }) => (
            <ListRow
              key={pledgeId}
              title={lender}
              subtitle={joinDetails(
                reference,
                formatDate(pledgedOn),
                releasedOn && t('registers.released', { date: formatDate(releasedOn) }),
              )}
              onPress={
                canManage ? () => navigation.navigate('EditPledge', { pledgeId }) : undefined
              }
            />
          ))}
        </ListGroup>
      )}
    </Section>
  );
}

export function ApartmentRegisterScreen(): ReactNode {
  const { t } = useTranslation();
  const { apartmentId } = useRouteParams<'ApartmentRegister'>();
  const apartmentQuery = useEndpointQuery(getApartmentEndpoint, { apartmentId });
  const registerQuery = useEndpointQuery(getApartmentRegisterEndpoint, { apartmentId });
  const openExtract = useOpenFile(downloadApartmentExtractEndpoint);
  return (
    <QueryScreen
      query={apartmentQuery}
      onRefresh={registerQuery.refetch}
      renderFooter={() => (
        <Button
          label={t('registers.extract')}
          onPress={() => openExtract({ apartmentId }, `${t('registers.extract')}.pdf`)}
          requiresConnection
        />
      )}
    >
      {(apartment) => (
        <>
          <ApartmentCard apartment={apartment} />
          <QueryView query={registerQuery}>
            {({ pledges }) => <PledgesSection apartmentId={apartmentId} pledges={pledges} />}
          </QueryView>
        </>
      )}
    </QueryScreen>
  );
}

export function ApartmentHistoryScreen(): ReactNode {
  const { t } = useTranslation();
  const { apartmentId } = useRouteParams<'ApartmentHistory'>();
  const query = useEndpointQuery(getApartmentRegisterEndpoint, { apartmentId });
  return (
    <QueryScreen query={query}>
      {({ households, entries }) => {
        const otherEntries = entries.filter(
          ({ householdId }) => !households.some(({ id }) => id === householdId),
        );
        return (
          <>
            <ApartmentHeading apartmentId={apartmentId} />
            {otherEntries.length === 0 ? (
              <EmptyState
                icon={UsersRound}
                title={t('registers.noHistory')}
                message={t('registers.noHistoryHint')}
              />
            ) : (
              <ListGroup>
                {otherEntries.map((entry) => (
                  <EntryRow key={entry.id} entry={entry} />
                ))}
              </ListGroup>
            )}
          </>
        );
      }}
    </QueryScreen>
  );
}
