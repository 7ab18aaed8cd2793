import {
  cancelGymSubscriptionEndpoint,
  endGymSubscriptionEndpoint,
  getGymEndpoint,
  listGymSubscribersEndpoint,
  setGymPriceEndpoint,
  startGymSubscriptionEndpoint,
} from '@brf/contract/modules/gym';
import type { Dependencies } from '../../dependencies.ts';
import type { Router } from '../../infrastructure/http/router.ts';
import { setGymPrice } from './set-gym-price.ts';
import {
  cancelGymSubscription,
  getGym,
  listGymSubscribers,
  startGymSubscription,
} from './subscriptions.ts';

export function registerGymRoutes(router: Router, dependencies: Dependencies): void {
  router.registerRoute(getGymEndpoint, ({ actor }) => getGym(dependencies.database, actor));
  router.registerRoute(startGymSubscriptionEndpoint, ({ actor, input }) =>
    startGymSubscription(dependencies, actor, input.priceOre),
  );
  router.registerRoute(cancelGymSubscriptionEndpoint, ({ actor }) =>
    cancelGymSubscription(dependencies, actor, actor.membershipId),
  );
  router.registerRoute(endGymSubscriptionEndpoint, ({ actor, input }) =>
    cancelGymSubscription(dependencies, actor, input.membershipId),
  );
  router.registerRoute(setGymPriceEndpoint, ({ actor, input }) =>
    setGymPrice(dependencies, actor, input.priceOre),
  );
  router.registerRoute(listGymSubscribersEndpoint, ({ actor, input }) =>
    listGymSubscribers(dependencies, actor, input.cursor),
  );
}
