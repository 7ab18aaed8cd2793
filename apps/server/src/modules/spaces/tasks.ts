import { ownSpacesLink, spaceLink } from '@brf/contract/modules/spaces';
import { hasAccess } from '@brf/contract/protocol/access';
import type { Known } from '@brf/contract/protocol/unknown-values';
import type { HomeTask } from '@brf/contract/workflows/home';
import {
  createBoardTask,
  type BoardTask,
  type BoardTaskContext,
} from '../../core/features/board-tasks.ts';
import { selectHasApp } from '../../core/households/current-households.ts';
import type { Database } from '../../infrastructure/database/database.ts';
import type { MemberActor } from '../../infrastructure/http/actor.ts';
import { selectOffers } from './offers.ts';
import { listOwnOffers } from './read-spaces.ts';
import { formatSpaceName } from './space-notices.ts';
import { spacesTranslations } from './translations.ts';

/** A household without the app answers through the board, which must record it in time. */
export async function listSpacesBoardTasks(
  database: Database,
  context: BoardTaskContext,
): Promise<BoardTask[]> {
  if (!hasAccess('manage_registers', context)) {
    return [];
  }
  const offers = await selectOffers(database, context)
    .innerJoin('households', 'households.id', 'spaceOffers.householdId')
    .where('status', '=', 'pending')
    .where('expiresOn', '>=', context.today)
    .where(selectHasApp(), '=', false)
    .execute();
  return offers.map((offer) =>
    createBoardTask({
      kind: 'space',
      getTitle: (language) =>
        spacesTranslations[language].formatAnswerTask(formatSpaceName(offer, language)),
      dueOn: offer.expiresOn,
      path: spaceLink.buildPath({ spaceId: offer.spaceId }),
    }),
  );
}

export async function listSpacesHomeTasks(
  database: Database,
  actor: MemberActor,
): Promise<Known<HomeTask>[]> {
  const { language, today } = actor;
  const texts = spacesTranslations[language];
  return (await listOwnOffers(database, actor)).map((offer) => ({
    id: offer.id,
    kind: 'space',
    title: formatSpaceName(offer, language),
    subtitle: texts.offered,
    actionLabel: texts.answer,
    dueOn: offer.expiresOn ?? today,
    path: ownSpacesLink.buildPath({}),
  }));
}
