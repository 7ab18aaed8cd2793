import type { Language } from '@brf/contract/values/fields';
import type { Dependencies } from '../../dependencies.ts';
import { formatDate } from '../../infrastructure/calendar.ts';
import type { MemberActor } from '../../infrastructure/http/actor.ts';
import type { FileResponse } from '../../infrastructure/http/router.ts';
import type { Report } from '../../infrastructure/pdf/printed-document.ts';
import { renderPdf } from '../../infrastructure/pdf/render-pdf.ts';
import { getLetterSender } from '../associations/letter-sender.ts';
import { selectEntries, type EntryRow } from './read-entries.ts';
import { registersTranslations } from './translations.ts';

/** Keeps each part below the size limit of one printed document. */
const ROWS_PER_PART = 400;

function createRow(owner: EntryRow & { streetAddress: string }, language: Language): string[] {
  if (owner.isProtected) {
    return [registersTranslations[language].protectedIdentity, '', '', '', ''];
  }
  const { name, postalAddress, streetAddress, apartmentNumber, entryDate, exitDate } = owner;
  return [name, postalAddress || streetAddress, apartmentNumber, entryDate, exitDate ?? ''];
}

/** Anyone may inspect this register, so a protected identity has no details and no alphabetical position. */
export async function downloadMemberRegister(
  { database }: Dependencies,
  { associationId, language, today }: MemberActor,
): Promise<FileResponse> {
  const texts = registersTranslations[language];
  const sender = await getLetterSender(database, associationId);
  const owners = await selectEntries(database, associationId)
    .innerJoin('apartments', 'apartments.id', 'entries.apartmentId')
    .select('streetAddress')
    .where('relation', '=', 'owner')
    .where('kind', '<>', 'association')
    .where('entryDate', '<=', today)
    .orderBy('isProtected')
    .orderBy('name')
    .orderBy('normalisedNumber')
    .execute();
  const rows = owners.map((owner) =>
    createRow(
      {
        ...owner,
        exitDate: owner.exitDate !== null && owner.exitDate <= today ? owner.exitDate : null,
      },
      language,
    ),
  );
  const columns = [
    { header: texts.name, width: 27 },
    { header: texts.postalAddress, width: 29 },
    { header: texts.apartment, width: 10 },
    { header: texts.entryDate, width: 17 },
    { header: texts.exitDate, width: 17 },
  ];

  const partCount = Math.max(1, Math.ceil(rows.length / ROWS_PER_PART));
  const parts = Array.from({ length: partCount }, (_part, index): Report => ({
    language,
    sender,
    heading: texts.memberRegister,
    subtitle: formatDate(today, language),
    blocks: [
      {
        type: 'table',
        columns,
        rows: rows.slice(index * ROWS_PER_PART, (index + 1) * ROWS_PER_PART),
      },
    ],
  }));
  return renderPdf(texts.memberRegister, parts);
}
