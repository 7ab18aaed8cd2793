import { hasAccess } from '@brf/contract/protocol/access';
import type { EndpointResult } from '@brf/contract/protocol/endpoint';
import type { getHomeEndpoint } from '@brf/contract/workflows/home';
import { getHomeInvoices } from '../../core/billing/invoices/home-invoices.ts';
import { countUnreadNotifications } from '../../core/notifications/inbox.ts';
import type { Dependencies } from '../../dependencies.ts';
import type { MemberActor } from '../../infrastructure/http/actor.ts';
import { getHomeBookings } from '../../modules/bookings/home-bookings.ts';
import { getHomeFaults } from '../../modules/faults/home-faults.ts';
import { listHomeNews } from '../../modules/forum/news/read-news.ts';
import { getSetupProgress } from './setup-progress.ts';

export async function getHome(
  dependencies: Dependencies,
  actor: MemberActor,
): Promise<EndpointResult<typeof getHomeEndpoint>> {
  const [news, setupProgress, faults, invoices, bookings, unreadNotificationCount] =
    await Promise.all([
      hasAccess('resident', actor) ? listHomeNews(dependencies, actor) : [],
      hasAccess('manage_modules', actor) ? getSetupProgress(dependencies, actor) : null,
      getHomeFaults(dependencies, actor),
      getHomeInvoices(dependencies, actor),
      getHomeBookings(dependencies, actor),
      countUnreadNotifications(dependencies, actor),
    ]);
  return { news, setupProgress, faults, invoices, bookings, unreadNotificationCount };
}
