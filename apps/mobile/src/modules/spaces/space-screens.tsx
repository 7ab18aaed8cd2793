import {
  deleteSpaceEndpoint,
  getSpaceEndpoint,
  listSpacesEndpoint,
  recordOfferAnswerEndpoint,
  type Space,
} from '@brf/contract/modules/spaces';
import { addDays } from '@brf/contract/values/dates';
import { formatAmount } from '@brf/contract/values/money';
import { useNavigation } from '@react-navigation/native';
import FileSpreadsheet from 'lucide-react-native/icons/file-spreadsheet';
import ListOrdered from 'lucide-react-native/icons/list-ordered';
import Plus from 'lucide-react-native/icons/plus';
import Settings from 'lucide-react-native/icons/settings';
import SquareParking from 'lucide-react-native/icons/square-parking';
import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useEndpointMutation } from '../../api/mutations.ts';
import { usePagedQuery, useRecordQuery } from '../../api/queries.ts';
import { ApartmentHeading } from '../../core/households/apartment-heading.tsx';
import { joinDetails } from '../../i18n/join-details.ts';
import { useFormatters } from '../../i18n/use-formatters.ts';
import { Menu } from '../../navigation/menu.tsx';
import type { MenuItem } from '../../navigation/screen-definition.ts';
import { ScreenHeader } from '../../navigation/screen-header.tsx';
import { useRouteParams } from '../../navigation/use-route-params.ts';
import { Button } from '../../ui/buttons/button.tsx';
import { Badge } from '../../ui/content/badge.tsx';
import { Caption, Text } from '../../ui/content/text.tsx';
import { DeleteButton } from '../../ui/form/delete-button.tsx';
import { SearchInput } from '../../ui/inputs/search-input.tsx';
import { Card } from '../../ui/layout.tsx';
import { ListGroup, ListRow } from '../../ui/lists/list-row.tsx';
import { PagedList } from '../../ui/lists/paged-list.tsx';
import { Screen } from '../../ui/screens/screen.tsx';
import { QueryScreen } from '../../ui/screens/scroll-screen.tsx';
import { ContractPeriod, formatSpaceName, OfferCard, spaceIcons } from './space-parts.tsx';

const menuItems: MenuItem[] = [
  { screen: 'SpaceQueues', titleKey: 'spaces.queues', icon: ListOrdered },
  { screen: 'ImportSpaces', titleKey: 'spaces.importSpaces', icon: FileSpreadsheet },
  { screen: 'SpaceSettings', titleKey: 'spaces.settings', icon: Settings },
];

function SpaceRow({ space }: { space: Space }): ReactNode {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { formatDate } = useFormatters();
  const [contract] = space.contracts;
  return (
    <ListRow
      icon={spaceIcons[space.type]}
      title={formatSpaceName(t, space)}
      subtitle={joinDetails(
        contract ? t('common.apartment', contract) : t('spaces.free'),
        contract?.endsOn && t('spaces.until', { date: formatDate(addDays(contract.endsOn, -1)) }),
        formatAmount(space.monthlyPriceOre),
      )}
      trailing={
        space.offer === null ? undefined : <Badge label={t('spaces.offered')} tone="warning" />
      }
      onPress={() => navigation.navigate('Space', { spaceId: space.id })}
    />
  );
}

export function SpacesScreen(): ReactNode {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const apartmentId = useRouteParams<'Spaces'>()?.apartmentId;
  const [search, setSearch] = useState('');
  const query = usePagedQuery(listSpacesEndpoint, { apartmentId, search });
  const header =
    apartmentId === undefined ? (
      <>
        <Menu items={menuItems} />
        <SearchInput onSearch={setSearch} />
      </>
    ) : (
      <ApartmentHeading apartmentId={apartmentId} />
    );
  return (
    <Screen>
      <PagedList
        query={query}
        layout="rows"
        header={header}
        isFiltered={search !== ''}
        renderItem={(space) => <SpaceRow space={space} />}
        empty={{ icon: SquareParking, title: t('spaces.empty'), message: t('spaces.emptyHint') }}
        floatingAction={{
          icon: Plus,
          label: t('spaces.add'),
          onPress: () => navigation.navigate('NewSpace'),
        }}
      />
    </Screen>
  );
}

export function SpaceScreen(): ReactNode {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { spaceId } = useRouteParams<'Space'>();
  const query = useRecordQuery(getSpaceEndpoint, { spaceId }, spaceId);
  const deleteSpace = useEndpointMutation(deleteSpaceEndpoint);
  const recordAnswer = useEndpointMutation(recordOfferAnswerEndpoint);
  return (
    <QueryScreen
      query={query}
      renderFooter={({ contracts }) =>
        contracts.every(({ endsOn }) => endsOn !== null) && (
          <Button
            label={t('spaces.assign')}
            onPress={() => navigation.navigate('AssignSpace', { spaceId })}
          />
        )
      }
    >
      {({ offer, contracts, ...space }) => (
        <>
          <ScreenHeader title={formatSpaceName(t, space)} />
          <ListGroup>
            <ListRow
              icon={spaceIcons[space.type]}
              title={t('spaces.perMonth', { amount: formatAmount(space.monthlyPriceOre) })}
              subtitle={joinDetails(
                contracts.length === 0 && t('spaces.free'),
                !space.isOffered && t('spaces.notOffered'),
                t('common.edit'),
              )}
              onPress={() => navigation.navigate('EditSpace', { spaceId })}
            />
          </ListGroup>
          {contracts.map((contract) => (
            <Card key={contract.id}>
              <Text variant="heading">{t('common.apartment', contract)}</Text>
              <ContractPeriod {...contract} />
              {contract.reason !== '' && <Caption>{contract.reason}</Caption>}
              <Button
                variant="secondary"
                label={t('spaces.changeEnd')}
                onPress={() =>
                  navigation.navigate('ContractEnd', { ...contract, contractId: contract.id })
                }
              />
            </Card>
          ))}
          {offer && (
            <OfferCard
              title={t('spaces.offeredTo', offer)}
              offer={{ ...offer, monthlyPriceOre: space.monthlyPriceOre }}
              onAnswer={(isAccepted) => recordAnswer({ offerId: offer.id, isAccepted })}
            />
          )}
          {contracts.length === 0 && (
            <DeleteButton
              question={t('spaces.deleteQuestion')}
              onDelete={() => deleteSpace({ spaceId })}
            />
          )}
        </>
      )}
    </QueryScreen>
  );
}
