import { ApiError } from '@brf/contract/errors';
import { addressLetter } from '../../core/households/address-letter.ts';
import { listApartmentsWithoutMembers } from '../../core/households/apartments.ts';
import type { Dependencies } from '../../dependencies.ts';
import { formatDate, getLocalDate } from '../../infrastructure/calendar.ts';
import type { MemberActor } from '../../infrastructure/http/actor.ts';
import type { FileResponse } from '../../infrastructure/http/router.ts';
import { renderPdf } from '../../infrastructure/pdf/render-pdf.ts';
import { getPost } from './read-posts.ts';
import { forumTranslations } from './translations.ts';

/** Renders one addressed copy of the news for each apartment in which nobody has an account. */
export async function renderPaperCopies(
  { database }: Dependencies,
  actor: MemberActor,
  postId: string,
): Promise<FileResponse> {
  const { title, body, createdAt } = await getPost(database, actor, postId);
  // Only published news has a title.
  if (title === null) {
    throw new ApiError('NOT_FOUND', { postId });
  }
  const apartments = await listApartmentsWithoutMembers(database, actor.associationId);
  if (apartments.length === 0) {
    throw new ApiError('NO_PAPER_COPIES_NEEDED');
  }

  const date = formatDate(getLocalDate(new Date(createdAt), actor.timeZone), 'sv');
  return renderPdf(
    forumTranslations[actor.language].paperCopies,
    apartments.map((apartment) => ({
      ...addressLetter(apartment),
      heading: title,
      subtitle: `${apartment.associationName} · ${forumTranslations.sv.newsTitle} · ${date}`,
      blocks: [{ type: 'paragraph', text: body }],
    })),
  );
}
