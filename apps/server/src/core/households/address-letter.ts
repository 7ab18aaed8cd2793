import type { Letter } from '../../infrastructure/pdf/printed-document.ts';
import type { ApartmentRow } from './apartments.ts';
import { householdsTranslations } from './translations.ts';

export type LetterApartment = ApartmentRow & { associationName: string };

/** Addresses a letter from the board. It is in Swedish, since a recipient without an account has no language setting. */
export function addressLetter(
  apartment: LetterApartment,
): Pick<Letter, 'language' | 'sender' | 'recipient' | 'contact'> {
  const { associationName, apartmentNumber, streetAddress, nationalApartmentNumber } = apartment;
  const texts = householdsTranslations.sv;
  return {
    language: 'sv',
    sender: { name: associationName, lines: [] },
    recipient: {
      name: texts.formatApartment(apartmentNumber),
      lines: [
        nationalApartmentNumber ? `${streetAddress} (${nationalApartmentNumber})` : streetAddress,
      ],
    },
    contact: texts.formatBoardContact(associationName),
  };
}
