import {
  getEventEndpoint,
  listSignUpsEndpoint,
  setHouseholdSignUpEndpoint,
  type AssociationEvent,
} from '@brf/contract/modules/events';
import type { EndpointOutput } from '@brf/contract/protocol/endpoint';
import UserRoundPlus from 'lucide-react-native/icons/user-round-plus';
import UsersRound from 'lucide-react-native/icons/users-round';
import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useEndpointMutation } from '../../api/mutations.ts';
import { usePagedQuery, useRecordQuery } from '../../api/queries.ts';
import {
  formatHousehold,
  HouseholdSheet,
  type HouseholdChoice,
} from '../../core/households/household-field.tsx';
import { joinDetails } from '../../i18n/join-details.ts';
import { useRouteParams } from '../../navigation/use-route-params.ts';
import { Caption, Text } from '../../ui/content/text.tsx';
import { Column } from '../../ui/layout.tsx';
import { ListRow } from '../../ui/lists/list-row.tsx';
import { PagedList, type PagedQueryState } from '../../ui/lists/paged-list.tsx';
import { Screen } from '../../ui/screens/screen.tsx';
import { ScreenLoader } from '../../ui/screens/scroll-screen.tsx';
import { formatParticipants, isEventOpen } from './event-status.ts';
import { SignUpSheet } from './sign-up-sheet.tsx';

interface ParticipantListProps {
  event: AssociationEvent;
  query: PagedQueryState<EndpointOutput<typeof listSignUpsEndpoint>['items'][number]>;
}

function ParticipantList({ event, query }: ParticipantListProps): ReactNode {
  const { t } = useTranslation();
  const eventId = event.id;
  const setSignUp = useEndpointMutation(setHouseholdSignUpEndpoint);
  const [isChoosing, setIsChoosing] = useState(false);
  const [household, setHousehold] = useState<HouseholdChoice | null>(null);
  const isOpen = isEventOpen(event);

  const header = (
    <Column>
      <Text variant="heading">{event.title}</Text>
      <Caption>{formatParticipants(t, event)}</Caption>
    </Column>
  );
  const addAction = {
    icon: UserRoundPlus,
    label: t('events.signUpHousehold'),
    onPress: () => setIsChoosing(true),
  };
  return (
    <Screen>
      <PagedList
        query={query}
        layout="rows"
        header={header}
        renderItem={(signUp) => (
          <ListRow
            title={formatHousehold(t, signUp)}
            subtitle={joinDetails(
              t('events.personCount', { count: signUp.personCount }),
              !signUp.hasApp && t('households.withoutApp'),
            )}
            onPress={isOpen ? () => setHousehold({ ...signUp, id: signUp.householdId }) : undefined}
          />
        )}
        empty={{
          icon: UsersRound,
          title: t('events.noParticipants'),
          message: t('events.noParticipantsHint'),
        }}
        floatingAction={isOpen ? addAction : undefined}
      />
      {isChoosing && (
        <HouseholdSheet onChoose={setHousehold} onClose={() => setIsChoosing(false)} />
      )}
      {household !== null && (
        <SignUpSheet
          title={formatHousehold(t, household)}
          personCount={
            query.data?.find(({ householdId }) => householdId === household.id)?.personCount ?? 0
          }
          onSave={(personCount) => setSignUp({ eventId, householdId: household.id, personCount })}
          onClose={() => setHousehold(null)}
        />
      )}
    </Screen>
  );
}

export function EventParticipantsScreen(): ReactNode {
  const { eventId } = useRouteParams<'EventParticipants'>();
  const query = useRecordQuery(getEventEndpoint, { eventId }, eventId);
  const signUpsQuery = usePagedQuery(listSignUpsEndpoint, { eventId });
  return (
    <ScreenLoader query={query}>
      {(event) => <ParticipantList event={event} query={signUpsQuery} />}
    </ScreenLoader>
  );
}
