import type { Known } from '@brf/contract/protocol/unknown-values';
import type { HomeTask } from '@brf/contract/workflows/home';
import type { Dependencies } from '../../dependencies.ts';
import type { Database, Transaction } from '../../infrastructure/database/database.ts';
import type { MemberActor } from '../../infrastructure/http/actor.ts';
import type { Router } from '../../infrastructure/http/router.ts';
import type { MembershipRow } from '../accounts/memberships.ts';
import type { EndedHousehold } from '../households/household-succession.ts';
import type { BoardTask, BoardTaskContext } from './board-tasks.ts';
import type { CalendarEntry, CalendarRange } from './calendar-entries.ts';
import type { PendingRecords, PendingScope } from './pending-records.ts';
import type { PersonalDataRules } from './personal-data-rules.ts';

/** A step in the transaction of the workflow that ends `subject`. */
type EndStep<Subject> = (
  transaction: Transaction,
  dependencies: Dependencies,
  subject: Subject,
) => Promise<void>;

/** What the server and the workflows need from a feature. Every field is required: null means none. */
export interface FeatureDefinition {
  registerRoutes: ((router: Router, dependencies: Dependencies) => void) | null;
  registerJobs: ((dependencies: Dependencies) => Promise<void>) | null;
  /** Returns what overlaps `range` in the actor's own calendar. A disabled module's is not called. */
  listCalendarEntries:
    | ((
        dependencies: Dependencies,
        actor: MemberActor,
        range: CalendarRange,
      ) => Promise<CalendarEntry[]>)
    | null;
  /** Returns the queries for what is unfinished in `scope`, without executing them. */
  listPendingRecords: ((database: Database, scope: PendingScope) => PendingRecords[]) | null;
  /** Returns what waits for the officer in `context`, and checks their permission. A disabled module's is not called. */
  listBoardTasks: ((database: Database, context: BoardTaskContext) => Promise<BoardTask[]>) | null;
  /** Stops what depends on a household, including its consents. Its memberships end afterwards. */
  endHousehold: EndStep<EndedHousehold> | null;
  /** Stops what depends on a membership, including its consents. */
  endMembership: EndStep<MembershipRow> | null;
  personalDataRules: PersonalDataRules | null;
}

/** The external services that an operator can leave unconfigured. */
export type OptionalService = 'lockService' | 'paymentProvider';

/** A feature that an association can enable. Its steps also run while it is disabled. */
export interface ModuleDefinition extends FeatureDefinition {
  /** The module cannot be enabled without it. */
  requiredService: OptionalService | null;
  /** Returns what waits for the actor on Home. A disabled module's is not called. */
  listHomeTasks: ((database: Database, actor: MemberActor) => Promise<Known<HomeTask>[]>) | null;
  /** Stops what must not continue while the module is disabled. It receives the association's id. */
  disableModule: EndStep<string> | null;
}
