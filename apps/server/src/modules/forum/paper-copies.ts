import { ApiError } from '@brf/contract/errors';
import { listApartmentsWithoutMembers } from '../../core/households/apartments.ts';
import type { Dependencies } from '../../dependencies.ts';
import { formatDate, getLocalDate } from '../../infrastructure/calendar.ts';
import type { MemberActor } from '../../infrastructure/http/actor.ts';
import type { FileResponse } from '../../infrastructure/http/router.ts';
import { PDF_COLOURS, removeEmoji, renderPdf } from '../../infrastructure/pdf/pdf-document.ts';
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

  // The recipients have no account, and so no language setting.
  const texts = forumTranslations.sv;
  const date = formatDate(getLocalDate(new Date(createdAt), actor.timeZone), 'sv');
  return renderPdf(
    forumTranslations[actor.language].paperCopies,
    apartments,
    (document, apartment) => {
      document.font('bold').text(texts.formatApartment(apartment.apartmentNumber));
      document.font('regular').text(apartment.streetAddress).moveDown(3);
      document
        .fillColor(PDF_COLOURS.primary)
        .text(`${apartment.associationName} · ${texts.newsTitle} · ${date}`);
      document
        .fillColor(PDF_COLOURS.text)
        .font('bold')
        .fontSize(22)
        .text(removeEmoji(title))
        .moveDown(0.5);
      document.font('regular').fontSize(13).text(removeEmoji(body), { lineGap: 4 });
    },
  );
}
