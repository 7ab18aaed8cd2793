import {
  cancelEventEndpoint,
  getEventEndpoint,
  setOwnSignUpEndpoint,
  type AssociationEvent,
} from '@brf/contract/modules/events';
import { useNavigation } from '@react-navigation/native';
import CalendarX from 'lucide-react-native/icons/calendar-x';
import CircleCheck from 'lucide-react-native/icons/circle-check';
import Clock from 'lucide-react-native/icons/clock';
import MapPin from 'lucide-react-native/icons/map-pin';
import Pencil from 'lucide-react-native/icons/pencil';
import UsersRound from 'lucide-react-native/icons/users-round';
import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useEndpointMutation } from '../../api/mutations.ts';
import { useRecordQuery } from '../../api/queries.ts';
import { useHasAccess } from '../../api/session-context.ts';
import { AddToCalendarButton } from '../../core/calendar-entries/add-to-calendar.tsx';
import { useFormatters } from '../../i18n/use-formatters.ts';
import { ScreenHeader } from '../../navigation/screen-header.tsx';
import { useRouteParams } from '../../navigation/use-route-params.ts';
import { ActionMenu, type MenuAction } from '../../ui/buttons/action-menu.tsx';
import { Button } from '../../ui/buttons/button.tsx';
import { Text } from '../../ui/content/text.tsx';
import { Notice } from '../../ui/feedback/notice.tsx';
import { ListGroup, ListRow } from '../../ui/lists/list-row.tsx';
import { QueryScreen } from '../../ui/screens/scroll-screen.tsx';
import { formatParticipants, isEventOpen } from './event-status.ts';
import { SignUpSheet } from './sign-up-sheet.tsx';

function OwnSignUpButton({ event }: { event: AssociationEvent }): ReactNode {
  const { t } = useTranslation();
  const [isSheetOpen, setIsSheetOpen] = useState(false);
  const setSignUp = useEndpointMutation(setOwnSignUpEndpoint);
  const isSignedUp = event.ownPersonCount > 0;
  const isFull = event.capacity !== null && event.participantCount >= event.capacity;

  return (
    <>
      {isFull && !isSignedUp ? (
        <Notice tone="warning" message={t('events.full')} />
      ) : (
        <Button
          label={t(isSignedUp ? 'events.changeSignUp' : 'events.signUp')}
          onPress={() => setIsSheetOpen(true)}
        />
      )}
      {isSheetOpen && (
        <SignUpSheet
          title={t('events.signUpTitle')}
          personCount={event.ownPersonCount}
          onSave={(personCount) => setSignUp({ eventId: event.id, personCount })}
          onClose={() => setIsSheetOpen(false)}
        />
      )}
    </>
  );
}

function EventMenu({ eventId }: { eventId: string }): ReactNode {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const cancelEvent = useEndpointMutation(cancelEventEndpoint);
  const actions: MenuAction[] = [
    {
      label: t('common.edit'),
      icon: Pencil,
      onPress: () => navigation.navigate('EditEvent', { eventId }),
    },
    {
      label: t('events.cancel'),
      icon: CalendarX,
      confirmation: t('events.cancelQuestion'),
      onPress: () => cancelEvent({ eventId }),
    },
  ];
  return <ActionMenu title={t('events.options')} actions={actions} />;
}

function EventDetails({ event }: { event: AssociationEvent }): ReactNode {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { formatPeriod } = useFormatters();
  const canManage = useHasAccess('manage_content');
  const { id: eventId, title, description, location, startsAt, endsAt, ownPersonCount } = event;
  const isOpen = isEventOpen(event);

  return (
    <>
      <ScreenHeader
        title={t('events.event')}
        action={canManage && isOpen && <EventMenu eventId={eventId} />}
      />
      <Text variant="title">{title}</Text>
      {!isOpen && (
        <Notice
          tone={event.isCancelled ? 'danger' : 'neutral'}
          message={t(event.isCancelled ? 'events.isCancelled' : 'events.hasEnded')}
        />
      )}
      {isOpen && ownPersonCount > 0 && (
        <Notice
          tone="primary"
          icon={CircleCheck}
          message={t('events.ownSignUp', { count: ownPersonCount })}
        />
      )}
      <ListGroup>
        <ListRow icon={Clock} title={formatPeriod(startsAt, endsAt)} />
        {location !== '' && <ListRow icon={MapPin} title={location} />}
        {event.hasSignUp && (
          <ListRow
            icon={UsersRound}
            title={formatParticipants(t, event)}
            onPress={
              canManage ? () => navigation.navigate('EventParticipants', { eventId }) : undefined
            }
          />
        )}
      </ListGroup>
      {description !== '' && <Text selectable>{description}</Text>}
      {isOpen && (
        <AddToCalendarButton entry={{ title, startsAt, endsAt, location, notes: description }} />
      )}
    </>
  );
}

export function EventScreen(): ReactNode {
  const { eventId } = useRouteParams<'Event'>();
  const hasHousehold = useHasAccess('household');
  const query = useRecordQuery(getEventEndpoint, { eventId }, eventId);
  return (
    <QueryScreen
      query={query}
      renderFooter={(event) =>
        hasHousehold && event.hasSignUp && isEventOpen(event) && <OwnSignUpButton event={event} />
      }
    >
      {(event) => <EventDetails event={event} />}
    </QueryScreen>
  );
}
