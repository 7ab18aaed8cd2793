import { hasAccess } from '@brf/contract/access';
import type { EndpointResult } from '@brf/contract/endpoint';
import type { getHomeEndpoint } from '@brf/contract/home';
import type { Dependencies } from '../../dependencies.ts';
import type { MemberActor } from '../../infrastructure/http/actor.ts';
import { listHomeNews } from '../../modules/forum/news.ts';
import { getSetupProgress } from './setup-progress.ts';

export async function getHome(
  dependencies: Dependencies,
  actor: MemberActor,
): Promise<EndpointResult<typeof getHomeEndpoint>> {
  const [news, setupProgress] = await Promise.all([
    hasAccess('resident', actor) ? listHomeNews(dependencies, actor) : [],
    hasAccess('admin', actor) ? getSetupProgress(dependencies, actor) : null,
  ]);
  return { news, setupProgress };
}
