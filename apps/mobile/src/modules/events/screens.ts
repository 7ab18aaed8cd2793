import { eventLink } from '@brf/contract/modules/events';
import type { ScreenDefinitions } from '../../navigation/screen-definition.ts';
import { EditEventScreen, NewEventScreen } from './event-form-screens.tsx';
import { EventParticipantsScreen } from './event-participants-screen.tsx';
import { EventScreen } from './event-screen.tsx';
import { EventsScreen } from './events-screen.tsx';

export type EventsParamList = {
  Event: { eventId: string };
  Events: undefined;
  NewEvent: undefined;
  EditEvent: { eventId: string };
  EventParticipants: { eventId: string };
};

export const eventsScreens: ScreenDefinitions<EventsParamList> = {
  Event: {
    component: EventScreen,
    titleKey: 'events.event',
    path: eventLink.pattern,
    access: 'resident',
    module: 'events',
  },
  Events: {
    component: EventsScreen,
    titleKey: 'events.title',
    path: 'admin/events',
    access: 'manage_content',
    module: 'events',
  },
  NewEvent: {
    component: NewEventScreen,
    titleKey: 'events.new',
    path: 'admin/events/new',
    access: 'manage_content',
    module: 'events',
  },
  EditEvent: {
    component: EditEventScreen,
    titleKey: 'events.edit',
    path: 'admin/events/:eventId/edit',
    access: 'manage_content',
    module: 'events',
  },
  EventParticipants: {
    component: EventParticipantsScreen,
    titleKey: 'events.participants',
    path: 'admin/events/:eventId/participants',
    access: 'manage_content',
    module: 'events',
  },
};
