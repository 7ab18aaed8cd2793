import type { Dependencies } from '../../src/dependencies.ts';
import { addMilliseconds } from '../../src/infrastructure/clock.ts';
import type { HouseholdActor } from '../../src/infrastructure/http/actor.ts';
import type { Fakes } from '../create-development-server.ts';

export interface DemoMembers {
  admin: HouseholdActor;
  resident: HouseholdActor;
  neighbours: Record<'nils' | 'samira' | 'gunnel' | 'lukasz', HouseholdActor>;
}

/** Demo data is created through the use cases, so it follows the same rules as real data. */
export interface DemoContext extends DemoMembers {
  dependencies: Dependencies;
  fakes: Fakes;
}

/** Returns dependencies whose clock is `ageMs` behind, to create a record in the past. */
export function rewindClock(dependencies: Dependencies, ageMs: number): Dependencies {
  return {
    ...dependencies,
    clock: { now: () => addMilliseconds(dependencies.clock.now(), -ageMs) },
  };
}
