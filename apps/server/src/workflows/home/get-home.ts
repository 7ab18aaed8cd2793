import { hasAccess } from '@brf/contract/protocol/access';
import type { EndpointResult } from '@brf/contract/protocol/endpoint';
import type { Known } from '@brf/contract/protocol/unknown-values';
import type { getHomeEndpoint, HomeTask } from '@brf/contract/workflows/home';
import { getHomeInvoices } from '../../core/billing/invoices/home-invoices.ts';
import { countUnreadNotifications } from '../../core/notifications/inbox.ts';
import type { Dependencies } from '../../dependencies.ts';
import type { Database } from '../../infrastructure/database/database.ts';
import type { MemberActor } from '../../infrastructure/http/actor.ts';
import { getHomeBookings } from '../../modules/bookings/home-bookings.ts';
import { getHomeFaults } from '../../modules/faults/home-faults.ts';
import { listHomeNews } from '../../modules/forum/news/read-news.ts';
import { modules } from '../features.ts';
import { getSetupProgress } from './setup-progress.ts';

/** One module at a time, so that the tasks use one connection. */
async function listHomeTasks(database: Database, actor: MemberActor): Promise<Known<HomeTask>[]> {
  const tasks: Known<HomeTask>[] = [];
  for (const name of actor.enabledModules) {
    tasks.push(...((await modules[name].listHomeTasks?.(database, actor)) ?? []));
  }
  return tasks;
}

export async function getHome(
  dependencies: Dependencies,
  actor: MemberActor,
): Promise<EndpointResult<typeof getHomeEndpoint>> {
  const [news, setupProgress, faults, invoices, bookings, tasks, unreadNotificationCount] =
    await Promise.all([
      hasAccess('resident', actor) ? listHomeNews(dependencies, actor) : [],
      hasAccess('manage_modules', actor) ? getSetupProgress(dependencies, actor) : null,
      getHomeFaults(dependencies, actor),
      getHomeInvoices(dependencies, actor),
      getHomeBookings(dependencies, actor),
      listHomeTasks(dependencies.database, actor),
      countUnreadNotifications(dependencies, actor),
    ]);
  return { news, setupProgress, faults, invoices, bookings, tasks, unreadNotificationCount };
}
