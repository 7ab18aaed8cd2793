import {
  cancelEventEndpoint,
  createEventEndpoint,
  getEventEndpoint,
  listEventsEndpoint,
  listSignUpsEndpoint,
  setHouseholdSignUpEndpoint,
  setOwnSignUpEndpoint,
  updateEventEndpoint,
} from '@brf/contract/modules/events';
import type { Dependencies } from '../../dependencies.ts';
import type { Router } from '../../infrastructure/http/router.ts';
import { cancelEvent, createEvent, updateEvent } from './edit-events.ts';
import { getEvent, listEvents } from './read-events.ts';
import { listSignUps, setHouseholdSignUp, setOwnSignUp } from './sign-ups.ts';

export function registerEventsRoutes(router: Router, dependencies: Dependencies): void {
  router.registerRoute(listEventsEndpoint, ({ actor, input }) =>
    listEvents(dependencies, actor, input),
  );
  router.registerRoute(getEventEndpoint, ({ actor, input }) =>
    getEvent(dependencies.database, dependencies.clock.now(), actor, input.eventId),
  );
  router.registerRoute(createEventEndpoint, ({ actor, input }) =>
    createEvent(dependencies, actor, input),
  );
  router.registerRoute(updateEventEndpoint, ({ actor, input }) =>
    updateEvent(dependencies, actor, input),
  );
  router.registerRoute(cancelEventEndpoint, ({ actor, input }) =>
    cancelEvent(dependencies, actor, input.eventId),
  );
  router.registerRoute(setOwnSignUpEndpoint, ({ actor, input }) =>
    setOwnSignUp(dependencies, actor, input),
  );
  router.registerRoute(listSignUpsEndpoint, ({ actor, input }) =>
    listSignUps(dependencies, actor, input),
  );
  router.registerRoute(setHouseholdSignUpEndpoint, ({ actor, input }) =>
    setHouseholdSignUp(dependencies, actor, input),
  );
}
