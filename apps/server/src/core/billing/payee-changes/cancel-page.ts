import type { FastifyInstance } from 'fastify';
import type { Dependencies } from '../../../dependencies.ts';
import { formatLocalTime } from '../../../infrastructure/calendar.ts';
import { loadTemplate, sendPage } from '../../../infrastructure/http/pages.ts';
import { getAssociation } from '../../associations/read-association.ts';
import { registerLinkPage } from '../../page-links/link-page.ts';
import { describePayeeChange } from './announce-payee-change.ts';
import { cancelPayeeChange } from './payee-changes.ts';
import { selectPayeeChanges } from './read-payee-changes.ts';
import { payeeChangesTranslations } from './translations.ts';

const renderCancelPage = loadTemplate(new URL('cancel-page.eta', import.meta.url));

/** The link's owner is the user to whom it was sent. */
export function registerPayeeChangePage(app: FastifyInstance, dependencies: Dependencies): void {
  const { database } = dependencies;
  registerLinkPage(
    app,
    dependencies,
    'payee_change',
    async ({ link, language, request, reply }) => {
      const changes = selectPayeeChanges(database).where('payeeChanges.id', '=', link.targetId);
      const { id, associationId, status } = await changes.executeTakeFirstOrThrow();
      if (request.method === 'POST' && status === 'pending') {
        const reviewer = await database
          .selectFrom('memberships')
          .select(['associationId', 'id as membershipId'])
          .where('associationId', '=', associationId)
          .where('userId', '=', link.ownerId)
          .executeTakeFirstOrThrow();
        await cancelPayeeChange(dependencies, reviewer, id);
      }

      const change = await changes.executeTakeFirstOrThrow();
      const texts = payeeChangesTranslations[language];
      const { name, timeZone } = await getAssociation(database, associationId);
      const bodyHtml = renderCancelPage({
        texts,
        associationName: name,
        description: describePayeeChange(change, language),
        dueTime: formatLocalTime(change.dueAt, timeZone, language),
        isPending: change.status === 'pending',
      });
      return sendPage(reply, { language, title: texts.titles[change.status], bodyHtml });
    },
  );
}
