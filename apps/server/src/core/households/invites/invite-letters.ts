import { randomUUID } from 'node:crypto';
import { ApiError } from '@brf/contract/errors';
import type { Dependencies } from '../../../dependencies.ts';
import { formatDate, getLocalDate } from '../../../infrastructure/calendar.ts';
import type { MemberActor } from '../../../infrastructure/http/actor.ts';
import type { FileResponse } from '../../../infrastructure/http/router.ts';
import type { Letter } from '../../../infrastructure/pdf/printed-document.ts';
import { renderPdf } from '../../../infrastructure/pdf/render-pdf.ts';
import { addressLetter } from '../address-letter.ts';
import { householdsTranslations } from '../translations.ts';
import { listInviteRecipients, type InviteRecipient } from './invite-recipients.ts';
import { generateInvite, insertInvites, type GeneratedInvite } from './invites.ts';

/** The letter is Swedish with an English summary. */
function createLetter(
  { apartment, owner }: InviteRecipient,
  invite: GeneratedInvite,
  timeZone: string,
): Letter {
  const { sv, en } = householdsTranslations;
  const expiryDate = getLocalDate(invite.values.expiresAt, timeZone);
  return {
    ...addressLetter(apartment, owner),
    heading: sv.formatWelcome(apartment.associationName),
    subtitle: sv.introduction,
    action: { text: sv.formatJoinBy(formatDate(expiryDate, 'sv')) },
    blocks: [
      { type: 'steps', steps: sv.steps },
      {
        type: 'qrCode',
        content: invite.url,
        label: `${sv.codeLabel} / ${en.codeLabel}`,
        value: invite.code,
        hint: sv.scanHint,
      },
      { type: 'paragraph', text: sv.formatValidity(formatDate(expiryDate, 'sv')) },
      { type: 'subheading', text: en.formatWelcome(apartment.associationName) },
      {
        type: 'paragraph',
        text: [...en.steps, en.formatValidity(formatDate(expiryDate, 'en'))].join(' '),
      },
    ],
  };
}

export async function createInviteLetters(
  dependencies: Dependencies,
  actor: MemberActor,
): Promise<FileResponse> {
  const addressees = (await listInviteRecipients(dependencies.database, actor)).filter(
    ({ channel }) => channel === 'letter',
  );
  if (addressees.length === 0) {
    throw new ApiError('NO_APARTMENTS_TO_INVITE');
  }
  const recipients = addressees.map((addressee) => ({
    addressee,
    invite: generateInvite(dependencies, actor, {
      id: randomUUID(),
      householdId: addressee.apartment.householdId,
      personId: addressee.owner?.personId,
      channel: 'letter',
      issuer: 'admin',
    }),
  }));

  // Rendering can be refused, so it comes first: no invite is saved without its letter.
  const file = await renderPdf(
    householdsTranslations[actor.language].letterTitle,
    recipients.map(({ addressee, invite }) => createLetter(addressee, invite, actor.timeZone)),
  );
  const invites = recipients.map(({ invite }) => invite);
  await dependencies.database
    .transaction()
    .execute((transaction) =>
      insertInvites(transaction, dependencies.clock, actor, invites, 'invite_letters_created'),
    );
  return file;
}
